import fs from 'node:fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {pickers} from '../../src/platform/pickers';
import {createNativeError, RNFS, writeDeviceFile} from '../fakes/native_file_libraries';

jest.mock('react-native-fs', () => require('../fakes/native_file_libraries').RNFS);
jest.mock('react-native-blob-util', () => require('../fakes/native_file_libraries').BlobUtil);
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

function createFileUri(directory) {
  return encodeURI(`file://${writeDeviceFile(directory, 'a copy', '12345')}`);
}

describe('pickPhoto', () => {
  test('describes the picked asset', async () => {
    const uri = createFileUri(RNFS.TemporaryDirectoryPath);
    launchImageLibrary.mockResolvedValue({assets: [{uri, fileName: 'kiln.jpg', fileSize: 5}]});
    expect(await pickers.pickPhoto()).toEqual({
      status: 'picked',
      file: {uri, name: 'kiln.jpg', size: 5},
    });
  });

  test.each([
    [{didCancel: true}, 'canceled'],
    [{errorCode: 'permission'}, 'denied'],
  ])('reports %j as %s', async (response, status) => {
    launchImageLibrary.mockResolvedValue(response);
    expect(await pickers.pickPhoto()).toEqual({status});
  });

  test.each([{errorCode: 'others'}, {assets: []}])('rejects for %j', async response => {
    launchImageLibrary.mockResolvedValue(response);
    await expect(pickers.pickPhoto()).rejects.toThrow('no asset');
  });
});

describe('pickFile', () => {
  test.each([
    [{name: 'quote.pdf', size: 5}, 'quote.pdf'],
    [{name: null, size: null}, 'file'],
  ])('describes the local copy of %j', async (metadata, name) => {
    const uri = createFileUri(RNFS.CachesDirectoryPath);
    pick.mockResolvedValue([{uri: 'content://provider/1', ...metadata}]);
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: uri}]);
    expect(await pickers.pickFile()).toEqual({status: 'picked', file: {uri, name, size: 5}});
  });

  test('reports the rejection of a cancel as canceled', async () => {
    pick.mockRejectedValue(createNativeError('OPERATION_CANCELED', 'user canceled'));
    expect(await pickers.pickFile()).toEqual({status: 'canceled'});
  });

  test('passes any other rejection on', async () => {
    pick.mockRejectedValue(createNativeError('ASYNC_OP_IN_PROGRESS', 'in progress'));
    await expect(pickers.pickFile()).rejects.toThrow('in progress');
  });

  test('rejects when the copy resolves with an error', async () => {
    pick.mockResolvedValue([{uri: 'content://provider/1', name: 'quote.pdf'}]);
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'disk full'}]);
    await expect(pickers.pickFile()).rejects.toThrow('disk full');
  });
});

describe('discard', () => {
  test('deletes a temporary copy', async () => {
    await pickers.discard({uri: createFileUri(RNFS.CachesDirectoryPath)});
    expect(fs.readdirSync(RNFS.CachesDirectoryPath)).toEqual([]);
  });

  test('leaves a file outside the temporary directories', async () => {
    await pickers.discard({uri: createFileUri(RNFS.DocumentDirectoryPath)});
    expect(fs.readdirSync(RNFS.DocumentDirectoryPath)).toEqual(['a copy']);
  });
});
