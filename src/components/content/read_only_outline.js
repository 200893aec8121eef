import {BlockContent} from './block_content';
import {OutlineRows} from './outline_rows';

/** Shows indexed `blocks`, a subtree or a page in file order. Tasks can still be ticked. */
export function ReadOnlyOutline({blocks}) {
  return <OutlineRows blocks={blocks} Content={BlockContent} />;
}
