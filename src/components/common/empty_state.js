import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {Button} from './button';
import {Icon} from './icon';
import {Text} from './text';

/** An empty or error state: an icon, a title, one sentence and the action that resolves it. */
export function EmptyState({icon, title, message, actionLabel, onAction, isError = false}) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, isError && styles.errorBadge]}>
        <Icon name={icon} size={28} color={isError ? 'danger' : 'accentText'} />
      </View>
      <Text variant="sheetTitle" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.text}>
        {message}
      </Text>
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {alignItems: 'center', gap: 6, paddingHorizontal: 32, paddingVertical: 64},
  badge: {
    width: 64,
    height: 64,
    marginBottom: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    backgroundColor: colors.accentTint,
  },
  errorBadge: {backgroundColor: colors.dangerTint},
  text: {maxWidth: 360, textAlign: 'center'},
  action: {maxWidth: '100%', marginTop: 14},
}));
