import {getBlockProperty} from '../block_fields';

const LIST_TYPE_KEY = 'logseq.order-list-type';
const ROMAN_NUMERALS = [
  [1000, 'm'],
  [900, 'cm'],
  [500, 'd'],
  [400, 'cd'],
  [100, 'c'],
  [90, 'xc'],
  [50, 'l'],
  [40, 'xl'],
  [10, 'x'],
  [9, 'ix'],
  [5, 'v'],
  [4, 'iv'],
  [1, 'i'],
];

function formatLetters(number) {
  const letter = String.fromCharCode('a'.charCodeAt(0) + ((number - 1) % 26));
  return number > 26 ? formatLetters(Math.floor((number - 1) / 26)) + letter : letter;
}

function formatRomanNumeral(number) {
  const [value, numeral] = ROMAN_NUMERALS.find(([threshold]) => threshold <= number);
  return number === value ? numeral : numeral + formatRomanNumeral(number - value);
}

const FORMATTER_BY_LEVEL = [String, formatLetters, formatRomanNumeral];

function isNumbered(block) {
  // The substring test spares parsing the fields of every block of a long page.
  return (
    block.source.includes(LIST_TYPE_KEY) && getBlockProperty(block, LIST_TYPE_KEY) === 'number'
  );
}

/**
 * Returns a Map from block key to the label of each numbered-list block. Consecutive siblings count
 * from 1, and nested lists rotate through digits, letters and Roman numerals.
 */
export function getListLabels(blocks) {
  const labelByKey = new Map();
  // `{number, level}` of the latest block at each depth, or null where that block is not numbered.
  const itemByDepth = [];
  for (const block of blocks) {
    const previousItem = itemByDepth[block.depth];
    const parentItem = itemByDepth[block.depth - 1];
    const item = isNumbered(block)
      ? {number: (previousItem?.number ?? 0) + 1, level: parentItem ? parentItem.level + 1 : 0}
      : null;
    itemByDepth.length = block.depth;
    itemByDepth.push(item);
    if (item) {
      const formatNumber = FORMATTER_BY_LEVEL[item.level % FORMATTER_BY_LEVEL.length];
      labelByKey.set(block.key, `${formatNumber(item.number)}.`);
    }
  }
  return labelByKey;
}
