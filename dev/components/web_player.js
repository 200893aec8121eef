import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';

/** Stands in for the web view. The sandbox allows no pop-up and no navigation of the preview. */
export function WebPlayer({uri, style, onLoad, onError}) {
  const [isReachable, setIsReachable] = useState(false);
  const reportError = useEffectEvent(() => onError?.());

  // A frame reports `load` even for the browser's error page, so a request checks the URL first.
  useEffect(() => {
    fetch(uri, {method: 'HEAD', mode: 'no-cors'}).then(() => setIsReachable(true), reportError);
  }, [uri]);

  return (
    <View style={style}>
      {isReachable && (
        <iframe
          className="media"
          title="Video player"
          src={uri}
          allow="autoplay; encrypted-media; fullscreen"
          sandbox="allow-scripts allow-same-origin"
          onLoad={() => onLoad?.()}
        />
      )}
    </View>
  );
}
