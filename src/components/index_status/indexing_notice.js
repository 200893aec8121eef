import {View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS} from '../../theme/tokens';
import {useGraph} from '../app_context';
import {Button} from '../common/button';
import {ProgressRow} from '../common/progress_row';
import {Text} from '../common/text';

/** Says that results are incomplete while the graph is indexed or after that failed; else null. */
export const IndexingNotice = observer(function IndexingNotice({
  label = 'Indexing. Results are incomplete.',
  style,
}) {
  const styles = useStyles();
  const {index} = useGraph();
  if (index.isComplete) {
    return null;
  }
  if (index.error) {
    return (
      <View role="alert" style={[styles.card, styles.errorCard, style]}>
        <Text variant="metadata" color="danger" style={styles.errorText}>
          Indexing stopped, so results are incomplete. Check that the device has free space.
        </Text>
        <Button variant="text" label="Retry" onPress={() => index.synchronize()} />
      </View>
    );
  }
  return (
    <View style={[styles.card, style]}>
      {index.progress ? (
        <ProgressRow label={label} progress={index.progress} />
      ) : (
        <Text variant="metadata" color="secondaryText">
          {label}
        </Text>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {marginTop: 12, padding: 12, borderRadius: CARD_RADIUS, backgroundColor: colors.card},
  errorCard: {flexDirection: 'row', alignItems: 'center', backgroundColor: colors.dangerTint},
  errorText: {flex: 1},
}));
