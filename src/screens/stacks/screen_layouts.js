import {StyleSheet} from 'react-native';
import {SheetProvider} from 'react-native-actions-sheet';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ScreenErrorBoundary} from '../../components/errors/screen_error_boundary';
import {MissingGraphBanner} from '../../components/graphs/missing_graph_banner';

export function renderScreenLayout({children}) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

export function renderTabLayout({children}) {
  return (
    <>
      <MissingGraphBanner />
      {renderScreenLayout({children})}
    </>
  );
}

/** A modal screen is a separate native hierarchy, so it needs its own gesture and sheet roots. */
export function renderModalLayout({route, children}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SheetProvider context={route.key}>{renderScreenLayout({children})}</SheetProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
