import {useEffect, useState} from 'react';
import {TextInput, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {useApp, useGraph} from '../../components/app_context';
import {Icon} from '../../components/common/icon';
import {ScrollScreen} from '../../components/common/scroll_screen';
import {Text} from '../../components/common/text';
import {describeFileError} from '../../components/documents/file_messages';
import {HeaderTextButton} from '../../components/header/header_text_button';
import {useDiscardConfirmation} from '../../components/hooks/use_discard_confirmation';
import {useHeaderRight} from '../../components/hooks/use_header_right';
import {formatJournalTitle} from '../../format/journal_dates';
import {createThemedStyles, useTheme} from '../../theme/theme';
import {CARD_RADIUS, TYPOGRAPHY} from '../../theme/tokens';

const ADDED_MESSAGE = 'Added to today’s journal';
const UNSAVED_MESSAGE = 'Added, but not saved yet. Open today’s journal to see why.';

/** Shows a shared or typed note for confirmation, and adds it to today's journal. */
export const CaptureScreen = observer(function CaptureScreen({navigation}) {
  const {capture, clock, notices} = useApp();
  const graph = useGraph();
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const [error, setError] = useState(null);
  const [isAdded, setIsAdded] = useState(false);
  const isFinished = isAdded && !capture.hasText;
  const discardDialog = useDiscardConfirmation(capture.hasText, {
    title: 'Discard this note?',
    message: 'It has not been added to your journal.',
    onDiscard: capture.discard,
  });

  // Leaving in an effect lets the discard confirmation switch off first.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  async function addNote() {
    setError(null);
    try {
      const result = await capture.addToJournal();
      if (result) {
        notices.show({message: result.isSaved ? ADDED_MESSAGE : UNSAVED_MESSAGE});
        setIsAdded(true);
      }
    } catch (fileError) {
      setError(`Today’s journal could not be opened. ${describeFileError(fileError)}`);
    }
  }

  useHeaderRight(
    <HeaderTextButton
      label="Add"
      isDisabled={!capture.hasText || capture.isAdding}
      onPress={addNote}
    />,
  );

  return (
    <ScrollScreen contentStyle={styles.content}>
      <View style={styles.destination}>
        <Icon name="journals" color="accentText" />
        <View style={styles.destinationText}>
          <Text variant="listTitle">Today’s journal</Text>
          <Text variant="metadata" color="secondaryText">
            {formatJournalTitle(clock.today, graph.config)} · {graph.name}
          </Text>
        </View>
      </View>
      {error !== null && (
        <Text variant="metadata" color="danger" role="alert">
          {error}
        </Text>
      )}
      <TextInput
        aria-label="Note"
        autoFocus
        multiline
        scrollEnabled={false}
        readOnly={capture.isAdding}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholder="Write a note"
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        value={capture.text}
        onChangeText={capture.setText}
        style={styles.input}
      />
      {discardDialog}
    </ScrollScreen>
  );
});

const useStyles = createThemedStyles(colors => ({
  content: {gap: 16},
  destination: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  destinationText: {flex: 1},
  input: {...TYPOGRAPHY.body, flexGrow: 1, padding: 0, color: colors.text, verticalAlign: 'top'},
}));
