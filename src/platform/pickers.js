import {Platform} from 'react-native';
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import {launchImageLibrary} from 'react-native-image-picker';
import {decodeFileUri} from './file_paths';
import {deleteEntry, readMetadata} from './native_file_system';

const FALLBACK_NAME = 'file';
const PICKER_DISMISSAL_MS = 500;

/** The size is read from the local copy, because a picker does not always report one. */
async function describePickedFile(uri, name) {
  const {size} = await readMetadata(decodeFileUri(uri));
  return {status: 'picked', file: {uri, name: name ?? FALLBACK_NAME, size}};
}

async function pickPhoto() {
  const response = await launchImageLibrary({
    mediaType: 'mixed',
    // Without this option, a HEIC image arrives labelled as JPEG.
    assetRepresentationMode: 'compatible',
    // Makes iOS ask for access to the photo library.
    includeExtra: true,
  });
  if (response.didCancel) {
    return {status: 'canceled'};
  }
  if (response.errorCode === 'permission') {
    return {status: 'denied'};
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw new Error(`launchImageLibrary returned no asset, with errorCode ${response.errorCode}`);
  }
  if (Platform.OS === 'ios') {
    // The library resolves while the picker is still closing. A sheet that closes under it in that
    // time is never dismissed, and then blocks every touch.
    await new Promise(resolve => setTimeout(resolve, PICKER_DISMISSAL_MS));
  }
  return describePickedFile(asset.uri, asset.fileName);
}

async function pickDocument() {
  try {
    const [pickedDocument] = await pick();
    return pickedDocument;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function pickFile() {
  const pickedDocument = await pickDocument();
  if (!pickedDocument) {
    return {status: 'canceled'};
  }
  // Each copy gets its own directory, so the provider's name, which is untrusted, is not needed.
  const [copy] = await keepLocalCopy({
    files: [{uri: pickedDocument.uri, fileName: FALLBACK_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return describePickedFile(copy.localUri, pickedDocument.name);
}

/** Deletes a picker's temporary copy. A gallery can return the user's original, which must stay. */
async function discardFile(file) {
  const path = decodeFileUri(file.uri);
  const temporaryDirectories = [RNFS.CachesDirectoryPath, RNFS.TemporaryDirectoryPath];
  // On iOS the same directory appears both with and without the prefix /private.
  if (temporaryDirectories.some(directory => path.includes(directory.replace(/^\/private/, '')))) {
    // The system empties these directories too, so a failure loses nothing.
    await deleteEntry(path).catch(() => {});
  }
}

export const pickers = {pickPhoto, pickFile, discard: discardFile};
