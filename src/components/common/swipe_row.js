import {useRef} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {createThemedStyles} from '../../theme/theme';
import {Icon} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

/** A list row that reveals one action, `{icon, label, onPress, isDestructive?}`, on a left swipe. */
export function SwipeRow({action, children}) {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const color = action.isDestructive ? 'background' : 'onAccent';

  const runAction = () => {
    swipeableRef.current.close();
    action.onPress();
  };

  const renderAction = () => (
    <Touchable
      aria-label={action.label}
      onPress={runAction}
      style={[styles.action, action.isDestructive && styles.destructiveAction]}>
      <Icon name={action.icon} size={20} color={color} />
      <Text variant="sectionLabel" color={color}>
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}>
      <View style={styles.row}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {backgroundColor: colors.background},
  action: {
    minWidth: 88,
    gap: 2,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  destructiveAction: {backgroundColor: colors.danger},
}));
