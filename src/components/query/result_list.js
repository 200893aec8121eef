import {View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {nestResults} from '../../query/nest_results';
import {createThemedStyles} from '../../theme/theme';
import {useApp} from '../app_context';
import {TaskDetails} from '../tasks/task_details';
import {listDateLabels} from '../tasks/timestamp_labels';
import {ResultBlock} from './result_block';

/** Block results as rows. A result nested under another does not repeat their page. */
export const ResultList = observer(function ResultList({items, targets}) {
  const styles = useStyles();
  const {today} = useApp().clock;
  return (
    <View role="list">
      {nestResults(items).map(({item, level}, index) => (
        <View
          key={`${item.position}:${item.path}`}
          role="listitem"
          style={index > 0 && level === 0 && styles.separatedRow}>
          <ResultBlock
            item={item}
            level={level}
            onOpen={targets.openBlock}
            renderDetails={fields => (
              <TaskDetails
                dateLabels={listDateLabels(fields, {today})}
                pageTitle={level === 0 ? item.pageTitle : null}
              />
            )}
          />
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  separatedRow: {borderTopWidth: 1, borderTopColor: colors.border},
}));
