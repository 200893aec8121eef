import {useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import clamp from 'lodash/clamp';
import {createThemedStyles} from '../../theme/theme';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {useServices} from '../app_context';
import {Icon} from '../common/icon';
import {IconButton} from '../common/icon_button';
import {Text} from '../common/text';
import {SeekBar, SKIP_SECONDS} from './seek_bar';

/** Has its own controls, because the system's fade out and leave a black video frame. */
export function AudioPlayer({uri, label, onLoad, onError}) {
  const {Video} = useServices().components;
  const styles = useStyles();
  const playerRef = useRef(null);
  const [isPaused, setIsPaused] = useState(false);
  const [time, setTime] = useState(0);
  const [duration, setDuration] = useState(0);

  function seekTo(requestedTime) {
    const targetTime = clamp(requestedTime, 0, duration);
    playerRef.current.seek(targetTime);
    setTime(targetTime);
  }

  function handleLoad(loadedDuration) {
    // A recording without a length in its header reports a negative or infinite one.
    setDuration(Number.isFinite(loadedDuration) ? Math.max(0, loadedDuration) : 0);
    onLoad();
  }

  function handleEnd() {
    setIsPaused(true);
    seekTo(0);
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.artwork}>
        <Icon name="audio" size={56} color="accentText" />
      </View>
      <Text variant="listTitle" numberOfLines={2} style={styles.title}>
        {label}
      </Text>
      <SeekBar time={time} duration={duration} onSeek={seekTo} />
      <View style={styles.buttons}>
        <IconButton
          icon="skipBack"
          label={`Back ${SKIP_SECONDS} seconds`}
          size={28}
          onPress={() => seekTo(time - SKIP_SECONDS)}
        />
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Play' : 'Pause'}
          size={28}
          color="onAccent"
          onPress={() => setIsPaused(!isPaused)}
          style={styles.playButton}
        />
        <IconButton
          icon="skipForward"
          label={`Forward ${SKIP_SECONDS} seconds`}
          size={28}
          onPress={() => seekTo(time + SKIP_SECONDS)}
        />
      </View>
      <Video
        ref={playerRef}
        uri={uri}
        hasControls={false}
        isPaused={isPaused}
        style={styles.player}
        onLoad={handleLoad}
        onProgress={setTime}
        onEnd={handleEnd}
        onError={onError}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 32,
  },
  artwork: {
    width: 148,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.accentTint,
  },
  title: {textAlign: 'center'},
  buttons: {flexDirection: 'row', alignItems: 'center', gap: 32},
  playButton: {width: 68, height: 68, borderRadius: 34, backgroundColor: colors.accent},
  player: {position: 'absolute', width: 0, height: 0, overflow: 'hidden'},
}));
