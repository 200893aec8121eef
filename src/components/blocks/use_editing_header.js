import {observer} from 'mobx-react-lite';
import {useGraph} from '../app_context';
import {IconButton} from '../common/icon_button';
import {HeaderTextButton} from '../header/header_text_button';
import {useHeaderRight} from '../hooks/use_header_right';

const EditingHeaderButtons = observer(function EditingHeaderButtons({renderIdleButtons}) {
  const {editor, documents} = useGraph();
  if (editor.mode === null) {
    return renderIdleButtons();
  }
  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        isDisabled={!documents.canUndo}
        onPress={() => editor.undo()}
      />
      <HeaderTextButton label="Done" onPress={() => editor.stopEditing()} />
    </>
  );
});

/** Shows Undo and Done at the header's right while editing, and `renderIdleButtons()` otherwise. */
export function useEditingHeader(renderIdleButtons) {
  useHeaderRight(<EditingHeaderButtons renderIdleButtons={renderIdleButtons} />);
}
