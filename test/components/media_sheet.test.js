import {act, fireEvent, screen} from '@testing-library/react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {advanceTime, startFakeTimers} from '../support/fake_timers';
import {renderApp} from '../support/render_app';

const LARGE_FILE = {uri: 'file:///cache/film.mov', name: 'film.mov', size: 100_000_001};
const ANIMATION_MS = 500;

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime(ANIMATION_MS);
}

async function pickPhoto(pickerResult) {
  const testGraph = await renderApp();
  startFakeTimers();
  testGraph.services.pickers.pickPhoto.mockResolvedValue(pickerResult);
  await act(async () => {
    SheetManager.show('media');
  });
  await pressButton(/Photo library/);
  return testGraph;
}

test('asks before copying a file over 100 MB', async () => {
  const {graphFiles} = await pickPhoto({status: 'picked', file: LARGE_FILE});
  expect(screen.getByText('Add this large file?')).toBeOnTheScreen();
  expect(graphFiles.getTextByPath()).toEqual({});
});

test('copies a large file once it is confirmed', async () => {
  const {graphFiles} = await pickPhoto({status: 'picked', file: LARGE_FILE});
  await pressButton('Add file');
  expect(Object.keys(graphFiles.getTextByPath())).toEqual([expect.stringMatching(/assets\/film_/)]);
});

test('copies nothing when the picker is canceled', async () => {
  const {graphFiles} = await pickPhoto({status: 'canceled'});
  expect(graphFiles.getTextByPath()).toEqual({});
});

test('leads to the system settings when photo access is denied', async () => {
  const {services} = await pickPhoto({status: 'denied'});
  await pressButton('Open Settings');
  expect(services.links.openSettings).toHaveBeenCalled();
});

test('offers a file import when photo access is denied', async () => {
  const {services} = await pickPhoto({status: 'denied'});
  services.pickers.pickFile.mockResolvedValue({status: 'canceled'});
  await pressButton('Import a file');
  expect(services.pickers.pickFile).toHaveBeenCalled();
});

test('reports a failed copy', async () => {
  const {graphFiles} = await pickPhoto({status: 'picked', file: LARGE_FILE});
  graphFiles.failCalls('copyIn', {code: 'noSpace'});
  await pressButton('Add file');
  expect(screen.getByText('The file could not be added')).toBeOnTheScreen();
});

test('discards a large file that is not confirmed', async () => {
  const {services} = await pickPhoto({status: 'picked', file: LARGE_FILE});
  await pressButton('Cancel');
  expect(services.pickers.discard).toHaveBeenCalledWith(LARGE_FILE);
});

test('copies nothing when the sheet is closed before the picker delivers the file', async () => {
  let deliverResult;
  const {graphFiles} = await pickPhoto(new Promise(resolve => (deliverResult = resolve)));
  act(() => {
    SheetManager.hide('media');
  });
  await advanceTime(ANIMATION_MS);
  await act(async () => deliverResult({status: 'picked', file: {...LARGE_FILE, size: 10}}));
  expect(graphFiles.getTextByPath()).toEqual({});
});
