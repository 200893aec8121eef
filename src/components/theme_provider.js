import {useEffect, useMemo} from 'react';
import {Appearance, StatusBar, useColorScheme} from 'react-native';
import {observer} from 'mobx-react-lite';
import {PaperProvider} from 'react-native-paper';
import {createPaperTheme} from '../theme/library_themes';
import {DARK_THEME, LIGHT_THEME, ThemeContext} from '../theme/theme';
import {useApp} from './app_context';

/** Applies the theme setting to the app, to Paper, and to native menus, pickers and bars. */
export const ThemeProvider = observer(function ThemeProvider({children}) {
  const themeSetting = useApp().settings.theme;
  const systemScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    Appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting);
  }, [themeSetting]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
});
