import fc from 'fast-check';
import {compareTexts, compareWords} from '../../../src/outline/merge/compare_texts';
import {mergeTexts} from '../../../src/outline/merge/merge_texts';

const ID = '65f0c0de-0000-4000-8000-000000000001';
const MARKDOWN_ID = `  id:: ${ID}\n`;
const ORG_ID = `:PROPERTIES:\n:id: ${ID}\n:END:\n`;

describe('mergeTexts', () => {
  // prettier-ignore
  test.each([
    ['keeps both appended blocks', '- a', '- a\n- mine', '- a\n- theirs', '- a\n- theirs\n- mine'],
    ['combines edits to adjacent blocks', '- a\n- b\n', '- a\n- B\n', '- A\n- b\n', '- A\n- B\n'],
    ['keeps both versions of a block edited twice', '- a\n', '- mine\n', '- theirs\n', '- mine\n- theirs\n'],
    ['applies the same edit once', '- a\n', '- b\n- c\n', '- b\n- c\n', '- b\n- c\n'],
    ['applies a deletion', '- a\n- b\n', '- a\n', '- A\n- b\n', '- A\n'],
    ['prefers an edit to a deletion', '- a\n- b\n', '- a\n- B\n', '- a\n', '- a\n- B\n'],
    ['keeps a new child under its parent', '- a\n', '- a\n\t- child\n', '- a\n- b\n', '- a\n\t- child\n- b\n'],
    ['outdents a child whose parent was deleted', '- a\n', '- a\n\t- child\n', '', '- child\n'],
    ['follows a file that was reformatted', '- a\n\t- b\n', '- a\n\t- b\n\t- c\n', '- a\r\n  - b\r\n', '- a\r\n  - b\r\n  - c\r\n'],
    ['follows a file with lone CR line endings', 'a:: 1\r- a\r', 'a:: 1\n- a\n- b\n', 'a:: 2\r- a\r', 'a:: 2\r- a\r- b\r'],
    ['merges page properties into one preamble', 'a:: 1\n\n- x\n', 'a:: 1\nb:: 2\n\n- x\n', 'a:: 3\n\n- x\n', 'a:: 3\nb:: 2\n\n- x\n'],
    ['adds no final newline to plain prose', 'a\nb', 'A\nb', 'a\nb', 'A\nb'],
    ['closes an open fence that would absorb their blocks', '- a\n', '- ```x\n- a\n', '- a\n- ```\n  y\n  ```\n', '- ```x\n  ```\n- a\n- ```\n  y\n  ```\n'],
    ['keeps a code fence whole', '- ```\n  a\n  ```\n', '- ```\n  b\n  ```\n', '- ```\n  c\n  ```\n', '- ```\n  b\n  ```\n- ```\n  c\n  ```\n'],
    ['leaves an id on one version', `- a\n${MARKDOWN_ID}`, `- mine\n${MARKDOWN_ID}`, `- theirs\n${MARKDOWN_ID}`, `- mine\n- theirs\n${MARKDOWN_ID}`],
    ['without a base, repeats no shared block', null, '- Plan\n\t- mine\n', '- Plan\n\t- theirs\n', '- Plan\n\t- theirs\n\t- mine\n'],
  ])('%s', (_, base, mine, theirs, expectedText) => {
    expect(mergeTexts({base, mine, theirs}, 'markdown')).toBe(expectedText);
  });

  test('leaves an Org id on one version', () => {
    const texts = {
      base: `* a\n${ORG_ID}`,
      mine: `* mine\n${ORG_ID}`,
      theirs: `* theirs\n${ORG_ID}`,
    };
    expect(mergeTexts(texts, 'org')).toBe(`* mine\n* theirs\n${ORG_ID}`);
  });

  test('merging a copy again adds nothing', () => {
    const mine = `- copy\n${MARKDOWN_ID}`;
    const merged = mergeTexts({mine, theirs: `- page\n${MARKDOWN_ID}`}, 'markdown');
    expect(mergeTexts({mine, theirs: merged}, 'markdown')).toBe(merged);
  });

  describe.each([
    ['markdown', depth => `${'\t'.repeat(depth)}- `],
    ['org', depth => `${'*'.repeat(depth + 1)} `],
  ])('in %s', (format, getPrefix) => {
    const outlines = fc
      .array(fc.tuple(fc.nat(3), fc.nat(12)), {maxLength: 10})
      .map(rows => rows.map(([depth, number]) => `${getPrefix(depth)}w${number}\n`).join(''));
    const listWords = text => text.match(/w\d+/g) ?? [];

    test('an unchanged side yields the file byte for byte', () => {
      fc.assert(
        fc.property(outlines, outlines, (base, theirs) => {
          expect(mergeTexts({base, mine: base, theirs}, format)).toBe(theirs);
        }),
      );
    });

    test('no block that either side added is lost', () => {
      fc.assert(
        fc.property(outlines, outlines, outlines, (base, mine, theirs) => {
          const addedWords = listWords(mine + theirs).filter(
            word => !listWords(base).includes(word),
          );
          expect(listWords(mergeTexts({base, mine, theirs}, format))).toEqual(
            expect.arrayContaining(addedWords),
          );
        }),
      );
    });
  });
});

describe('comparing', () => {
  test('lists only the blocks that differ', () => {
    expect(compareTexts('- a\n\t- b\n- c\n', '- a\r\n  - b\r\n- d', 'markdown').first).toEqual([
      {position: 2, text: 'c', otherText: 'd'},
    ]);
  });

  test('highlights a changed phrase as one span', () => {
    expect(compareWords('Oak, if the budget allows', 'Oak, 40 mm, oiled').first).toEqual([
      {text: 'Oak, ', isHighlighted: false},
      {text: 'if the budget allows', isHighlighted: true},
    ]);
  });

  test('highlights single characters in text without spaces', () => {
    expect(compareWords('陶器店', '陶器屋').first[1]).toEqual({text: '店', isHighlighted: true});
  });
});
