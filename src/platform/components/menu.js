import {Platform} from 'react-native';
import {MenuView} from '@react-native-menu/menu';
import {useTheme} from '../../theme/theme';

function toNativeAction({id, title, isChecked, isDestructive, isDisabled}) {
  return {
    id,
    title,
    attributes: {destructive: Boolean(isDestructive), disabled: Boolean(isDisabled)},
    // Android draws an empty checkbox for the state 'off'.
    ...(isChecked && {state: 'on'}),
  };
}

export function Menu({actions, onSelect, children}) {
  const {isDark} = useTheme();
  return (
    <MenuView
      actions={actions.map(toNativeAction)}
      themeVariant={Platform.select({ios: isDark ? 'dark' : 'light'})}
      onPressAction={({nativeEvent}) => onSelect(nativeEvent.event)}>
      {children}
    </MenuView>
  );
}
