import {useRef} from 'react';
import {useWindowDimensions} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Text} from '../common/text';

// The scroll offset at which the first line of the page's own title has left the screen.
const TITLE_BOTTOM = 46;
// The widest buttons, Undo and Done, reserved on both sides so that the title stays centred.
const BUTTONS_WIDTH = 112;

function HeaderTitle({title}) {
  const maxWidth = useWindowDimensions().width - 2 * BUTTONS_WIDTH;
  return (
    <Text
      variant="listTitle"
      role="heading"
      numberOfLines={1}
      allowFontScaling={false}
      style={{maxWidth}}>
      {title}
    </Text>
  );
}

/** Returns a scroll handler that shows `title` in the header once the list is past its own. */
export function useScrolledTitle(title) {
  const navigation = useNavigation();
  const isShownRef = useRef(false);
  return function handleScrollOffsetChange(offset) {
    const isShown = offset > TITLE_BOTTOM;
    if (isShown !== isShownRef.current) {
      isShownRef.current = isShown;
      navigation.setOptions({headerTitle: isShown ? () => <HeaderTitle title={title} /> : ''});
    }
  };
}
