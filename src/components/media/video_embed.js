import {useCallback, useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {parseVideoMacro} from '../../format/video_links';
import {createThemedStyles, useTheme} from '../../theme/theme';
import {CARD_RADIUS} from '../../theme/tokens';
import {useApp, useServices} from '../app_context';
import {Icon} from '../common/icon';
import {Text} from '../common/text';
import {Touchable} from '../common/touchable';
import {LinkCard} from './link_card';
import {MediaCard} from './media_card';

const OFFLINE_MESSAGE = 'Available when online';

/** Mounts the web view only after a tap, so that showing a page makes no request. */
function EmbeddedPlayer({video}) {
  const {WebPlayer} = useServices().components;
  const {colors} = useTheme();
  const styles = useStyles();
  const [state, setState] = useState('idle');
  const loadPlayer = () => setState('loading');

  // A covered screen stays mounted, and its player would keep playing with no visible control.
  useFocusEffect(useCallback(() => () => setState('idle'), []));

  if (state === 'failed') {
    return (
      <MediaCard
        icon="offline"
        title={video.pageUrl}
        detail={OFFLINE_MESSAGE}
        onPress={loadPlayer}
      />
    );
  }
  if (state === 'idle') {
    return (
      <Touchable
        aria-label={`Play ${video.providerName} video`}
        onPress={loadPlayer}
        style={styles.frame}>
        <View style={styles.playButton}>
          <Icon name="play" size={22} color="onAccent" />
        </View>
        <Text variant="control">Play on {video.providerName}</Text>
        <Text variant="metadata" color="secondaryText" numberOfLines={1} style={styles.url}>
          {video.pageUrl}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.frame}>
      <WebPlayer
        uri={video.playerUrl}
        style={styles.player}
        onLoad={() =>
          setState(previousState => (previousState === 'loading' ? 'playing' : previousState))
        }
        onError={() => setState('failed')}
      />
      {state === 'loading' && <ActivityIndicator aria-label="Loading" color={colors.accent} />}
    </View>
  );
}

/** A `video`, `youtube` or `vimeo` macro. Other hosts are shown as links. */
export const VideoEmbed = observer(function VideoEmbed({macroName, argument}) {
  const {isConnected} = useApp();
  const video = parseVideoMacro(macroName, argument);
  if (!video) {
    return <LinkCard icon="video" url={argument.trim()} detail="Video link" />;
  }
  if (!isConnected) {
    return <MediaCard icon="offline" title={video.pageUrl} detail={OFFLINE_MESSAGE} />;
  }
  return <EmbeddedPlayer key={video.playerUrl} video={video} />;
});

const useStyles = createThemedStyles(colors => ({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 2,
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  playButton: {
    width: 52,
    height: 52,
    marginBottom: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 26,
    backgroundColor: colors.accent,
  },
  url: {paddingHorizontal: 12},
  player: {position: 'absolute', width: '100%', height: '100%'},
}));
