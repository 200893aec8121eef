import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';

import {formatCount} from '../../utils/format_count';
import {useGraph} from '../app_context';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {Button} from '../common/button';
import {ProgressRow} from '../common/progress_row';
import {Text} from '../common/text';

const MAX_LISTED_FAILURE_COUNT = 5;

const CAUSE_BY_CODE = {
  alreadyExists: 'Another file has the new name',
  changedOutside: 'Another app changed it at the same time',
  noSpace: 'The device is out of storage space',
  notDownloaded: 'It is not downloaded yet',
  permissionDenied: 'Larch is not allowed to change it',
  unsavedEdits: 'It has edits that are not saved yet',
};

/** The rename under way: its progress, or the files that it could not change and what to do. */
export const PendingRename = observer(function PendingRename({pages, onRetry, onAbandon}) {
  const {progress, failures} = useGraph().renaming;
  const [{oldTitle, newTitle}] = pages;
  const isRunning = progress !== null || failures.length === 0;
  const unlistedCount = failures.length - MAX_LISTED_FAILURE_COUNT;

  if (isRunning) {
    return (
      <View style={styles.container}>
        <Text variant="sheetTitle" role="heading">
          Renaming “{oldTitle}” to “{newTitle}”
        </Text>
        {progress?.totalCount > 0 && <ProgressRow label="Updating files" progress={progress} />}
        <Text variant="metadata" color="secondaryText">
          If you leave the app, Larch finishes the rename the next time it opens.
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <Text variant="sheetTitle" role="heading">
        The rename is not finished
      </Text>
      <Text color="secondaryText">
        {formatCount(failures.length, 'file')} could not be changed from “{oldTitle}” to “{newTitle}
        ”. Nothing is lost. Try again now, or Larch will the next time it opens.
      </Text>
      <CellGroup>
        {failures.slice(0, MAX_LISTED_FAILURE_COUNT).map(({path, code}) => (
          <Cell
            key={path ?? 'graph'}
            icon="warning"
            title={path ?? 'This graph'}
            subtitle={CAUSE_BY_CODE[code] ?? 'It could not be read or written'}
          />
        ))}
        {unlistedCount > 0 && <Cell icon="more" title={formatCount(unlistedCount, 'more file')} />}
      </CellGroup>
      <View style={styles.buttons}>
        <Button label="Try again" onPress={onRetry} />
        <Button variant="text" label="Leave the rest unchanged" onPress={onAbandon} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {gap: 16},
  buttons: {gap: 4},
});
