import {StyleSheet, View} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {formatFileSize} from '../../utils/format_file_size';
import {useServices} from '../app_context';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {Button} from '../common/button';
import {LoadingState} from '../common/loading_state';
import {useMediaImport} from '../media/use_media_import';
import {Sheet} from './sheet';

function describeStep({name, file}) {
  switch (name) {
    case 'picking':
      return {title: 'Insert media', message: 'Waiting for the file you choose.'};
    case 'denied':
      return {
        title: 'Larch cannot see your photos',
        message:
          'Allow photo access for Larch in Settings, or import the picture as a file instead.',
      };
    case 'confirming':
      return {
        title: 'Add this large file?',
        message: `“${file.name}” is ${formatFileSize(file.size)}. A copy is kept in the graph and takes that much space on every device you sync with.`,
      };
    case 'copying':
      return {title: 'Copying', message: file.name};
    case 'failed':
      return {
        title: 'The file could not be added',
        message: 'Check that the device has free space, then choose it again.',
      };
    default:
      return {title: 'Insert media', message: 'A copy is kept in the graph’s assets folder.'};
  }
}

/** Picks a file and copies it into the graph. Its result is `{path, name}`, or nothing. */
export function MediaSheet() {
  const {links} = useServices();
  const sheetRef = useSheetRef();
  const mediaImport = useMediaImport(asset => sheetRef.current.hide(asset));
  const {step} = mediaImport;
  const isCopying = step.name === 'copying';

  return (
    <Sheet {...describeStep(step)} closable={!isCopying} gestureEnabled={!isCopying}>
      {(step.name === 'choosing' || step.name === 'failed') && (
        <CellGroup>
          <Cell
            icon="image"
            title="Photo library"
            subtitle="Photos and videos"
            onPress={mediaImport.pickPhoto}
          />
          <Cell
            icon="file"
            title="Import a file"
            subtitle="PDF, audio or any other file"
            onPress={mediaImport.pickFile}
          />
        </CellGroup>
      )}
      {step.name === 'denied' && (
        <View style={styles.buttons}>
          <Button label="Import a file" onPress={mediaImport.pickFile} />
          <Button variant="secondary" label="Open Settings" onPress={() => links.openSettings()} />
        </View>
      )}
      {step.name === 'confirming' && (
        <View style={styles.buttons}>
          <Button label="Add file" onPress={mediaImport.confirmCopy} />
          <Button variant="secondary" label="Cancel" onPress={() => sheetRef.current.hide()} />
        </View>
      )}
      {(step.name === 'picking' || isCopying) && <LoadingState />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: 10},
});
