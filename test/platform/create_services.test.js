import fs from 'node:fs';
import {DeviceEventEmitter, Linking, NativeModules, Platform} from 'react-native';
import NetInfo from '@react-native-community/netinfo';
import {waitFor} from '@testing-library/react-native';
import {createServices} from '../../src/platform/create_services';
import {createServices as createFakeServices} from '../fakes/create_services';
import {RNFS} from '../fakes/native_file_libraries';

jest.mock('react-native-fs', () => require('../fakes/native_file_libraries').RNFS);
jest.mock('react-native-blob-util', () => require('../fakes/native_file_libraries').BlobUtil);
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-pdf', () => 'NativePdf');
jest.mock('react-native-webview', () => ({}));

const MEDIA_DIRECTORY = `${RNFS.DocumentDirectoryPath}/../media`;
const GRAPHS_DIRECTORY = Platform.select({
  android: MEDIA_DIRECTORY,
  ios: RNFS.DocumentDirectoryPath,
});
const MARKER_NAME = Platform.select({android: '.nomedia', ios: 'Read me.txt'});

let services;

beforeEach(async () => {
  fs.mkdirSync(MEDIA_DIRECTORY);
  services = createServices(Platform.select({android: {mediaDirectory: MEDIA_DIRECTORY}, ios: {}}));
  await waitFor(() => fs.accessSync(`${GRAPHS_DIRECTORY}/${MARKER_NAME}`));
});

test('the phone has every service that the tests fake', () => {
  expect(Object.keys(services).sort()).toEqual(Object.keys(createFakeServices()).sort());
});

test('graphs are in the directory that the file manager shows, and private files are not', async () => {
  await services.graphFiles.createDirectory('Notes');
  await services.privateFiles.createDirectory('history');
  expect(fs.readdirSync(GRAPHS_DIRECTORY).sort()).toEqual([MARKER_NAME, 'Notes'].sort());
});

test('the reachability request is turned off', () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const onChange = jest.fn();
  services.network.subscribe(onChange);
  NetInfo.addEventListener.mock.lastCall[0]({isConnected, isInternetReachable: false});
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('a link event is reported as its URL', () => {
  const onUrl = jest.fn();
  services.links.subscribe(onUrl);
  Linking.addEventListener.mock.lastCall[1]({url: 'larch://search'});
  expect(onUrl).toHaveBeenCalledWith('larch://search');
});

test('hardware keys are reported until the subscription ends', () => {
  NativeModules.HardwareKeys = Platform.select({ios: {addListener() {}, removeListeners() {}}});
  const onKey = jest.fn();
  const unsubscribe = services.hardwareKeys.subscribe(onKey);
  DeviceEventEmitter.emit('hardwareKey', 'shiftTab');
  unsubscribe();
  DeviceEventEmitter.emit('hardwareKey', 'tab');
  expect(onKey.mock.calls).toEqual([['shiftTab']]);
});
