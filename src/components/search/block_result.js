import {observer} from 'mobx-react-lite';
import {listSearchablePropertyLines} from '../../database/searchable_text';
import {getBlockFields} from '../../format/block_fields';
import {getBlockLabel, parseSummary} from '../../format/markup/summary';
import {normalizeSearchText} from '../../utils/search_text';
import {useGraph} from '../app_context';
import {ListRow} from '../cells/list_row';
import {Text} from '../common/text';
import {BlockSummary} from '../content/block_summary';
import {HighlightedText, InlineNodes} from '../content/inline_nodes';
import {useOpenTargets} from '../hooks/use_open_targets';

const MAX_CRUMB_LENGTH = 40;

function formatBreadcrumb({pageTitle, ancestors}) {
  return [pageTitle, ...ancestors.map(block => getBlockLabel(block, MAX_CRUMB_LENGTH))].join(' › ');
}

/** Returns the properties that explain the match, as one line. */
function formatMatchingProperties(fields, terms, config) {
  return listSearchablePropertyLines(fields, config)
    .filter(line => terms.some(term => normalizeSearchText(line).includes(term)))
    .join(' · ');
}

/** A block from `searchGraph`: the text around the match, and where the block is. */
export const BlockResult = observer(function BlockResult({block, terms, onOpen}) {
  const {config} = useGraph();
  const {openBlock} = useOpenTargets();
  const fields = getBlockFields(block);
  const propertyText = formatMatchingProperties(fields, terms, config);
  const hasText = fields.displayText.trim() !== '';

  function revealBlock() {
    onOpen();
    openBlock(block);
  }

  return (
    <ListRow onPress={revealBlock}>
      {hasText && <BlockSummary block={block} numberOfLines={3} highlightTerms={terms} />}
      {propertyText !== '' && (
        <Text variant={hasText ? 'metadata' : 'body'} numberOfLines={2}>
          <InlineNodes
            nodes={parseSummary(propertyText, block.format, terms)}
            isInteractive={false}
            highlightTerms={terms}
          />
        </Text>
      )}
      <Text variant="metadata" color="secondaryText" numberOfLines={1}>
        {Boolean(fields.marker) && (
          <HighlightedText text={`${fields.marker} · `} highlightTerms={terms} />
        )}
        {formatBreadcrumb(block)}
      </Text>
    </ListRow>
  );
});
