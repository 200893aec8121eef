import {useMemo} from 'react';
import NativeVideo from 'react-native-video';

/** Plays video or audio. Times are in seconds, and `ref` has `seek(time)`. */
export function Video({
  ref,
  uri,
  style,
  hasControls = true,
  isPaused = false,
  onLoad,
  onProgress,
  onEnd,
  onError,
}) {
  const source = useMemo(() => ({uri}), [uri]);
  return (
    <NativeVideo
      ref={ref}
      source={source}
      style={style}
      controls={hasControls}
      paused={isPaused}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={({duration}) => onLoad?.(duration)}
      onProgress={onProgress && (({currentTime}) => onProgress(currentTime))}
      onEnd={() => onEnd?.()}
      onError={() => onError?.()}
    />
  );
}
