import fc from 'fast-check';

const FRAGMENTS = [
  '\n',
  '\n',
  '\n',
  '\r\n',
  '\r',
  '\t',
  ' ',
  '  ',
  '\uFEFF',
  '\u2028',
  '- ',
  '-',
  '\n- ',
  '\n\t- ',
  '\n* ',
  '\n** ',
  '*',
  '# ',
  '#',
  '```',
  '~~~',
  '$$',
  '---',
  '#+BEGIN_SRC',
  '#+END_SRC',
  '#+title: t',
  ':PROPERTIES:',
  ':LOGBOOK:',
  ':END:',
  ':id: 1',
  'k:: v',
  'id:: 1',
  '<b>',
  '</b>',
  '[[',
  ']]',
  '[[a]]',
  '((',
  '))',
  '{{',
  '}}',
  '`',
  '> ',
  'TODO ',
  '[#A] ',
  'SCHEDULED: <2025-03-09 Sun>',
  'a',
  'é',
  '陶',
  '🌲',
];

export const formatArbitrary = fc.constantFrom('markdown', 'org');

/** Any string, with a high density of syntax. */
export const anyTextArbitrary = fc
  .array(
    fc.oneof({arbitrary: fc.constantFrom(...FRAGMENTS), weight: 9}, fc.string({unit: 'binary'})),
    {
      maxLength: 40,
      size: 'max',
    },
  )
  .map(fragments => fragments.join(''));

const BODIES = {
  markdown: [[], ['more'], ['', 'after a blank line'], ['```', '- code', 'k:: v', '```'], ['', '']],
  org: [[], ['more'], ['', '- item'], ['#+BEGIN_SRC', '* code', '#+END_SRC'], ['', '']],
};
const METADATA = {
  markdown: [
    [],
    ['collapsed:: true'],
    ['kind:: a', 'heading:: 2'],
    ['SCHEDULED: <2025-03-09 Sun>'],
  ],
  org: [
    [],
    [':PROPERTIES:', ':collapsed: true', ':END:'],
    ['  :PROPERTIES:', '  :kind: a', '  :heading: 2', '  :END:'],
    ['SCHEDULED: <2025-03-09 Sun>'],
  ],
};
const LOGBOOKS = [[], [':LOGBOOK:', 'CLOCK: [2025-03-09 Sun 10:00:00]', ':END:']];

function createBlockArbitrary(format) {
  return fc
    .record({
      indent: fc.constantFrom(
        ...(format === 'org' ? ['*', '**', '****'] : ['', '\t', '  ', '\t\t', '     ']),
      ),
      title: fc.constantFrom('alpha', 'TODO beta', '陶器 [[Kiln]] ', ''),
      metadata: fc.constantFrom(...METADATA[format]),
      logbook: fc.constantFrom(...LOGBOOKS),
      body: fc.constantFrom(...BODIES[format]),
      lineEnding: fc.constantFrom('\n', '\r\n'),
    })
    .map(({indent, title, metadata, logbook, body, lineEnding}) => {
      const [prefix, continuation] =
        format === 'org' ? [`${indent} `, ''] : [`${indent}- `, `${indent}  `];
      const otherLines = [...metadata, ...logbook, ...body].map(
        line => line && continuation + line,
      );
      return [prefix + title, ...otherLines, ''].join(lineEnding);
    });
}

/** `{format, text}` of a well-formed page with uneven indents and mixed line endings. */
export const pageArbitrary = formatArbitrary.chain(format =>
  fc
    .record({
      start: fc.constantFrom('', '\uFEFF', 'Prose.\n\n'),
      sources: fc.array(createBlockArbitrary(format), {minLength: 1, maxLength: 6}),
      hasFinalNewline: fc.boolean(),
    })
    .map(({start, sources, hasFinalNewline}) => {
      const text = start + sources.join('');
      return {format, text: hasFinalNewline ? text : text.replace(/\r?\n$/, '')};
    }),
);
