import {createTextNode} from '../../format/markup/nodes';
import {InlineNodes} from '../content/inline_nodes';

/** Spans of plain `text` with the matches of `terms` highlighted; place it inside a Text. */
export function MatchedText({text, terms}) {
  return <InlineNodes nodes={[createTextNode(text)]} highlightTerms={terms} />;
}
