import {TYPOGRAPHY} from '../../theme/tokens';

/** The header options that the tabs and the stack share. */
export const HEADER_OPTIONS = {
  headerTitleAlign: 'center',
  headerTitleStyle: {
    fontSize: TYPOGRAPHY.listTitle.fontSize,
    fontWeight: TYPOGRAPHY.listTitle.fontWeight,
  },
};
