import {View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {useGraph} from '../app_context';
import {StatusBanner} from '../documents/status_banner';
import {useGraphSwitcher} from './use_graph_switcher';

/** Says that the open graph’s directory is gone. Null while it exists. */
export const MissingGraphBanner = observer(function MissingGraphBanner() {
  const graph = useGraph();
  const showGraphSwitcher = useGraphSwitcher();
  if (!graph.isMissing) {
    return null;
  }
  return (
    <View style={CONTENT_COLUMN}>
      <StatusBanner
        isError
        icon="graph"
        title="This graph’s folder is gone"
        message={`“${graph.name}” was moved or deleted outside the app. Unsaved text is kept until it is back.`}
        actions={[
          {label: 'Rescan', onPress: () => graph.rescan()},
          {label: 'Switch graph', onPress: showGraphSwitcher},
        ]}
      />
    </View>
  );
});
