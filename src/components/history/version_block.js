import {View} from 'react-native';
import {getEditableText} from '../../format/block_edits';
import {createThemedStyles} from '../../theme/theme';
import {MARGIN} from '../../theme/tokens';
import {Bullet} from '../blocks/bullet';
import {Text} from '../common/text';
import {FirstLine} from '../content/first_line';

const INDENT_WIDTH = 22;
const MAX_INDENT_LEVEL = 6;
const MAX_TEXT_LENGTH = 20000;

/** A block of a stored version as selectable text, tinted when the page no longer has it. */
export function VersionBlock({block, isChanged}) {
  const styles = useStyles();
  const marginLeft = Math.min(block.depth, MAX_INDENT_LEVEL) * INDENT_WIDTH;
  return (
    <View style={[styles.row, isChanged && styles.changed]}>
      <View style={[styles.bullet, {marginLeft}]}>
        <FirstLine>{!block.isPreamble && <Bullet />}</FirstLine>
      </View>
      <Text selectable style={styles.text}>
        {getEditableText(block).slice(0, MAX_TEXT_LENGTH)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {minHeight: 36, flexDirection: 'row', gap: 6, paddingVertical: 6, paddingHorizontal: MARGIN},
  changed: {backgroundColor: colors.accentTint},
  bullet: {width: 16},
  text: {flex: 1},
}));
