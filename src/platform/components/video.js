import {useMemo} from 'react';
import NativeVideo from 'react-native-video';

export function Video({uri, style, onLoad, onError}) {
  const source = useMemo(() => ({uri}), [uri]);
  return (
    <NativeVideo
      source={source}
      style={style}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={() => onLoad?.()}
      onError={() => onError?.()}
    />
  );
}
