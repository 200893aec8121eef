import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {LIGHT_COLORS} from '../../../src/theme/tokens';
import {renderApp} from '../../support/render_app';

const FIRST_ID = '65f0a1b2-0000-4000-8000-000000000001';
const SECOND_ID = '65f0a1b2-0000-4000-8000-000000000002';

/** Renders `text` as a journal, which the first screen shows. */
function renderJournal(text, files) {
  return renderApp({files: {'journals/2020_01_01.md': text, ...files}});
}

test.each(['https://a.org/x', 'mailto:ana@a.org', 'tel:123'])('a link opens %s', async url => {
  const {services} = await renderJournal(`- [call](${url})\n`);
  const openUrl = jest.spyOn(services.links, 'openUrl');
  fireEvent.press(await screen.findByRole('link', {name: 'call'}));
  expect(openUrl).toHaveBeenCalledWith(url);
});

test.each(['file:///etc/hosts', 'larch://capture', 'intent://scan'])(
  'a link to %s is plain text',
  async url => {
    await renderJournal(`- [call](${url})\n`);
    await screen.findByText('call');
    expect(screen.queryByRole('link', {name: 'call'})).toBeNull();
  },
);

test('a link to a page without a file is lighter', async () => {
  await renderJournal('- [[Rome]] [[Paris]]\n', {'pages/Rome.md': '- a\n'});
  const getLink = name => screen.getByRole('link', {name});
  await waitFor(() => expect(getLink('Paris')).toHaveStyle({color: LIGHT_COLORS.missingLink}));
  expect(getLink('Rome')).toHaveStyle({color: LIGHT_COLORS.accentText});
});

test('a broken block reference says so', async () => {
  await renderJournal(`- ((${FIRST_ID}))\n`);
  expect(await screen.findByText('Referenced block not found')).toBeOnTheScreen();
});

test('a cycle of block references ends', async () => {
  await renderJournal(`- ((${FIRST_ID}))\n`, {
    'pages/a.md': `- a ((${SECOND_ID}))\n  id:: ${FIRST_ID}\n- b ((${FIRST_ID}))\n  id:: ${SECOND_ID}\n`,
  });
  expect(await screen.findByText('a b (…)')).toBeOnTheScreen();
});

test('an embed of a long page counts the blocks it leaves out', async () => {
  await renderJournal('- {{embed [[Long]]}}\n', {'pages/Long.md': '- x\n'.repeat(100)});
  expect(await screen.findByText('70 more blocks')).toBeOnTheScreen();
});

test('a cloze shows its text after a tap', async () => {
  await renderJournal('- {{cloze Lisbon}}\n');
  fireEvent.press(await screen.findByRole('button', {name: 'Show hidden text'}));
  expect(screen.getByText('Lisbon')).toBeOnTheScreen();
});

test('a very long block shows its end on request', async () => {
  await renderJournal(`- ${'word '.repeat(2500)}last\n`);
  fireEvent.press(await screen.findByRole('button', {name: 'Show more'}));
  expect(screen.getByText(/last$/)).toBeOnTheScreen();
});

test('only visible properties are shown', async () => {
  await renderJournal(`- a\n  id:: ${FIRST_ID}\n  price:: 9\n`);
  await screen.findByText('price: 9');
  expect(screen.queryByText(/id:/)).toBeNull();
});

test('right-to-left text is aligned right', async () => {
  await renderJournal('- שלום עולם\n');
  expect(await screen.findByText('שלום עולם')).toHaveStyle({textAlign: 'right'});
});

// React Native throws on a string outside Text, which a browser accepts.
test.each([
  ['quote', '> end'],
  ['list', 'a\n  1. b\n     * end'],
  ['table', '|a|b|\n  |-|-|\n  ||end|'],
  ['code block', '```\n  end\n  ```'],
  ['admonition', '#+BEGIN_TIP\n  end\n  #+END_TIP'],
  ['advanced query', '#+BEGIN_QUERY\n  end\n  #+END_QUERY'],
  ['heading', '## end'],
])('a %s keeps all of its text inside Text', async (_, content) => {
  await renderJournal(`- ${content}\n`);
  await screen.findByText('end');
  const viewsWithText = screen.root.findAll(
    node => node.type === 'View' && node.children.some(child => typeof child === 'string'),
  );
  expect(viewsWithText).toHaveLength(0);
});
