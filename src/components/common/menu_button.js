import {StyleSheet} from 'react-native';
import {Icon} from './icon';
import {MenuAnchor} from './menu_anchor';

/** An icon that opens a native menu of `actions` (see MenuAnchor). */
export function MenuButton({icon, label, actions, size, color}) {
  return (
    <MenuAnchor label={label} actions={actions} style={styles.target}>
      <Icon name={icon} size={size} color={color} />
    </MenuAnchor>
  );
}

const styles = StyleSheet.create({
  target: {alignItems: 'center'},
});
