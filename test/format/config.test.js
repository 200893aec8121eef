import {createConfigText, parseConfig, setConfigValue} from '../../src/format/config';

describe('parseConfig', () => {
  test('gives the defaults and legacy file names for an empty map', () => {
    expect(parseConfig('{}')).toMatchObject({
      preferredFormat: 'markdown',
      workflow: 'now',
      pagesDirectory: 'pages',
      journalTitleFormat: 'MMM do, yyyy',
      fileNameFormat: 'legacy',
      weekStartsOn: 0,
      indentUnit: '\t',
    });
  });

  test('assumes triple-lowbar file names without a file', () => {
    expect(parseConfig(null).fileNameFormat).toBe('triple-lowbar');
  });

  test('reads the config of a new graph', () => {
    expect(parseConfig(createConfigText('org'))).toMatchObject({
      preferredFormat: 'org',
      workflow: 'todo',
      fileNameFormat: 'triple-lowbar',
    });
  });

  test.each([
    [':preferred-format :ORG', {preferredFormat: 'org'}],
    [':date-formatter "dd.MM.yyyy"', {journalTitleFormat: 'dd.MM.yyyy'}],
    [':hidden ["/old" ""]', {hidden: ['old']}],
    [':favorites ["a \\"b\\"" ; c\n "d;e"]', {favorites: ['a "b"', 'd;e']}],
    [':default-templates {:journals "Day"}', {journalTemplate: 'Day'}],
    [':macros {"greet" "Hello $1"}', {macros: {greet: 'Hello $1'}}],
    [':block-hidden-properties #{:My_Key}', {hiddenPropertyKeys: ['my-key']}],
    [':start-of-week 0', {weekStartsOn: 1}],
    [':export/bullet-indentation :two-spaces', {indentUnit: '  '}],
    [':pages-directory "./notes/"', {pagesDirectory: 'notes'}],
    [':pages-directory "../outside"', {pagesDirectory: 'pages'}],
    [
      ':favorites 3 :journal/page-title-format "QQ"',
      {favorites: [], journalTitleFormat: 'MMM do, yyyy'},
    ],
  ])('reads %s', (entry, expectedValues) => {
    expect(parseConfig(`{${entry}}`)).toMatchObject(expectedValues);
  });

  test('skips comments, discarded forms, code and a byte order mark', () => {
    const text = [
      '\uFEFF;; a comment with { and "',
      '{:query/views {:a (fn [r] (map #(get % :b) @r))},',
      ' :rules \'[(x ?a)] :pattern #"[}]\\d" :character \\} :id #uuid "1"',
      ' #_:preferred-workflow #_(unused) :preferred-format "Org"}',
    ].join('\r\n');

    expect(parseConfig(text).preferredFormat).toBe('org');
  });

  test.each([
    ['{:a 1\n :b [2}', 'line 2: unexpected "}"'],
    ['{:a 1', 'line 1: "{" is not closed'],
    ['{:a "b}', 'line 1: unterminated string'],
    ['{:a}', 'a key of the map has no value'],
    ['[1]', 'expected exactly one map'],
  ])('rejects %j', (text, message) => {
    expect(() => parseConfig(text)).toThrow(message);
  });
});

describe('setConfigValue', () => {
  test.each([
    [
      'replaces only the value',
      '{;; :favorites []\n :a {:favorites 1}\n :favorites  [] ; b\n}',
      '{;; :favorites []\n :a {:favorites 1}\n :favorites  ["x"] ; b\n}',
    ],
    ['adds a missing entry', '{:a 1\r\n ;; end\r\n}', '{:a 1\r\n :favorites ["x"]\r\n ;; end\r\n}'],
    ['fills an empty map', '{}', '{:favorites ["x"]}'],
  ])('%s', (_, text, expectedText) => {
    expect(setConfigValue(text, 'favorites', ['x'])).toBe(expectedText);
  });

  test('writes strings that read back unchanged', () => {
    const favorites = ['a "b" \\ c', '陶器; {x}'];

    expect(parseConfig(setConfigValue('{}', 'favorites', favorites)).favorites).toEqual(favorites);
  });
});
