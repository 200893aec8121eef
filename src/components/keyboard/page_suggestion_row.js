import {formatCount} from '../../utils/format_count';
import {SuggestionRow} from './suggestion_row';

function describePage({aliasOf, backlinkCount}) {
  if (aliasOf) {
    return `Alias of ${aliasOf}`;
  }
  return backlinkCount > 0 ? formatCount(backlinkCount, 'link') : null;
}

/** A row of `suggestions.listPages`, as a page or, when `isTag`, as a tag. */
export function PageSuggestionRow({page, terms, isTag = false, onPress}) {
  if (page.isNew) {
    const label = `New ${isTag ? 'tag' : 'page'} “${page.title}”`;
    return <SuggestionRow icon="add" label={label} onPress={onPress} />;
  }
  const pageIcon = page.journalDate ? 'calendar' : 'page';
  return (
    <SuggestionRow
      icon={isTag ? 'tag' : pageIcon}
      label={page.title}
      terms={terms}
      detail={describePage(page)}
      onPress={onPress}
    />
  );
}
