import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {getBlockFields} from '../../format/block_fields';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {useGraph} from '../app_context';
import {Touchable} from '../common/touchable';
import {BlockSummary} from '../content/block_summary';
import {FirstLine} from '../content/first_line';
import {TaskCheckbox} from '../tasks/task_checkbox';

const INDENT_WIDTH = 24;
const MAX_INDENT_LEVEL = 2;
export const RESULT_PADDING = 10;

/**
 * A block among query results: its checkbox, then its text followed by `renderDetails(fields)`.
 * Without `onOpen(block)` it takes no taps.
 */
export const ResultBlock = observer(function ResultBlock({item, level, onOpen, renderDetails}) {
  const {tasks} = useGraph();
  const block = tasks.getCurrentBlock(item);
  const fields = getBlockFields(block);
  const content = (
    <>
      <BlockSummary block={block} numberOfLines={3} />
      {renderDetails?.(fields)}
    </>
  );
  return (
    <View style={[styles.row, {paddingLeft: Math.min(level, MAX_INDENT_LEVEL) * INDENT_WIDTH}]}>
      {Boolean(fields.taskState) && (
        <View style={styles.checkbox}>
          <FirstLine>
            <TaskCheckbox
              taskState={fields.taskState}
              onPress={onOpen && (() => tasks.cycleTask(item))}
            />
          </FirstLine>
        </View>
      )}
      {onOpen ? (
        <Touchable role="link" onPress={() => onOpen(block)} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
  checkbox: {paddingVertical: RESULT_PADDING},
  body: {flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: RESULT_PADDING},
});
