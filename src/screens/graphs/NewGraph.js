import {ScrollScreen} from '../../components/common/scroll_screen';
import {NewGraphForm} from '../../components/graphs/new_graph_form';

export function NewGraphScreen() {
  return (
    <ScrollScreen>
      <NewGraphForm autoFocus />
    </ScrollScreen>
  );
}
