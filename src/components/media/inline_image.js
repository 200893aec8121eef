import {Image, View} from 'react-native';
import {useImageResolution} from 'react-native-zoom-toolkit';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS} from '../../theme/tokens';
import {Touchable} from '../common/touchable';
import {MediaCard} from './media_card';

const DEFAULT_HEIGHT = 180;
const MAX_HEIGHT = 480;

/**
 * The frame's height never depends on the decoded image, so the list does not move when it loads:
 * it comes from the link's size suffix, or is constant while the width follows the aspect ratio.
 */
function getFrameStyle({width, height}, resolution) {
  if (width && height) {
    return {width, aspectRatio: width / height};
  }
  const aspectRatio = resolution ? resolution.width / resolution.height : 1;
  const frameHeight = Math.min(height || DEFAULT_HEIGHT, MAX_HEIGHT);
  return {width: width || frameHeight * aspectRatio, height: frameHeight};
}

/** Reserves the frame while the file is looked up. */
export function InlineImagePlaceholder({width, height}) {
  const styles = useStyles();
  return <View style={[styles.frame, getFrameStyle({width, height}, null)]} />;
}

/** An image inside a block. `width` and `height` are the link's size suffix, or null. */
export function InlineImage({uri, label, width, height, onPress}) {
  const styles = useStyles();
  const {resolution, error} = useImageResolution({uri});
  if (error) {
    return <MediaCard icon="missingFile" title={label} detail="This image could not be shown" />;
  }
  return (
    <Touchable
      aria-label={`${label}, image`}
      onPress={onPress}
      style={[styles.frame, getFrameStyle({width, height}, resolution)]}>
      <Image source={{uri}} resizeMode="contain" resizeMethod="resize" style={styles.image} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    maxWidth: '100%',
    maxHeight: MAX_HEIGHT,
    marginVertical: 2,
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  image: {width: '100%', height: '100%'},
}));
