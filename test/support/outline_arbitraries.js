import fc from 'fast-check';

// Each word of prose has one `§`, so that a test can count words across splits and merges.
const TITLES = ['a§', 'a§ b§', '', 'TODO a§', 'DOING [#A] a§', '[[Kiln]] §', '## a§', '- a§'];
const DATES = [[], ['SCHEDULED: <2025-03-10 Mon ++1w>']];
const LOGBOOKS = [[], [], [':LOGBOOK:', 'CLOCK: [2025-03-12 Wed 10:00:00]', ':END:']];
const BODIES = [[], [], ['c§'], ['', 'c§', ''], ['```', '- §', '* §', 'k:: v', '```']];
const IRREGULAR_BODIES = [['```§'], ['$$'], ['<div>§'], ['</div>'], [':NOTE:'], ['> §'], ['+ §']];
const PREAMBLES = {
  markdown: ['', 'tags:: x\n\n', 'Prose§.\n'],
  org: ['', '#+tags: x\n', 'Prose§.\n'],
};

const createId = index => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

function printProperties({hasId, isCollapsed, hasRoom}, index, format) {
  const entries = [
    hasId && ['id', createId(index)],
    isCollapsed && ['collapsed', 'true'],
    hasRoom && ['room', '4'],
  ].filter(Boolean);
  if (format === 'markdown' || entries.length === 0) {
    return entries.map(([key, value]) => `${key}:: ${value}`);
  }
  return [':PROPERTIES:', ...entries.map(([key, value]) => `:${key}: ${value}`), ':END:'];
}

function printBlock(block, index, {format, indentUnit}) {
  const {width, title, dates, logbook, body, isBare} = block;
  const lines = [...dates, ...printProperties(block, index, format), ...logbook, ...body];
  if (format === 'org') {
    return [`${'*'.repeat(width + 1)} ${title}`, ...lines];
  }
  if (isBare && width === 0 && title.startsWith('#')) {
    return [title, ...lines];
  }
  const indent = indentUnit.repeat(width);
  return [`${indent}- ${title}`, ...lines.map(line => line && `${indent}  ${line}`)];
}

/** Limits each block to one level below the block above it. */
function evenOutWidths(blocks) {
  let maximumWidth = 0;
  return blocks.map(block => {
    const width = Math.min(block.width, maximumWidth);
    maximumWidth = width + 1;
    return {...block, width};
  });
}

/** Generates page text. `isIrregular` adds uneven indents and regions that are not closed. */
export function createFileArbitrary(format, {isIrregular = false} = {}) {
  const block = fc.record({
    width: fc.nat(4),
    title: fc.constantFrom(...TITLES),
    dates: fc.constantFrom(...DATES),
    logbook: fc.constantFrom(...LOGBOOKS),
    body: fc.constantFrom(...BODIES, ...(isIrregular ? IRREGULAR_BODIES : [])),
    isBare: fc.boolean(),
    hasId: fc.boolean(),
    hasRoom: fc.boolean(),
    isCollapsed: fc.boolean(),
  });
  return fc
    .record({
      preamble: fc.constantFrom(...PREAMBLES[format]),
      blocks: fc.array(block, {minLength: 1, maxLength: 8}),
      indentUnit: fc.constantFrom('\t', '  ', '    '),
      lineEnding: fc.constantFrom('\n', '\r\n', '\r'),
      hasFinalNewline: fc.boolean(),
    })
    .map(({preamble, blocks, indentUnit, lineEnding, hasFinalNewline}) => {
      const lines = (isIrregular ? blocks : evenOutWidths(blocks)).flatMap((entry, index) =>
        printBlock(entry, index, {format, indentUnit}),
      );
      const text = preamble + lines.join('\n') + (hasFinalNewline ? '\n' : '');
      return text.replaceAll('\n', lineEnding);
    });
}
