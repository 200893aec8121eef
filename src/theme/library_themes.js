import {DefaultTheme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {DARK_COLORS, LIGHT_COLORS} from './tokens';

export function createNavigationTheme({isDark, colors}) {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function createPaperTheme({isDark, colors}) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = isDark ? LIGHT_COLORS : DARK_COLORS;
  return {
    ...baseTheme,
    fonts: configureFonts({config: {letterSpacing: 0}}),
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      onPrimary: colors.background,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accentText,
      secondary: colors.secondaryText,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accentText,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.card,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.card,
      onSurfaceDisabled: colors.bullet,
      inverseSurface: inverseColors.card,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accentText,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
