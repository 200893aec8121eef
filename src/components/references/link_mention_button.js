import {getBlockLabel} from '../../format/markup/summary';
import {useApp, useGraph} from '../app_context';
import {TextAction} from '../common/text_action';

/** Turns the mention of one of `titles` in `block` into a reference, and offers Undo. */
export function LinkMentionButton({block, titles}) {
  const {references} = useGraph();
  const {notices} = useApp();

  async function linkMention() {
    const result = await references.linkMention(block, titles);
    notices.show(
      result
        ? {message: `Linked in “${block.pageTitle}”`, actionLabel: 'Undo', onAction: result.undo}
        : {message: 'That block has changed, so it was not linked'},
    );
  }

  return (
    <TextAction
      label="Link"
      accessibilityLabel={`Link: ${getBlockLabel(block, 60)}`}
      onPress={linkMention}
    />
  );
}
