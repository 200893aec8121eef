import {Text} from 'react-native';
import {getInlineText} from '../../format/markup/plain_text';
import {splitHighlightedText} from '../../utils/highlight_ranges';
import {BlockLink} from './block_link';
import {Cloze} from './cloze';
import {PageLink, TagLink, UrlLink} from './inline_links';
import {useInlineStyles} from './inline_styles';

/** Block references inside referenced text resolve to this depth, which also ends a cycle. */
const MAX_REFERENCE_DEPTH = 2;

/** Renders `text` with the matches of `highlightTerms` marked; the caller wraps it in a Text. */
export function HighlightedText({text, highlightTerms}) {
  const styles = useInlineStyles();
  if (!highlightTerms?.length) {
    return text;
  }
  return splitHighlightedText(text, highlightTerms).map((segment, index) => (
    <Text key={index} style={segment.isHighlighted && styles.highlight}>
      {segment.text}
    </Text>
  ));
}

function InlineNode({node, ...options}) {
  const styles = useInlineStyles();
  const {isInteractive, highlightTerms, referenceDepth} = options;
  const renderText = () => (
    <HighlightedText text={getInlineText([node])} highlightTerms={highlightTerms} />
  );
  const renderLabel = () => (
    <InlineNodes {...options} nodes={node.children} isInteractive={false} />
  );

  switch (node.type) {
    case 'text':
      return renderText();
    case 'pageLink':
      return (
        <PageLink title={node.title} isInteractive={isInteractive}>
          {renderLabel()}
        </PageLink>
      );
    case 'tag':
      return (
        <TagLink title={node.title} isInteractive={isInteractive}>
          {renderText()}
        </TagLink>
      );
    case 'link':
      return (
        <UrlLink url={node.url} isInteractive={isInteractive}>
          {renderLabel()}
        </UrlLink>
      );
    case 'blockLink':
      if (referenceDepth >= MAX_REFERENCE_DEPTH) {
        return renderText();
      }
      return (
        <BlockLink
          node={node}
          isInteractive={isInteractive}
          renderNodes={nodes => (
            <InlineNodes nodes={nodes} isInteractive={false} referenceDepth={referenceDepth + 1} />
          )}
        />
      );
    case 'asset':
      return <Text style={styles.notice}>{renderText()}</Text>;
    case 'macro':
      if (node.name === 'cloze' && isInteractive) {
        return <Cloze text={node.args.join(', ')} />;
      }
      return <Text style={styles.macro}>{renderText()}</Text>;
    default:
      return (
        <Text style={styles[node.type]}>
          {node.children ? <InlineNodes {...options} nodes={node.children} /> : renderText()}
        </Text>
      );
  }
}

/** Renders inline markup nodes as spans; the caller wraps them in a Text. */
export function InlineNodes({nodes, isInteractive = true, highlightTerms, referenceDepth = 0}) {
  const options = {isInteractive, highlightTerms, referenceDepth};
  return nodes.map((node, index) => <InlineNode key={index} node={node} {...options} />);
}
