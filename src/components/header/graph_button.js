import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {useGraph} from '../app_context';
import {Touchable} from '../common/touchable';
import {GraphAvatar} from '../graphs/graph_avatar';
import {useGraphSwitcher} from '../graphs/use_graph_switcher';

/** The avatar at the left of each tab's header; it opens the graph switcher. */
export function GraphButton() {
  const {name} = useGraph();
  const showGraphSwitcher = useGraphSwitcher();
  return (
    <Touchable
      aria-label={`Current graph: ${name}`}
      onPress={showGraphSwitcher}
      style={styles.target}>
      <GraphAvatar name={name} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
