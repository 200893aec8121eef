import {useMemo} from 'react';
import {ScrollView, View} from 'react-native';
import {computed} from 'mobx';
import {observer} from 'mobx-react-lite';
import {createThemedStyles} from '../../theme/theme';
import {IconButton} from '../common/icon_button';
import {isActionEnabled, useActionContext} from './use_action_context';

const ActionButton = observer(function ActionButton({action, context}) {
  const {graph} = context;
  // Most edits change no button, and then none renders.
  const isEnabled = useMemo(() => computed(() => isActionEnabled(action, graph)), [action, graph]);
  return (
    <IconButton
      icon={action.icon}
      label={action.label}
      color={action.isDestructive ? 'danger' : 'text'}
      isDisabled={!isEnabled.get()}
      onPress={() => action.perform(context)}
    />
  );
});

/** A row of `actions` that scrolls sideways, with `pinnedAction` fixed at its right. */
export function ActionBar({label, actions, pinnedAction}) {
  const styles = useStyles();
  const context = useActionContext();
  return (
    <View role="toolbar" aria-label={label} style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.actions}>
        {actions.map(action => (
          <ActionButton key={action.label} action={action} context={context} />
        ))}
      </ScrollView>
      <View style={styles.separator} />
      <ActionButton action={pinnedAction} context={context} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {flexDirection: 'row', alignItems: 'center', paddingRight: 4, backgroundColor: colors.card},
  actions: {flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: 4},
  separator: {width: 1, height: 24, marginRight: 4, backgroundColor: colors.border},
}));
