import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from '../../support/fake_timers';
import {pressBlock, renderJournal, sendSelection, sendText} from '../../support/render_journal';

const PICKED_FILE = {uri: 'file:///cache/map.png', name: 'map.png', size: 10};
const CONFLICT_TITLE = 'This page changed outside the app';
const ANIMATION_MS = 500;

const replaceLink = text => text.replace(/!\[map\.png\]\(.+?\)/, 'LINK');

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime(ANIMATION_MS);
}

async function pickPhoto({services}) {
  services.pickers.pickPhoto.mockResolvedValue({status: 'picked', file: PICKED_FILE});
  await pressButton(/Photo library/);
}

test('separates the link from the words around the caret', async () => {
  const journal = await renderJournal('- ab\n');
  pressBlock(0);
  sendSelection(1);
  await pressButton('Insert media');
  await pickPhoto(journal);
  expect(replaceLink(await journal.readJournal())).toBe('- a LINK b\n');
});

test('adds the link as a last block when editing ended while the picker was open', async () => {
  const journal = await renderJournal('- a\n');
  pressBlock(0);
  await pressButton('Insert media');
  act(() => journal.graph.editor.stopEditing());
  await pickPhoto(journal);
  expect(replaceLink(await journal.readJournal())).toBe('- a\n- LINK\n');
});

test('a conflict prompt waits until the media sheet has closed', async () => {
  const journal = await renderJournal('- a\n');
  pressBlock(0);
  sendText('ab');
  journal.writeFile(journal.path, '- theirs\n');
  await pressButton('Insert media');
  await advanceTime(ANIMATION_MS);
  expect(screen.queryByRole('heading', {name: CONFLICT_TITLE})).toBeNull();
  await pickPhoto(journal);
  await advanceTime(ANIMATION_MS);
  expect(screen.getByRole('heading', {name: CONFLICT_TITLE})).toBeOnTheScreen();
});
