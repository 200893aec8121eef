import {Text} from 'react-native';
import {observer} from 'mobx-react-lite';
import {getSummaryText, parseSummary} from '../../format/markup/summary';
import {useGraph} from '../app_context';
import {useIndexQuery} from '../hooks/use_index_query';
import {useOpenTargets} from '../hooks/use_open_targets';
import {LinkSpan} from './inline_links';
import {useInlineStyles} from './inline_styles';

function getTargetNodes(block) {
  const nodes = parseSummary(getSummaryText(block), block.format);
  return nodes.length > 0 ? nodes : [{type: 'text', text: 'Empty block'}];
}

/**
 * A reference to the block with the `id` property `node.id`: its label, or else the target's
 * current text. `renderNodes(inlineNodes)` renders either.
 */
export const BlockLink = observer(function BlockLink({node, isInteractive, renderNodes}) {
  const styles = useInlineStyles();
  const {index} = useGraph();
  const {zoomToBlock} = useOpenTargets();
  const {
    data: block,
    isLoading,
    error,
  } = useIndexQuery(() => index.findBlockById(node.id), [node.id]);
  const hasLabel = node.children.length > 0;

  if (block) {
    return (
      <LinkSpan
        isInteractive={isInteractive}
        style={styles.blockLink}
        onPress={() => zoomToBlock(block)}>
        {renderNodes(hasLabel ? node.children : getTargetNodes(block))}
      </LinkSpan>
    );
  }
  const notice = isLoading || error || !index.isComplete ? '…' : 'Referenced block not found';
  return (
    <Text>
      {renderNodes(node.children)}
      <Text style={styles.notice}>{hasLabel ? ` (${notice})` : notice}</Text>
    </Text>
  );
});
