import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {ResumableZoom} from 'react-native-zoom-toolkit';

const MAX_SCALE = 8;

/** An image that fills its parent, with pinch and double-tap zoom. */
export function ZoomableImage({uri, label, onLoad, onError}) {
  const [size, setSize] = useState(null);
  return (
    <View style={styles.container} onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      {size && (
        <ResumableZoom maxScale={MAX_SCALE}>
          <Image
            accessible
            aria-label={label}
            source={{uri}}
            resizeMode="contain"
            onLoad={onLoad}
            onError={onError}
            style={{width: size.width, height: size.height}}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
});
