import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppContext} from '../../../src/components/app_context';
import {Text} from '../../../src/components/common/text';
import {BlockErrorBoundary} from '../../../src/components/errors/block_error_boundary';
import {ScreenErrorBoundary} from '../../../src/components/errors/screen_error_boundary';
import {openTestPage} from '../../support/open_test_page';

function Content({fault}) {
  if (fault.isActive) {
    throw new Error('Rendering failed');
  }
  return <Text>Content</Text>;
}

async function renderInApp(app, children) {
  render(
    <AppContext value={app}>
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </AppContext>,
  );
  await act(async () => {});
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a block that fails to render shows its source beside the other blocks', async () => {
  const {app, page} = await openTestPage('- faulty\n- sound\n');
  await renderInApp(
    app,
    page.document.blocks.map((block, index) => (
      <BlockErrorBoundary key={block.key} block={block}>
        <Content fault={{isActive: index === 0}} />
      </BlockErrorBoundary>
    )),
  );
  expect(screen.getByText('- faulty')).toBeOnTheScreen();
  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('a screen that fails to render saves the pending edits', async () => {
  const {app, documents, typeInBlock} = await openTestPage('- a\n');
  const flushAll = jest.spyOn(documents, 'flushAll');
  typeInBlock(0, 'ab');
  await renderInApp(
    app,
    <ScreenErrorBoundary>
      <Content fault={{isActive: true}} />
    </ScreenErrorBoundary>,
  );
  expect(flushAll).toHaveBeenCalled();
});

test('Try again renders the screen again', async () => {
  const {app} = await openTestPage('- a\n');
  const fault = {isActive: true};
  await renderInApp(
    app,
    <ScreenErrorBoundary>
      <Content fault={fault} />
    </ScreenErrorBoundary>,
  );
  fault.isActive = false;
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Content')).toBeOnTheScreen();
});
