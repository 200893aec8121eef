import {createThemedStyles} from '../../theme/theme';
import {MONOSPACE_FONT} from '../../theme/tokens';

/** Styles of nested Text, which takes no padding, border or radius on a phone. */
export const useInlineStyles = createThemedStyles(colors => ({
  bold: {fontWeight: '700'},
  italic: {fontStyle: 'italic'},
  underline: {textDecorationLine: 'underline'},
  strikethrough: {textDecorationLine: 'line-through'},
  highlight: {backgroundColor: colors.highlight, color: colors.text},
  code: {fontFamily: MONOSPACE_FONT, fontSize: 15, backgroundColor: colors.shade},
  math: {fontFamily: MONOSPACE_FONT, fontSize: 15, fontStyle: 'italic'},
  pageLink: {color: colors.accentText},
  missingPageLink: {color: colors.missingLink},
  tag: {color: colors.accentText, fontWeight: '500'},
  link: {color: colors.accentText, textDecorationLine: 'underline'},
  blockLink: {textDecorationLine: 'underline', textDecorationColor: colors.accent},
  notice: {color: colors.secondaryText, fontStyle: 'italic'},
  footnoteLink: {color: colors.secondaryText, fontSize: 13},
  macro: {color: colors.secondaryText, fontFamily: MONOSPACE_FONT, fontSize: 14},
  hiddenCloze: {color: colors.accentText, backgroundColor: colors.accentTint},
  revealedCloze: {backgroundColor: colors.accentTint},
}));
