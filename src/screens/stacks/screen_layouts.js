import {StyleSheet} from 'react-native';
import {SheetProvider} from 'react-native-actions-sheet';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ScreenErrorBoundary} from '../../components/errors/screen_error_boundary';
import {MissingGraphBanner} from '../../components/graphs/missing_graph_banner';
import {usePresentation} from '../../components/hooks/use_presentation';

// In landscape, the camera cutout and Android's navigation bar are beside the content.
const SIDE_EDGES = ['left', 'right'];
const MODAL_DISMISSAL_MS = 600;

export function renderScreenLayout({children}) {
  return (
    <SafeAreaView edges={SIDE_EDGES} style={styles.root}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </SafeAreaView>
  );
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
function ModalLayout({routeKey, children}) {
  usePresentation(MODAL_DISMISSAL_MS);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SheetProvider context={routeKey}>{renderScreenLayout({children})}</SheetProvider>
    </GestureHandlerRootView>
  );
}

export function renderModalLayout({route, children}) {
  return <ModalLayout routeKey={route.key}>{children}</ModalLayout>;
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
