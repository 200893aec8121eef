import {memo} from 'react';
import {ListRow} from '../cells/list_row';
import {Text} from '../common/text';
import {HighlightedText} from '../content/inline_nodes';
import {useOpenTargets} from '../hooks/use_open_targets';

function getIconName({path, journalDate}) {
  if (journalDate) {
    return 'calendar';
  }
  return path ? 'page' : 'tag';
}

/** A page from `searchGraph`. One without a file opens with its references and stays unwritten. */
export const PageResult = memo(function PageResult({page, terms, onOpen}) {
  const {openPath, openTag} = useOpenTargets();
  const {title, path, alias} = page;

  function openPage() {
    onOpen();
    if (path) {
      openPath(path);
    } else {
      openTag(title);
    }
  }

  return (
    <ListRow
      icon={getIconName(page)}
      aria-label={alias ? `${title}, also named ${alias}` : title}
      onPress={openPage}>
      <Text variant="listTitle" numberOfLines={2}>
        <HighlightedText text={title} highlightTerms={terms} />
      </Text>
      {Boolean(alias) && (
        <Text variant="metadata" color="secondaryText" numberOfLines={1}>
          Also named <HighlightedText text={alias} highlightTerms={terms} />
        </Text>
      )}
    </ListRow>
  );
});
