import {TYPOGRAPHY} from '../../theme/tokens';

/** The header options that the tabs and the stack share. */
export const HEADER_OPTIONS = {
  headerTitleAlign: 'center',
  // The header's height is fixed, so a scaled title would be clipped.
  headerTitleAllowFontScaling: false,
  headerTitleStyle: {
    fontSize: TYPOGRAPHY.listTitle.fontSize,
    fontWeight: TYPOGRAPHY.listTitle.fontWeight,
  },
};
