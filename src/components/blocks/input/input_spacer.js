import {observer} from 'mobx-react-lite';
import {useGraph} from '../../app_context';
import {InvisibleText} from './invisible_text';
import {useBlockTextStyle} from './use_block_text_style';

/** Reserves room in the edited row for the input, which is drawn over it. */
export const InputSpacer = observer(function InputSpacer({block}) {
  const {editor} = useGraph();
  return <InvisibleText text={editor.text} style={useBlockTextStyle(block)} />;
});
