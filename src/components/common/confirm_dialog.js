import {Modal, ScrollView, StyleSheet} from 'react-native';
import {Dialog} from 'react-native-paper';
import {usePresentation} from '../hooks/use_presentation';
import {Button} from './button';
import {Text} from './text';

// By default, a Modal turns an iPhone's screen to portrait.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * Asks one question; mount it to show it. It has its own native window, so that it also appears
 * above a modal screen.
 */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}) {
  usePresentation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onCancel}>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <Dialog.ScrollArea style={styles.scrollArea}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text variant="sheetTitle" role="heading" numberOfLines={4}>
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
          </ScrollView>
        </Dialog.ScrollArea>
        <Dialog.Actions style={styles.actions}>
          <Button variant="text" label={cancelLabel} onPress={onCancel} />
          <Button
            variant={isDestructive ? 'destructive' : 'text'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </Dialog.Actions>
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {width: '86%', maxWidth: 400, maxHeight: '90%', alignSelf: 'center', borderRadius: 20},
  scrollArea: {marginBottom: 12, borderTopWidth: 0, borderBottomWidth: 0},
  content: {gap: 8},
  actions: {flexWrap: 'wrap', paddingHorizontal: 12, paddingBottom: 12},
});
