import fc from 'fast-check';

import {parseConfig} from '../../src/format/config';
import {getBlockReferences, matchReferenceAt, scanReferences} from '../../src/format/references';
import {anyTextArbitrary, formatArbitrary} from './support/arbitrary_text';

const ID = '67cd0a11-0000-4000-8000-00000000000a';

const scanTargets = (text, format) => scanReferences(text, format).map(span => span.target);

function listBlockTargets(source, {format = 'markdown', configText = '{}'} = {}) {
  const references = getBlockReferences(
    {format, source, isPreamble: false},
    parseConfig(configText),
  );
  return references.map(reference => reference.target).sort();
}

describe.each(['markdown', 'org'])('scanReferences in %s', format => {
  test.each([
    ['[[Rome]] and [[a [b] c]]', ['Rome', 'a [b] c']],
    ['[[a\nb]] [[]] [[ ]]', []],
    [`((${ID})) ((aside))`, [ID]],
    ["#red,green #ana's #a#b", ['red', 'ana', 'a', 'b']],
    ['#v1.2 #done...', ['v1.2', 'done']],
    ['#a/b #7 (#x)', ['a/b', '7', 'x)']],
    ['#[[road trip]].', ['road trip']],
    ['F#7 www.example.com/#top', ['7', 'top']],
    ['C# \\#no https://example.com/#top', []],
    ['$#x$ $$[[a]]$$ \\([[b]]\\) $5 and #c $6', ['c']],
    ['[[../assets/map.png]]', []],
    ['```\n[[a]]\n```\n[[b]]', ['b']],
    ['#+BEGIN_SRC\n[[a]]\n#+END_SRC\n#+BEGIN_QUOTE\n[[b]]\n#+END_QUOTE', ['b']],
    ['<span style="color: #fff">[[a]]</span> [:b "#x"] [[c]]', ['c']],
    ['{{query [[a]] [[b]]}}', ['a', 'b']],
  ])('%j', (text, targets) => {
    expect(scanTargets(text, format)).toEqual(targets);
  });
});

describe('scanReferences', () => {
  test.each([
    ['markdown', '`[[a]]` ``#b`` [[c]]', ['c']],
    ['markdown', '**#a [[b]]** snake_case #c_d', ['b', 'c_d']],
    ['markdown', `[x]([[Rome]]) [y](((${ID})))`, ['Rome', ID]],
    ['markdown', '[Rome](../pages/x.md) [#1](https://example.com/a.md)', ['Rome']],
    ['markdown', '[call](mailto:ana@example.org) [site](www.example.org)', []],
    ['org', 'a=b #c d=e\n# [[comment]]\n: [[verbatim]]', ['c']],
    ['org', '~[[a]]~ =#b= [[c]]', ['c']],
    ['org', `[[Rome][x]] [[((${ID}))][y]] [[id:${ID}][z]]`, ['Rome', ID, ID]],
    ['org', '[[file:../pages/x.org][Rome]] [[https://example.com][#1]]', ['Rome']],
  ])('in %s %j', (format, text, targets) => {
    expect(scanTargets(text, format)).toEqual(targets);
  });

  test('splits the arguments of a macro at commas outside quotes and references', () => {
    expect(scanReferences('{{greet a, "b, c", [[d, e]]}}', 'markdown')).toMatchObject([
      {kind: 'macro', name: 'greet', args: ['a', '"b, c"', '[[d, e]]']},
    ]);
  });

  test('returns ordered spans that hold their target and that matchReferenceAt finds', () => {
    fc.assert(
      fc.property(anyTextArbitrary, formatArbitrary, (text, format) => {
        let previousEnd = 0;
        for (const span of scanReferences(text, format)) {
          expect(span.start).toBeGreaterThanOrEqual(previousEnd);
          expect(text.startsWith(span.target, span.targetStart)).toBe(true);
          expect(matchReferenceAt(text, span.start, format)).toEqual(span);
          previousEnd = span.end;
        }
      }),
      {numRuns: 500},
    );
  });

  test.each(['[[', '[[a', '((', '{{a ', '[a](', '`', '$', '\\(', '<a>', '*a ', '[:a'])(
    'finds a reference after 20,000 unclosed %s',
    opener => {
      expect(scanTargets(`${opener.repeat(20000)}\n#end`, 'markdown')).toEqual(['end']);
    },
  );
});

describe('getBlockReferences', () => {
  test.each([
    ['the marker and the priority', '- TODO [#A] x', ['a', 'todo']],
    ['namespace parents', '- [[trip/2025/Rome]]', ['trip', 'trip/2025', 'trip/2025/rome']],
    ['nested references', '- [[Hotels in [[Rome]]]]', ['hotels in [[rome]]', 'rome']],
    ['one journal for every spelling', '- [[2025_3_9]] [[march 9th, 2025]]', ['mar 9th, 2025']],
    ['the argument of embed only', '- {{embed [[a]]}} {{query [[b]]}}', ['a']],
    ['a property key and the links in its value', '- x\n  Author:: Ana, [[Bo]]', ['author', 'bo']],
    ['the items of a list property', '- x\n  tags:: a b，#c, [[d, e]]', ['a b', 'c', 'd, e']],
    ['nothing in a quoted or built-in value', '- x\n  tags:: "a, b"\n  template:: [[c]]', []],
  ])('has %s', (_, source, targets) => {
    expect(listBlockTargets(source)).toEqual(targets);
  });

  test('has the tags of an Org headline', () => {
    expect(listBlockTargets('* Call :home:phone:\nat :no:\n', {format: 'org'})).toEqual([
      'home',
      'phone',
    ]);
  });

  test('follows the property settings of the config', () => {
    const configText = '{:property/separated-by-commas #{:with} :property-pages/enabled? false}';

    expect(listBlockTargets('- x\n  with:: Ana, Bo', {configText})).toEqual(['ana', 'bo']);
  });
});
