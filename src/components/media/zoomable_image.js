import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {ResumableZoom} from 'react-native-zoom-toolkit';

const MAX_SCALE = 8;
// A phone decodes a local image at the size of its view, which blurs when zoomed. The view is
// therefore this many times larger than the screen, and is scaled down to fit.
const DECODE_SCALE = 3;

/** An image that fills its parent, with pinch and double-tap zoom. */
export function ZoomableImage({uri, label, onLoad, onError}) {
  const [size, setSize] = useState(null);
  return (
    <View style={styles.container} onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      {size && (
        <ResumableZoom maxScale={MAX_SCALE}>
          <View style={[styles.frame, {width: size.width, height: size.height}]}>
            <Image
              accessible
              aria-label={label}
              source={{uri}}
              resizeMode="contain"
              onLoad={onLoad}
              onError={onError}
              style={[
                styles.image,
                {width: size.width * DECODE_SCALE, height: size.height * DECODE_SCALE},
              ]}
            />
          </View>
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  frame: {alignItems: 'center', justifyContent: 'center'},
  image: {transform: [{scale: 1 / DECODE_SCALE}]},
});
