import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {useServices} from '../app_context';

/**
 * Opens a native menu when `children`, which must not handle touches, is tapped. An action is
 * `{title, onSelect, isChecked?, isDestructive?, isDisabled?}`; destructive actions go last.
 */
export function MenuAnchor({label, actions, children, style}) {
  const {Menu} = useServices().components;
  const menuActions = actions.map(({title, isChecked, isDestructive, isDisabled}, index) => ({
    id: String(index),
    title,
    isChecked,
    isDestructive,
    isDisabled,
  }));
  return (
    <View style={styles.frame}>
      <Menu actions={menuActions} onSelect={id => actions[Number(id)].onSelect()}>
        <View accessible role="button" aria-label={label} style={[styles.target, style]}>
          {children}
        </View>
      </Menu>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {maxWidth: '100%'},
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
