import {getBlockFields} from '../../src/format/block_fields';

const getFields = (source, format = 'markdown', isPreamble = false) =>
  getBlockFields({format, source, isPreamble});

function getProperties(...args) {
  return Object.fromEntries(getFields(...args).properties.map(({key, value}) => [key, value]));
}

test('content has no bullet, continuation indent or carriage return', () => {
  expect(getFields('\t- a\r\n\t    b\r\nc\r\n').content).toBe('a\n  b\nc');
});

test('display text omits the head, dates, properties and logbook', () => {
  const source =
    '- ## TODO [#A] Plan\n  SCHEDULED: <2025-03-09 Sun>\n  k:: v\n  :LOGBOOK:\n  x\n  :END:\n  body\n\n';

  expect(getFields(source)).toMatchObject({displayText: 'Plan\nbody', headingLevel: 2});
});

describe('marker and priority', () => {
  test.each([
    ['- TODO [#B] x\n', 'TODO', 'TODO', 'B'],
    ['- CANCELLED x\n', 'CANCELLED', 'CANCELED', null],
    ['- WAITING x\n', 'WAITING', 'TODO', null],
    ['- IN-PROGRESS x\n', 'IN-PROGRESS', 'DOING', null],
    ['- [#A] x\n', null, null, 'A'],
    ['- TODO \n', 'TODO', 'TODO', null],
    ['- TODO', 'TODO', 'TODO', null],
    ['- TODO\n', null, null, null],
    ['- TODO: x [#A]\n', null, null, null],
    ['- todo x\n', null, null, null],
  ])('of %j', (source, marker, taskState, priority) => {
    expect(getFields(source)).toMatchObject({marker, taskState, priority});
  });

  test('of an Org headline', () => {
    expect(getFields('** NOW [#C] x\n', 'org')).toMatchObject({marker: 'NOW', priority: 'C'});
  });
});

describe('Markdown properties', () => {
  test.each([
    ['normalized keys', '- a\n  Due_Date:: x \n  empty::\n', {'due-date': 'x', empty: ''}],
    ['a run on the bullet line', '- k:: v\n  l:: w\n', {k: 'v', l: 'w'}],
    ['a run after body text', '- a\n  b\n  k:: v\n', {k: 'v'}],
    ['a second run', '- a\n  k:: v\n\n  l:: w\n', {k: 'v'}],
    ['a repeated key', '- a\n  k:: 1\n  k:: 2\n', {k: '2'}],
    ['lines that are not properties', '- k::v\n  two words:: x\n  #k:: x\n  f(x):: y\n', {}],
    ['a line below a quote', '- > a\n  k:: v\n', {}],
    ['a line in a fence', '- ```\n  k:: v\n  ```\n', {}],
    ['an Org drawer', '- a\n  :PROPERTIES:\n  :k: v\n  :END:\n', {k: 'v'}],
  ])('with %s', (_, source, properties) => {
    expect(getProperties(source)).toEqual(properties);
  });
});

describe('Org properties', () => {
  test.each([
    ['an indented drawer in lower case', '* a\n  :properties:\n  :K:  v\n  :end:\n', {k: 'v'}],
    ['a blank line in the drawer', '* a\n:PROPERTIES:\n:k: v\n\n:END:\n', {}],
    ['a drawer without its end', '* a\n:PROPERTIES:\n:k: v\n', {}],
    ['the Markdown form', '* a\nk:: v\n', {}],
  ])('with %s', (_, source, properties) => {
    expect(getProperties(source, 'org')).toEqual(properties);
  });

  test('give the id in lower case, and the collapsed state', () => {
    const id = '67CD0A11-0000-4000-8000-00000000000A';
    const source = `* a\n:PROPERTIES:\n:CUSTOM_ID: ${id}\n:collapsed: true\n:END:\n`;

    expect(getFields(source, 'org')).toMatchObject({id: id.toLowerCase(), isCollapsed: true});
  });
});

describe('page properties', () => {
  test.each([
    ['markdown', 'tags:: a\n\n', {tags: 'a'}],
    ['markdown', '---\r\ntags: a\r\n---\r\n', {tags: 'a'}],
    ['markdown', '---\ntitle: a\ntags:\n- b\n---\n', {}],
    ['org', '#+TAGS: a\n', {tags: 'a'}],
    ['org', ':PROPERTIES:\n:tags: a\n:END:\n', {tags: 'a'}],
  ])('in the %s preamble %j', (format, source, properties) => {
    expect(getProperties(source, format, true)).toEqual(properties);
  });
});

describe('planning dates', () => {
  test.each(['<2025-03-12 Wed>', '<2025-03-12 周三>', '<2025-03-12 mer.>', '<2025-03-12>'])(
    '%s is read whatever its weekday',
    timestamp => {
      expect(getFields(`- TODO a\n  DEADLINE: ${timestamp}\n`).deadline.date).toBe('2025-03-12');
    },
  );

  test('share a line as Emacs writes them', () => {
    const line =
      '  CLOSED: [2025-03-01 Sat 10:00] DEADLINE: <2025-03-12 Wed> SCHEDULED: <2025-03-09 Sun>';

    expect(getFields(`* DONE a\n${line}\n`, 'org')).toMatchObject({
      scheduled: {date: '2025-03-09'},
      deadline: {date: '2025-03-12'},
      displayText: 'a',
    });
  });

  test.each([
    ['on line 1', '- SCHEDULED: <2025-03-09 Sun>\n'],
    ['after body text', '- a\n  b\n  SCHEDULED: <2025-03-09 Sun>\n'],
    ['that do not exist', '- a\n  SCHEDULED: <2025-02-30 Sun>\n'],
  ])('%s stay text', (_, source) => {
    expect(getFields(source)).toMatchObject({
      scheduled: null,
      displayText: expect.stringContaining('SCHEDULED'),
    });
  });
});
