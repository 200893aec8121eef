import fs from 'node:fs';
import {Platform} from 'react-native';
import {encodePath} from '../../src/platform/file_paths';
import {createPhoneFiles} from '../../src/platform/phone_files';
import {
  BlobUtil,
  createNativeError,
  failNextWriteForSpace,
  RNFS,
  writeDeviceFile,
} from '../fakes/native_file_libraries';
import {describeGraphFilesContract} from '../support/graph_files_contract';

jest.mock('react-native-fs', () => require('../fakes/native_file_libraries').RNFS);
jest.mock('react-native-blob-util', () => require('../fakes/native_file_libraries').BlobUtil);

const ROOT_DIRECTORY = RNFS.DocumentDirectoryPath;
const files = createPhoneFiles(ROOT_DIRECTORY);

const writeFile = (path, content) => writeDeviceFile(ROOT_DIRECTORY, path, content);

function createSourceUri() {
  return `file://${encodePath(writeDeviceFile(RNFS.CachesDirectoryPath, '5% photo.png', 'image'))}`;
}

describeGraphFilesContract(`the ${Platform.OS} adapter`, () => ({
  files,
  sourceUri: createSourceUri(),
  writeInvalidText: path => writeFile(path, Uint8Array.of(0xff)),
}));

test('a write that runs out of space leaves the previous text', async () => {
  writeFile('a.md', 'old');
  failNextWriteForSpace();
  await expect(files.writeAtomic('a.md', 'new')).rejects.toMatchObject({code: 'noSpace'});
  expect(await files.read('a.md')).toBe('old');
});

test('a first write that runs out of space leaves no file', async () => {
  failNextWriteForSpace();
  await expect(files.writeAtomic('a.md', 'new')).rejects.toMatchObject({code: 'noSpace'});
  expect(await files.list('')).toEqual([]);
});

test('half a surrogate pair does not keep a page from being saved', async () => {
  await files.writeAtomic('a.md', 'a\uD83C 🏺');
  expect(await files.read('a.md')).toBe('a\uFFFD 🏺');
});

test.each([
  ['open failed: EACCES (Permission denied)', 'permissionDenied'],
  ['open failed: EIO (I/O error)', 'ioFailure'],
])('a file is not missing when ENOENT is reported with "%s"', async (message, expectedCode) => {
  writeFile('a.md', 'a');
  jest.spyOn(BlobUtil.fs, 'readFile').mockRejectedValueOnce(createNativeError('ENOENT', message));
  await expect(files.read('a.md')).rejects.toMatchObject({code: expectedCode});
});

test('a read that resolves without data is a failure, not an empty page', async () => {
  writeFile('a.md', 'a');
  jest.spyOn(BlobUtil.fs, 'readFile').mockResolvedValueOnce(null);
  await expect(files.read('a.md')).rejects.toMatchObject({code: 'ioFailure'});
});

test('a delete that resolves but leaves the file is a failure', async () => {
  writeFile('a.md', 'a');
  jest.spyOn(RNFS, 'unlink').mockResolvedValueOnce();
  await expect(files.delete('a.md')).rejects.toMatchObject({code: 'ioFailure'});
});

test('stat tells apart two changes within a second', async () => {
  const path = writeFile('a.md', 'a');
  fs.utimesSync(path, 0, 1741773600.25);
  expect((await files.stat('a.md')).mtime).toBe(1741773600250);
});

test('stat lists no directory', async () => {
  writeFile('a.md', 'a');
  const readDir = jest.spyOn(RNFS, 'readDir');
  await files.stat('a.md');
  expect(readDir).not.toHaveBeenCalled();
});

test('copyIn copies the bytes of a percent-encoded source', async () => {
  await files.copyIn(createSourceUri(), 'a.png');
  expect(await files.read('a.png')).toBe('image');
});
