import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {formatJournalFileName} from '../../format/journal_dates';
import {formatCount} from '../../utils/format_count';
import {useApp, useGraph} from '../app_context';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {MenuAnchor} from '../common/menu_anchor';
import {Text} from '../common/text';
import {FORMAT_OPTIONS} from '../graphs/format_options';
import {GraphAvatar} from '../graphs/graph_avatar';
import {useGraphSwitcher} from '../graphs/use_graph_switcher';
import {useConfigUpdate} from './use_config_update';

/** The current graph and the settings that are stored in its config.edn. */
export const GraphSettings = observer(function GraphSettings() {
  const {clock, notices} = useApp();
  const {name, config, index} = useGraph();
  const navigation = useNavigation();
  const showGraphSwitcher = useGraphSwitcher();
  const updateConfig = useConfigUpdate();
  const formatLabel = FORMAT_OPTIONS.find(({value}) => value === config.preferredFormat).label;

  const formatActions = FORMAT_OPTIONS.map(({label}) => ({
    title: label,
    isChecked: label === formatLabel,
    onSelect: async () => {
      const message = await updateConfig('preferred-format', label);
      if (message) {
        notices.show({message});
      }
    },
  }));

  return (
    <CellGroup>
      <Cell
        leading={<GraphAvatar name={name} />}
        title={name}
        subtitle={`${formatCount(index.pageCount, 'page')} · ${formatCount(index.blockCount, 'block')}`}
        trailing={
          <Text variant="control" color="accentText" maxFontSizeMultiplier={1.3}>
            Switch graph
          </Text>
        }
        onPress={showGraphSwitcher}
      />
      <MenuAnchor label={`Format of new files: ${formatLabel}`} actions={formatActions}>
        <Cell icon="fileFormat" title="Format of new files" value={formatLabel} hasChevron />
      </MenuAnchor>
      <Cell
        icon="schedule"
        title="Journal file name"
        value={formatJournalFileName(clock.today, config.journalFileNameFormat)}
        hasChevron
        onPress={() => navigation.navigate('JournalFileName')}
      />
    </CellGroup>
  );
});
