import {parseInlineMarkup} from '../../../src/format/markup/parse_markup';
import {printNodes} from './print_nodes';

const UUID = '65f0a1b2-0000-4000-8000-000000000001';

const printInline = (text, format) => printNodes(parseInlineMarkup(text, format));

describe.each(['markdown', 'org'])('inline syntax shared by both formats, in %s', format => {
  test.each([
    ['a page reference', 'see [[Rome]]', 'see <pageLink Rome>Rome</>'],
    [
      'a nested page reference',
      '[[Hotels in [[Rome]]]]',
      '<pageLink Hotels in [[Rome]]>Hotels in Rome</>',
    ],
    ['a tag', 'a #red, b', 'a <tag red></>, b'],
    ['a tag with spaces', '#[[road trip]].', '<tag road trip></>.'],
    ['a block reference', `a ((${UUID}))`, `a <blockLink ${UUID}></>`],
    ['a highlight', '^^hot [[Kiln]]^^', '<highlight>hot <pageLink Kiln>Kiln</></>'],
    ['inline math', 'so $a_1 + b_1$', 'so <math>a_1 + b_1</>'],
    ['math in parentheses', '\\(x^2\\)', '<math>x^2</>'],
    [
      'a URL before punctuation',
      '(at https://a.org/b_c#top).',
      '(at <link https://a.org/b_c#top>https://a.org/b_c#top</>).',
    ],
    ['an unknown macro', '{{renderer :todo, 1}}', '<macro renderer>{{renderer :todo, 1}}</>'],
    ['an HTML underline', '<ins>new</ins>', '<underline>new</>'],
  ])('parses %s', (_, text, expected) => {
    expect(printInline(text, format)).toBe(expected);
  });

  test.each([
    '$5 and $6',
    'snake_case_name',
    '2 * 3 * 4',
    'a == b == c',
    'and/or, either/or',
    '((not an id))',
    'C# and [[unclosed',
    '<script>alert(1)</script>',
  ])('keeps %s as text', text => {
    expect(printInline(text, format)).toBe(text);
  });
});

describe('Markdown', () => {
  test.each([
    [
      'emphasis',
      '**b** _i_ ~~s~~ ==h==',
      '<bold>b</> <italic>i</> <strikethrough>s</> <highlight>h</>',
    ],
    ['code, which hides references', '`[[a]] #b`', '<code>[[a]] #b</>'],
    ['emphasis, which hides only tags', '**#a [[b]]**', '<bold>#a <pageLink b>b</></>'],
    [
      'a labelled page reference',
      '[the *city*]([[Rome]])',
      '<pageLink Rome>the <italic>city</></>',
    ],
    ['a labelled block reference', `[here](((${UUID})))`, `<blockLink ${UUID}>here</>`],
    [
      'a link whose label has a number sign',
      '[fix #12](https://a.org)',
      '<link https://a.org>fix #12</>',
    ],
    [
      'a link whose label is a URL',
      '[https://a.org](https://b.org)',
      '<link https://b.org>https://a.org</>',
    ],
    [
      'an image with raw spaces',
      '![map](../assets/old map (1).png)',
      '<asset map ../assets/old map (1).png></>',
    ],
    ['a link to an asset', '[menu](../assets/a b.pdf)', '<asset menu ../assets/a b.pdf></>'],
    ['a footnote link', 'fact[^1]', 'fact<footnoteLink 1></>'],
    ['an escape', '\\#no \\*star\\*', '#no *star*'],
  ])('parses %s', (_, text, expected) => {
    expect(printInline(text, 'markdown')).toBe(expected);
  });

  test('reads the size suffix of an image', () => {
    expect(parseInlineMarkup('![](../assets/a.png){:height 120, :width 300}', 'markdown')).toEqual([
      {type: 'asset', source: '../assets/a.png', label: '', width: 300, height: 120},
    ]);
  });
});

describe('Org', () => {
  test.each([
    ['emphasis', '*b* /i/ _u_ +s+', '<bold>b</> <italic>i</> <underline>u</> <strikethrough>s</>'],
    ['nested emphasis', '*a /b/*', '<bold>a <italic>b</></>'],
    ['code and verbatim, which hide markup', '~[[a]]~ =*b*=', '<code>[[a]]</> <code>*b*</>'],
    ['a labelled page reference', '[[Rome][the city]]', '<pageLink Rome>the city</>'],
    ['a labelled block reference', `[[id:${UUID}][here]]`, `<blockLink ${UUID}>here</>`],
    ['a labelled URL', '[[https://a.org][site]]', '<link https://a.org>site</>'],
    ['an image', '[[../assets/old map.png]]', '<asset ../assets/old map.png></>'],
    ['a labelled asset', '[[file:../assets/menu.pdf][menu]]', '<asset menu ../assets/menu.pdf></>'],
    ['a footnote link', 'fact[fn:1]', 'fact<footnoteLink 1></>'],
  ])('parses %s', (_, text, expected) => {
    expect(printInline(text, 'org')).toBe(expected);
  });
});
