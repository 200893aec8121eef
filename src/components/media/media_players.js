import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS, CONTENT_COLUMN, MARGIN} from '../../theme/tokens';
import {useServices} from '../app_context';
import {Icon} from '../common/icon';
import {Text} from '../common/text';

const LETTERBOX_COLOR = '#000000';

export function VideoPlayer({uri, onLoad, onError}) {
  const {Video} = useServices().components;
  const styles = useStyles();
  return <Video uri={uri} style={styles.video} onLoad={onLoad} onError={onError} />;
}

export function AudioPlayer({uri, label, onLoad, onError}) {
  const {Video} = useServices().components;
  const styles = useStyles();
  return (
    <View style={styles.audio}>
      <View style={styles.artwork}>
        <Icon name="audio" size={56} color="accentText" />
      </View>
      <Text variant="listTitle" numberOfLines={2}>
        {label}
      </Text>
      <Video uri={uri} style={styles.audioControls} onLoad={onLoad} onError={onError} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  video: {flex: 1, backgroundColor: LETTERBOX_COLOR},
  audio: {
    ...CONTENT_COLUMN,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: MARGIN,
  },
  artwork: {
    width: 148,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.accentTint,
  },
  // The system players lay their controls over this area and hide them in a lower one.
  audioControls: {
    width: '100%',
    height: 180,
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
    backgroundColor: LETTERBOX_COLOR,
  },
}));
