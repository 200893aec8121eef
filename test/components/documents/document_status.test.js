import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {AppContext, GraphContext} from '../../../src/components/app_context';
import {DocumentStatus} from '../../../src/components/documents/document_status';
import {openTestPage} from '../../support/open_test_page';

function renderStatus({app, graph, page}) {
  render(
    <AppContext value={app}>
      <GraphContext value={graph}>
        <DocumentStatus openDocument={page} />
      </GraphContext>
    </AppContext>,
  );
}

async function pressButton(name, {documents}) {
  await act(async () => {
    fireEvent.press(screen.getByRole('button', {name}));
    await documents.flushAll();
  });
}

async function renderSaveError() {
  const testPage = await openTestPage('- a\n');
  const allowWrites = testPage.failWrites();
  testPage.addBlock('b');
  await testPage.page.flush();
  renderStatus(testPage);
  return {...testPage, allowWrites};
}

test('a saved page shows nothing', async () => {
  renderStatus(await openTestPage('- a\n'));
  expect(screen.toJSON()).toBeNull();
});

test('a save error names its cause', async () => {
  await renderSaveError();
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

test('Try again saves the page', async () => {
  const testPage = await renderSaveError();
  testPage.allowWrites();
  await pressButton('Try again', testPage);
  expect([testPage.readPage(), screen.toJSON()]).toEqual(['- a\n- b\n', null]);
});

test('Copy text copies the unsaved page', async () => {
  const testPage = await renderSaveError();
  await pressButton('Copy text', testPage);
  expect(testPage.services.clipboard.setString).toHaveBeenCalledWith('- a\n- b\n');
});

test('a page that is only an iCloud placeholder says so', async () => {
  renderStatus(await openTestPage(null, {'pages/.Kiln.md.icloud': ''}));
  expect(screen.getByText(/Not downloaded from iCloud/)).toBeOnTheScreen();
});

test('a page deleted outside can be restored', async () => {
  const testPage = await openTestPage('- a\n');
  testPage.removePage();
  await testPage.page.checkOutsideChange();
  renderStatus(testPage);
  await pressButton('Restore', testPage);

  await waitFor(() => expect(testPage.readPage()).toBe('- a\n'));
});
