import {useEffect} from 'react';
import {Image, View} from 'react-native';
import {useImageResolution} from 'react-native-zoom-toolkit';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS} from '../../theme/tokens';
import {useGraph} from '../app_context';
import {Touchable} from '../common/touchable';
import {MediaCard} from './media_card';

const DEFAULT_HEIGHT = 180;
const MAX_HEIGHT = 480;

/**
 * Returns `{width, aspectRatio}` for the link's size suffix and the image's own `naturalRatio`,
 * which is undefined until it is read. Without a suffix the height is constant, so the list does not
 * move when the image loads, unless the row is too narrow for that height.
 */
function getFrameSize({width, height}, naturalRatio = 1) {
  const aspectRatio = width && height ? width / height : naturalRatio;
  const requestedWidth = width || (height || DEFAULT_HEIGHT) * aspectRatio;
  return {width: Math.min(requestedWidth, MAX_HEIGHT * aspectRatio), aspectRatio};
}

/** Two views, because Yoga derives a height from `aspectRatio` before it applies `maxWidth`. */
function ImageFrame({size: {width, aspectRatio}, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, {width}]}>
      <View style={[styles.content, {aspectRatio}]}>{children}</View>
    </View>
  );
}

/** Reserves the frame while the file is looked up. */
export function InlineImagePlaceholder({width, height}) {
  return <ImageFrame size={getFrameSize({width, height})} />;
}

/** An image inside a block. `width` and `height` are the link's size suffix, or null. */
export function InlineImage({uri, label, width, height, onPress}) {
  const styles = useStyles();
  const {assets} = useGraph();
  const {resolution, error} = useImageResolution({uri});
  const naturalRatio = resolution?.height
    ? resolution.width / resolution.height
    : assets.aspectRatioByUri.get(uri);

  useEffect(() => {
    assets.setAspectRatio(uri, naturalRatio);
  }, [assets, uri, naturalRatio]);

  if (error) {
    return <MediaCard icon="missingFile" title={label} detail="This image could not be shown" />;
  }
  return (
    <ImageFrame size={getFrameSize({width, height}, naturalRatio)}>
      <Touchable aria-label={`${label}, image`} onPress={onPress} style={styles.fill}>
        <Image source={{uri}} resizeMode="contain" resizeMethod="resize" style={styles.fill} />
      </Touchable>
    </ImageFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    maxWidth: '100%',
    marginVertical: 2,
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  content: {width: '100%'},
  fill: {position: 'absolute', inset: 0},
}));
