import memoize from 'lodash/memoize';
import {normalizeSearchText} from './search_text';

const normalizeCharacter = memoize(normalizeSearchText);

/** Normalizes `text` and records the range of `text` that each resulting code unit came from. */
function mapNormalizedText(text) {
  let normalizedText = '';
  const starts = [];
  const ends = [];
  let offset = 0;
  for (const character of text) {
    const normalizedCharacter = normalizeCharacter(character);
    const end = offset + character.length;
    if (normalizedCharacter === '' && ends.length > 0) {
      // A combining mark is highlighted with its base character.
      ends[ends.length - 1] = end;
    }
    for (let index = 0; index < normalizedCharacter.length; index++) {
      starts.push(offset);
      ends.push(end);
    }
    normalizedText += normalizedCharacter;
    offset = end;
  }
  return {normalizedText, starts, ends};
}

function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const range of ranges.sort((first, second) => first.start - second.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Returns the sorted, disjoint `{start, end}` offsets in `text` of `terms` from `splitSearchTerms`. */
export function findHighlightRanges(text, terms) {
  const {normalizedText, starts, ends} = mapNormalizedText(text);
  const ranges = [];
  for (const term of terms.filter(Boolean)) {
    let index = normalizedText.indexOf(term);
    while (index !== -1) {
      ranges.push({start: starts[index], end: ends[index + term.length - 1]});
      index = normalizedText.indexOf(term, index + term.length);
    }
  }
  return mergeRanges(ranges);
}

/** Splits `text` into `{text, isHighlighted}` segments at the matches of `terms`. */
export function splitHighlightedText(text, terms) {
  const segments = [];
  let offset = 0;
  for (const {start, end} of findHighlightRanges(text, terms)) {
    segments.push({text: text.slice(offset, start), isHighlighted: false});
    segments.push({text: text.slice(start, end), isHighlighted: true});
    offset = end;
  }
  segments.push({text: text.slice(offset), isHighlighted: false});
  return segments.filter(segment => segment.text !== '');
}
