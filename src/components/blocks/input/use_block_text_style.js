import {getBlockFields} from '../../../format/block_fields';
import {getBlockTextStyle} from '../../content/block_text_style';

/** Returns the font of `block`, which is the same whether it is displayed or edited. */
export function useBlockTextStyle(block) {
  return getBlockTextStyle(getBlockFields(block).headingLevel);
}
