import {View} from 'react-native';
import {printQueryMacro} from '../../../query/print_query';
import {createThemedStyles} from '../../../theme/theme';
import {CARD_RADIUS, TYPOGRAPHY} from '../../../theme/tokens';
import {SectionLabel} from '../../common/section_label';
import {Text} from '../../common/text';
import {TextAction} from '../../common/text_action';
import {TextField} from '../../common/text_field';

/** The generated text of a query that is edited as clauses. */
export function GeneratedText({text, onEditAsText}) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.header}>
        <SectionLabel title="Query text" style={styles.label} />
        <TextAction label="Edit as text" onPress={onEditAsText} />
      </View>
      <View style={styles.card}>
        <Text variant="code" color={text === '' ? 'secondaryText' : 'text'} selectable>
          {printQueryMacro(text === '' ? '…' : text)}
        </Text>
      </View>
    </>
  );
}

/** The input of text mode. `onShowClauses` is null when clauses cannot express the text. */
export function QueryTextEditor({text, error, onChangeText, onShowClauses}) {
  const styles = useStyles();
  return (
    <View style={styles.editor}>
      <TextField
        label="Query text"
        value={text}
        error={error}
        hint={
          onShowClauses
            ? null
            : 'This query is more than a list of conditions, so it is edited as text.'
        }
        placeholder="(and (task TODO) #work)"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        contentStyle={styles.input}
        onChangeText={onChangeText}
      />
      {onShowClauses && <TextAction label="Edit as conditions" onPress={onShowClauses} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 16,
    paddingBottom: 2,
  },
  label: {flexGrow: 1, paddingTop: 5, paddingBottom: 5},
  card: {padding: 12, borderRadius: CARD_RADIUS, backgroundColor: colors.card},
  editor: {gap: 4},
  input: {...TYPOGRAPHY.code, minHeight: 112, paddingTop: 12, paddingBottom: 12},
}));
