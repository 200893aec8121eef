import {StyleSheet} from 'react-native';

import {formatCount} from '../../utils/format_count';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {SectionLabel} from '../common/section_label';
import {Text} from '../common/text';

const MAX_LISTED_PAGE_COUNT = 20;

/** What a rename will change: the `fileCount` files with links, and the `otherPages` it renames. */
export function RenameSummary({fileCount, otherPages, hasNewTitle}) {
  const unlistedCount = otherPages.length - MAX_LISTED_PAGE_COUNT;
  return (
    <>
      <SectionLabel title="What changes" />
      <CellGroup>
        <Cell
          icon="link"
          title={
            fileCount === 0
              ? 'Nothing links to this page'
              : `Links in ${formatCount(fileCount, 'file')}`
          }
          subtitle={fileCount === 0 ? null : 'Links, tags, properties and queries get the new name'}
        />
      </CellGroup>
      {otherPages.length > 0 && (
        <>
          <SectionLabel title="Also renamed" count={otherPages.length} />
          <CellGroup>
            {otherPages.slice(0, MAX_LISTED_PAGE_COUNT).map(({oldTitle, newTitle}) => (
              <Cell
                key={oldTitle}
                icon="page"
                title={oldTitle}
                subtitle={hasNewTitle ? `Becomes ${newTitle}` : null}
              />
            ))}
            {unlistedCount > 0 && (
              <Cell icon="more" title={formatCount(unlistedCount, 'more page')} />
            )}
          </CellGroup>
        </>
      )}
      <Text variant="metadata" color="secondaryText" style={styles.note}>
        The earlier version of each changed file stays in its page history.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  note: {marginTop: 12},
});
