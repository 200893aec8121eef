import {useEffect, useState} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {observer} from 'mobx-react-lite';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {AppContext} from '../components/app_context';
import {ThemeProvider} from '../components/theme_provider';
import {createAppStore} from '../stores/App';
import {Navigation} from './stacks/Navigation';
import '../components/sheets/sheets';

/** The root component. `services` holds everything that touches the device. */
export function App({services}) {
  const [app] = useState(() => createAppStore(services));

  useEffect(() => {
    app.start();
    const subscription = AppState.addEventListener('change', state =>
      state === 'active' ? app.resume() : app.suspend(),
    );
    return () => {
      subscription.remove();
      app.stop();
    };
  }, [app]);

  return <AppView app={app} />;
}

/** Draws nothing before the settings are read, so that the wrong theme never flashes. */
export const AppView = observer(function AppView({app}) {
  if (!app.isStarted) {
    return null;
  }
  return (
    <AppContext value={app}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <Navigation />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
});

const styles = StyleSheet.create({
  root: {flex: 1},
});
