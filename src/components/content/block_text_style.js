import {TYPOGRAPHY} from '../../theme/tokens';

const HEADING_TYPOGRAPHY = [
  TYPOGRAPHY.journalDate,
  TYPOGRAPHY.sheetTitle,
  {...TYPOGRAPHY.body, fontSize: 18, fontWeight: '700'},
];

const RIGHT_TO_LEFT_STYLE = {textAlign: 'right', writingDirection: 'rtl'};
// Only digits, punctuation and whitespace precede the first Hebrew or Arabic letter.
const RIGHT_TO_LEFT_START =
  /^[^A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7ff]{0,40}[\u0590-\u08ff]/;

/** Returns the font metrics of a block's text, shared by its display and its input. */
export function getBlockTextStyle(headingLevel) {
  if (!headingLevel) {
    return TYPOGRAPHY.body;
  }
  return HEADING_TYPOGRAPHY[headingLevel - 1] ?? TYPOGRAPHY.listTitle;
}

/** Returns the alignment style for `text` that starts in a right-to-left script, otherwise null. */
export function getDirectionStyle(text) {
  return RIGHT_TO_LEFT_START.test(text) ? RIGHT_TO_LEFT_STYLE : null;
}
