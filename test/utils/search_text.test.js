import {normalizeSearchText, splitSearchTerms} from '../../src/utils/search_text';

describe('normalizeSearchText', () => {
  test.each([
    ['Café', 'cafe'],
    ['Cafe\u0301', 'cafe'],
    ['Глина', 'глина'],
    ['Östra', 'ostra'],
    ['Straße', 'strasse'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['ＲＵＳＴ', 'rust'],
    ['it’s “here”', 'it\'s "here"'],
    ['שָׁלוֹם', 'שלום'],
  ])('folds %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  test('keeps the marks that distinguish Japanese words', () => {
    expect(normalizeSearchText('がき')).not.toBe(normalizeSearchText('かき'));
  });
});

describe('splitSearchTerms', () => {
  test.each([
    ['  Rust\u3000笔记 ', ['rust', '笔记']],
    ['a a', ['a']],
    ['“red clay” kiln', ['red clay', 'kiln']],
    ['"red cl', ['red cl']],
    ['5" nail', ['5"', 'nail']],
    [' ', []],
  ])('splits %j', (text, expected) => {
    expect(splitSearchTerms(text)).toEqual(expected);
  });
});
