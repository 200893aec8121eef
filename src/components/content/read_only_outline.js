import {observer} from 'mobx-react-lite';
import {useGraph} from '../app_context';
import {BlockContent} from './block_content';
import {OutlineRows} from './outline_rows';

/** Shows indexed `blocks`, a subtree or a page in file order. Tasks can still be ticked. */
export const ReadOnlyOutline = observer(function ReadOnlyOutline({blocks}) {
  const {tasks} = useGraph();
  return <OutlineRows blocks={blocks.map(tasks.getCurrentBlock)} Content={BlockContent} />;
});
