import range from 'lodash/range';
import {createServices} from '../fakes/create_services';
import {startTestApp} from '../support/open_test_graph';

async function startWithStoredText(text) {
  const services = createServices();
  await services.settingsStorage.setItem('settings', text);
  return startTestApp(services);
}

test('restores the theme at the next start', async () => {
  const services = createServices();
  (await startTestApp(services)).settings.setTheme('dark');
  expect((await startTestApp(services)).settings.theme).toBe('dark');
});

test('reads format version 1', async () => {
  const storedSettings = {
    theme: 'dark',
    currentGraphId: 'Notes',
    recentSearches: ['kiln'],
    pageSort: 'title',
    showsJournalPages: true,
  };
  const {settings} = await startWithStoredText(JSON.stringify({version: 1, ...storedSettings}));
  expect(settings.toJSON()).toEqual(storedSettings);
});

test.each(['{', 'null', '{"theme": "sepia"}'])(
  'uses the defaults for the stored text %s',
  async text => {
    const {settings} = await startWithStoredText(text);
    expect(settings.theme).toBe('system');
  },
);

test('uses the defaults when the read fails', async () => {
  const settingsStorage = {getItem: () => Promise.reject(new Error('Read failed'))};
  const {settings} = await startTestApp(createServices({settingsStorage}));
  expect(settings).toMatchObject({theme: 'system', currentGraphId: null});
});

test('keeps the ten most recent searches', async () => {
  const {settings} = await startTestApp();
  range(12).forEach(number => settings.addRecentSearch(`term ${number}`));
  expect([...settings.recentSearches]).toEqual(range(11, 1).map(number => `term ${number}`));
});

test('moves a repeated search to the front', async () => {
  const {settings} = await startTestApp();
  ['a', 'b', 'a'].forEach(text => settings.addRecentSearch(text));
  expect([...settings.recentSearches]).toEqual(['a', 'b']);
});
