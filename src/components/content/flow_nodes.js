import {Fragment, useContext} from 'react';
import {View} from 'react-native';
import {getInlineText} from '../../format/markup/plain_text';
import {splitAtWidgets} from '../../format/markup/widgets';
import {createThemedStyles} from '../../theme/theme';
import {Text} from '../common/text';
import {Admonition} from './admonition';
import {getBlockTextStyle, getDirectionStyle} from './block_text_style';
import {ContentContext} from './content_context';
import {InlineNodes} from './inline_nodes';
import {MarkupTable} from './markup_table';
import {SourceCard} from './source_card';

function Paragraph({nodes, role, textStyle}) {
  const {renderWidget} = useContext(ContentContext);
  return splitAtWidgets(nodes).map(({widget, inlineNodes}, index) =>
    widget ? (
      <Fragment key={index}>{renderWidget(widget)}</Fragment>
    ) : (
      <Text
        key={index}
        role={role}
        style={[textStyle, getDirectionStyle(getInlineText(inlineNodes))]}>
        <InlineNodes nodes={inlineNodes} />
      </Text>
    ),
  );
}

function FlowNode({node, textStyle}) {
  const styles = useStyles();
  const renderChildren = () => <FlowNodes nodes={node.children} textStyle={textStyle} />;

  switch (node.type) {
    case 'paragraph':
      return <Paragraph nodes={node.children} textStyle={textStyle} />;
    case 'heading':
      return (
        <Paragraph
          nodes={node.children}
          role="heading"
          textStyle={[textStyle, getBlockTextStyle(node.level)]}
        />
      );
    case 'quote':
      return <View style={styles.quote}>{renderChildren()}</View>;
    case 'admonition':
      return <Admonition kind={node.kind}>{renderChildren()}</Admonition>;
    case 'list':
      return <View style={styles.list}>{renderChildren()}</View>;
    case 'listItem':
      return (
        <View style={styles.listItem}>
          <Text color="secondaryText" style={styles.listLabel}>
            {node.label}
          </Text>
          <View style={styles.listItemContent}>{renderChildren()}</View>
        </View>
      );
    case 'footnote':
      return (
        <Text variant="metadata" color="secondaryText">
          {`[${node.label}] `}
          <InlineNodes nodes={node.children} />
        </Text>
      );
    case 'table':
      return <MarkupTable node={node} />;
    case 'codeBlock':
      return <SourceCard label={node.language} text={node.text} />;
    case 'mathBlock':
      return <SourceCard label="Math" text={node.text} />;
    case 'advancedQuery':
      return <SourceCard label="Advanced query" note="not run here" text={node.text} />;
    default:
      return <View role="separator" style={styles.rule} />;
  }
}

/** Renders flow markup nodes as siblings; the caller's View sets the gap between them. */
export function FlowNodes({nodes, textStyle}) {
  return nodes.map((node, index) => <FlowNode key={index} node={node} textStyle={textStyle} />);
}

const useStyles = createThemedStyles(colors => ({
  quote: {gap: 6, paddingLeft: 12, borderLeftWidth: 3, borderLeftColor: colors.bullet},
  list: {gap: 2},
  listItem: {flexDirection: 'row', gap: 6},
  listLabel: {minWidth: 14},
  listItemContent: {flex: 1, gap: 2},
  rule: {height: 1, marginVertical: 11, backgroundColor: colors.border},
}));
