import {act, fireEvent, screen} from '@testing-library/react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {renderApp} from '../support/render_app';

const LARGE_FILE = {uri: 'file:///cache/film.mov', name: 'film.mov', size: 100_000_001};

async function pressButton(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
}

async function pickPhoto(pickerResult) {
  const testGraph = await renderApp();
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
