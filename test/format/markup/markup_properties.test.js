import fc from 'fast-check';
import {parseMarkup} from '../../../src/format/markup/parse_markup';
import {getPlainText} from '../../../src/format/markup/plain_text';

const SYNTAX = [
  ...'* ** _ / + ~ ~~ = == ^^ ` ``` $ $$ \\( \\) [ ] [[ ]] ][ ]( ( ) (( )) {{ }} # #[[ ! | > - 1. : < <b> </b>'.split(
    ' ',
  ),
  ...'#+BEGIN_NOTE #+END_NOTE #+BEGIN_SRC #+END_SRC |---| [^ ]: https:// ../assets/ \\ &'.split(
    ' ',
  ),
  ...[' ', ' ', '\n', '\n', '\n\n', '  ', '\t'],
];
const WORD = null;

const piecesArbitrary = fc.array(fc.oneof(fc.constantFrom(...SYNTAX), fc.constant(WORD)), {
  maxLength: 40,
  size: 'max',
});

function getDepth(nodes) {
  return nodes.reduce((depth, node) => Math.max(depth, 1 + getDepth(node.children ?? [])), 0);
}

describe.each(['markdown', 'org'])('markup in %s', format => {
  test('any string has a plain text', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), text => {
        expect(typeof getPlainText(text, format)).toBe('string');
      }),
    );
  });

  test('the node tree keeps every word among arbitrary syntax', () => {
    fc.assert(
      fc.property(piecesArbitrary, pieces => {
        const text = pieces.map((piece, index) => piece ?? ` word${index}x `).join('');
        const tree = JSON.stringify(parseMarkup(text, format));
        const lostWords = (text.match(/word\d+x/g) ?? []).filter(word => !tree.includes(word));
        expect(lostWords).toEqual([]);
      }),
      {numRuns: 1000},
    );
  });

  test.each([
    '[[',
    '[',
    '![a](',
    '((',
    '{{a ',
    '*a ',
    '/a ',
    '==a ',
    '$a ',
    '\\(',
    '<b>',
    '> ',
    '1. ',
    '#+BEGIN_A\n',
    '|`',
    'http://a(',
  ])('keeps the last word after 5,000 times %j, in a shallow tree', opener => {
    const nodes = parseMarkup(`${opener.repeat(5000)} last`, format);
    expect(getDepth(nodes)).toBeLessThan(50);
    expect(JSON.stringify(nodes)).toContain('last');
  });

  test('flattens emphasis nested 5,000 deep', () => {
    const text = `${'*a '.repeat(5000)}b${' a*'.repeat(5000)}`;
    expect(getDepth(parseMarkup(text, format))).toBeLessThan(50);
  });
});
