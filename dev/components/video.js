import {View} from 'react-native';

export function Video({uri, style, onLoad, onError}) {
  return (
    <View style={style}>
      <video
        className="media"
        src={uri}
        autoPlay
        controls
        playsInline
        onLoadedMetadata={() => onLoad?.()}
        onError={() => onError?.()}
      />
    </View>
  );
}
