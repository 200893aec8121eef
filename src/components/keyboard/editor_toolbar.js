import {View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {createThemedStyles} from '../../theme/theme';
import {CONTENT_COLUMN, MARGIN} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {useGraph} from '../app_context';
import {Text} from '../common/text';
import {ActionBar} from './action_bar';
import {BLOCK_ACTIONS} from './block_actions';
import {BLOCK_MENU_ACTION} from './block_menu_action';
import {SuggestionPanel} from './suggestion_panel';
import {TEXT_ACTIONS} from './text_actions';

const TEXT_MODE_ACTIONS = [
  BLOCK_ACTIONS.outdent,
  BLOCK_ACTIONS.indent,
  TEXT_ACTIONS.task,
  TEXT_ACTIONS.priority,
  TEXT_ACTIONS.schedule,
  TEXT_ACTIONS.deadline,
  TEXT_ACTIONS.media,
  TEXT_ACTIONS.pageLink,
  TEXT_ACTIONS.tag,
  TEXT_ACTIONS.bold,
  TEXT_ACTIONS.italic,
  BLOCK_ACTIONS.moveUp,
  BLOCK_ACTIONS.moveDown,
  TEXT_ACTIONS.lineBreak,
  TEXT_ACTIONS.undo,
  TEXT_ACTIONS.redo,
  BLOCK_MENU_ACTION,
];

const BLOCKS_MODE_ACTIONS = [
  BLOCK_ACTIONS.outdent,
  BLOCK_ACTIONS.indent,
  BLOCK_ACTIONS.moveUp,
  BLOCK_ACTIONS.moveDown,
  BLOCK_ACTIONS.moveToPage,
  BLOCK_ACTIONS.copyText,
  BLOCK_ACTIONS.delete,
];

/** The suggestions and the toolbar while text is edited, or the bar of the selected blocks. */
export const EditorToolbar = observer(function EditorToolbar() {
  const styles = useStyles();
  const {editor} = useGraph();
  if (editor.mode === 'text') {
    return (
      <View style={styles.container}>
        <SuggestionPanel />
        <ActionBar
          label="Editing"
          actions={TEXT_MODE_ACTIONS}
          pinnedAction={TEXT_ACTIONS.dismiss}
        />
      </View>
    );
  }
  if (editor.mode === 'blocks') {
    return (
      <View style={styles.container}>
        <View style={styles.column}>
          <Text
            variant="sectionLabel"
            color="secondaryText"
            aria-live="polite"
            style={styles.count}>
            {formatCount(editor.selectedSubtreeKeys.size || 1, 'block')} selected
          </Text>
          <ActionBar
            label="Selected blocks"
            actions={BLOCKS_MODE_ACTIONS}
            pinnedAction={BLOCK_MENU_ACTION}
          />
        </View>
      </View>
    );
  }
  return null;
});

const useStyles = createThemedStyles(colors => ({
  container: {borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card},
  column: CONTENT_COLUMN,
  count: {paddingTop: 10, paddingHorizontal: MARGIN},
}));
