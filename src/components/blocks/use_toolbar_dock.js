import {useContext, useState} from 'react';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {KeyboardStickyView, useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../theme/theme';
import {EditorToolbar} from '../keyboard/editor_toolbar';

/**
 * Returns `dock`, the toolbar above the keyboard (null unless `isEditing`), and `coveredHeight`,
 * the height of the list's bottom that the toolbar, the keyboard and the home bar cover.
 */
export function useToolbarDock(isEditing) {
  const styles = useStyles();
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  // The list ends above the tab bar, which also clears the home bar.
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const homeBarHeight = Math.max(0, useSafeAreaInsets().bottom - tabBarHeight);
  if (!isEditing) {
    return {dock: null, coveredHeight: homeBarHeight};
  }

  const dock = (
    <KeyboardStickyView
      offset={{opened: tabBarHeight + homeBarHeight}}
      onLayout={({nativeEvent}) => setToolbarHeight(nativeEvent.layout.height - homeBarHeight)}
      style={[styles.dock, {paddingBottom: homeBarHeight}]}>
      <EditorToolbar />
    </KeyboardStickyView>
  );
  const coveredHeight = Math.max(homeBarHeight, keyboardHeight - tabBarHeight) + toolbarHeight;
  return {dock, coveredHeight};
}

const useStyles = createThemedStyles(colors => ({
  dock: {position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.card},
}));
