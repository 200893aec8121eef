import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import memoize from 'lodash/memoize';
import {DARK_COLORS, LIGHT_COLORS} from './tokens';

export const LIGHT_THEME = {isDark: false, colors: LIGHT_COLORS};
export const DARK_THEME = {isDark: true, colors: DARK_COLORS};

export const ThemeContext = createContext(LIGHT_THEME);

/** Returns the active theme: `{isDark, colors}`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `defineStyles(colors)`, built once per theme. */
export function createThemedStyles(defineStyles) {
  const getStyles = memoize(colors => StyleSheet.create(defineStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
