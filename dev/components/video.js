import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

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
  const elementRef = useRef(null);
  useImperativeHandle(ref, () => ({seek: time => (elementRef.current.currentTime = time)}), []);

  useEffect(() => {
    if (isPaused) {
      elementRef.current.pause();
    } else {
      // A file that cannot be played also fires the error event.
      elementRef.current.play().catch(() => {});
    }
  }, [isPaused]);

  return (
    <View style={style}>
      <video
        ref={elementRef}
        className="media"
        src={uri}
        controls={hasControls}
        playsInline
        onLoadedMetadata={({target}) => onLoad?.(target.duration)}
        onTimeUpdate={({target}) => onProgress?.(target.currentTime)}
        onEnded={() => onEnd?.()}
        onError={() => onError?.()}
      />
    </View>
  );
}
