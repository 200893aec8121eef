import {parseDocument} from '../../../src/format/document';
import {getMarkupText, parseBlockMarkup} from '../../../src/format/markup/block_markup';
import {parseInlineMarkup, parseMarkup} from '../../../src/format/markup/parse_markup';
import {splitAtWidgets} from '../../../src/format/markup/widgets';
import {printNodes} from './print_nodes';

describe.each(['markdown', 'org'])('flow syntax in %s', format => {
  const printFlow = text => printNodes(parseMarkup(text, format));

  test.each([
    ['plain text', 'Just words', '<paragraph>Just words</>'],
    ['lines and paragraphs', 'a\nb\n\nc', '<paragraph>a\nb</><paragraph>c</>'],
    [
      'a fence',
      'run\n```js\n- [[a]]\n```\nend',
      '<paragraph>run</><codeBlock js>- [[a]]</><paragraph>end</>',
    ],
    ['an indented source block', '#+begin_src c\n  a\n    b\n#+end_src', '<codeBlock c>a\n  b</>'],
    [
      'a quote block',
      '#+BEGIN_QUOTE\n[[a]]\n#+END_QUOTE',
      '<quote><paragraph><pageLink a>a</></></>',
    ],
    ['quoted lines', '> a\n> b', '<quote><paragraph>a\nb</></>'],
    ['an admonition', '#+BEGIN_TIP\nDry it\n#+END_TIP', '<admonition tip><paragraph>Dry it</></>'],
    [
      'an advanced query',
      '#+BEGIN_QUERY\n{:query []}\n#+END_QUERY',
      '<advancedQuery>{:query []}</>',
    ],
    ['display math', '$$\nx^2\n$$', '<mathBlock>x^2</>'],
    ['an unclosed region', '#+BEGIN_NOTE\na', '<paragraph>#+BEGIN_NOTE\na</>'],
    [
      'an HTML element',
      '<iframe src="x"></iframe>',
      '<codeBlock HTML><iframe src="x"></iframe></>',
    ],
    ['a rule', '-----', '<rule></>'],
    [
      'a numbered list with a nested list',
      '3. a\n   + b',
      '<list><listItem 3.><paragraph>a</><list><listItem •><paragraph>b</></></></></>',
    ],
    [
      'a table with a vertical bar in code',
      '| `a|b` | [[c]] |',
      '<table><tableRow><tableCell><code>a|b</></><tableCell><pageLink c>c</></></></>',
    ],
  ])('parses %s', (_, text, expected) => {
    expect(printFlow(text)).toBe(expected);
  });

  test('reads the header and alignments of a table from its separator', () => {
    const [table] = parseMarkup('|a|b|c|\n|--|:-:|--:|\n|1|2|3|', format);
    expect(table).toMatchObject({hasHeader: true, alignments: ['auto', 'center', 'right']});
  });

  test('makes only the first line of a heading block a heading', () => {
    const nodes = parseBlockMarkup('1. Plan\nbody', format, {headingLevel: 2, macros: {}});
    expect(printNodes(nodes)).toBe('<heading 2>1. Plan</><paragraph>body</>');
  });

  test('expands a config macro once', () => {
    const macros = {greet: 'Hello [[$1]] {{greet again}}'};
    expect(printNodes(parseBlockMarkup('{{greet Ana}}', format, {macros}))).toBe(
      '<paragraph>Hello <pageLink Ana>Ana</> <macro greet>{{greet again}}</></>',
    );
  });
});

test.each([
  ['markdown', '[^1]: Source'],
  ['org', '[fn:1] Source'],
])('parses a footnote definition in %s', (format, text) => {
  expect(printNodes(parseMarkup(text, format))).toBe('<footnote 1>Source</>');
});

test('respells the tags of an Org headline as inline tags', () => {
  const [block] = parseDocument('* Call Ana   :home:phone:\nbody\n', 'org').blocks;
  expect(getMarkupText(block)).toBe('Call Ana #[[home]] #[[phone]]\nbody');
});

describe('splitAtWidgets', () => {
  const splitText = text => splitAtWidgets(parseInlineMarkup(text, 'markdown'));

  test.each([
    ['{{embed [[Rome]]}}', {type: 'embed', target: {kind: 'page', target: 'Rome'}}],
    ['{{query (and [[a, b]] "c")}}', {type: 'query', queryText: '(and [[a, b]] "c")'}],
    ['{{vimeo 123}}', {type: 'video', macroName: 'vimeo', argument: '123'}],
  ])('makes a widget of %s', (text, widget) => {
    expect(splitText(text)).toEqual([{widget}]);
  });

  test('trims the text on both sides of a widget', () => {
    const runs = splitText('a\n![](x.png)\nb').map(({inlineNodes = []}) => printNodes(inlineNodes));
    expect(runs).toEqual(['a', '', 'b']);
  });

  test('leaves an embed of plain text inline', () => {
    expect(printNodes(splitText('{{embed x}}')[0].inlineNodes)).toBe('<macro embed>{{embed x}}</>');
  });
});
