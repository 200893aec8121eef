import {diffComm} from 'node-diff3';

import {getBlockFields} from '../../format/block_fields';
import {parseDocument} from '../../format/document';
import {createBlockItems} from './block_items';
import {diffItems} from './merge_sequences';

/** A Han, kana or Hangul character is a token of its own, because those scripts omit spaces. */
const TOKEN_PATTERN = /\s+|[\u2E80-\uD7AF]|[^\s\u2E80-\uD7AF]+/g;
const MAX_COMPARED_LENGTH = 4000;

function getText(item) {
  return getBlockFields(item.block).content.trimEnd();
}

function appendSpan(spans, tokens, isHighlighted) {
  const text = tokens.join('');
  const lastSpan = spans[spans.length - 1];
  if (lastSpan?.isHighlighted === isHighlighted) {
    lastSpan.text += text;
  } else if (text !== '') {
    spans.push({text, isHighlighted});
  }
}

/** Splits two texts into `{text, isHighlighted}` spans, highlighting the words that differ. */
export function compareWords(firstText, secondText) {
  const first = [];
  const second = [];
  const tokenizeText = text => text.slice(0, MAX_COMPARED_LENGTH).match(TOKEN_PATTERN) ?? [];
  const parts = diffComm(tokenizeText(firstText), tokenizeText(secondText));
  parts.forEach(({common, buffer1, buffer2}, index) => {
    const isBetweenChanges = index > 0 && index < parts.length - 1 && common?.join('') === ' ';
    const isHighlighted = !common || isBetweenChanges;
    appendSpan(first, common ?? buffer1, isHighlighted);
    appendSpan(second, common ?? buffer2, isHighlighted);
  });
  return {first, second};
}

/**
 * Returns the blocks in which two file texts differ, as `{first, second}`. Each is a list of
 * `{position, text, otherText}`, where `otherText` is the corresponding block of the other side.
 */
export function compareTexts(firstText, secondText, format) {
  const getItems = text => createBlockItems(parseDocument(text ?? '', format).blocks);
  const hunks = diffItems(getItems(firstText), getItems(secondText));
  const describeItems = (items, otherItems) =>
    items.map((item, index) => ({
      position: item.position,
      text: getText(item),
      otherText: otherItems[index] ? getText(otherItems[index]) : '',
    }));
  return {
    first: hunks.flatMap(({first, second}) => describeItems(first, second)),
    second: hunks.flatMap(({first, second}) => describeItems(second, first)),
  };
}
