import {observer} from 'mobx-react-lite';
import {useApp} from '../app_context';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {Icon} from '../common/icon';
import {GraphAvatar} from './graph_avatar';

/** Lists the graphs on the device and marks the open one. */
export const GraphList = observer(function GraphList({onSelect}) {
  const {graphs, graph} = useApp();
  return (
    <CellGroup>
      {graphs.names.map(name => (
        <Cell
          key={name}
          leading={<GraphAvatar name={name} />}
          title={name}
          trailing={name === graph?.name && <Icon name="check" size={20} color="accentText" />}
          hasChevron={!graph}
          aria-selected={name === graph?.name}
          onPress={() => onSelect(name)}
        />
      ))}
    </CellGroup>
  );
});
