import {Platform, StyleSheet} from 'react-native';
import {observer} from 'mobx-react-lite';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {Snackbar} from 'react-native-paper';
import {FullWindowOverlay} from 'react-native-screens';
import {CARD_RADIUS, CONTENT_COLUMN, MIN_TOUCH_SIZE} from '../theme/tokens';
import {useApp} from './app_context';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
// Clears the tab bar, and the editor's toolbar while the keyboard is open.
const BOTTOM_OFFSET = 56;
// Without a keyboard, the toolbar or the taller selection bar stands on the tab bar.
const EDITING_OFFSET = {closed: -72};

/** On iOS a modal screen covers the root view, so `children` go in a view above the window's. */
function TopLayer({children}) {
  if (Platform.OS !== 'ios') {
    return children;
  }
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

/** Shows the current notice of the store in a snackbar. */
export const NoticeBar = observer(function NoticeBar() {
  const {notices, graph} = useApp();
  if (!notices.current) {
    return null;
  }
  const {id, message, actionLabel, onAction} = notices.current;
  return (
    <TopLayer key={id}>
      <KeyboardStickyView
        offset={graph?.editor.mode ? EDITING_OFFSET : undefined}
        style={styles.overlay}>
        <Snackbar
          visible
          duration={onAction ? DURATION_WITH_ACTION_MS : DURATION_MS}
          action={
            onAction && {label: actionLabel, onPress: () => onAction(), contentStyle: styles.action}
          }
          onDismiss={() => notices.dismiss(id)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}>
          {message}
        </Snackbar>
      </KeyboardStickyView>
    </TopLayer>
  );
});

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  wrapper: {...CONTENT_COLUMN, bottom: BOTTOM_OFFSET},
  action: {minHeight: MIN_TOUCH_SIZE},
  snackbar: {borderRadius: CARD_RADIUS},
});
