import {useContext} from 'react';
import {Pressable, ScrollView, StyleSheet} from 'react-native';
import {ContentContext} from './content_context';

/**
 * Scrolls wide content sideways. The inner Pressable takes the touch and forwards a tap to the
 * row, because iOS does not scroll a ScrollView while one of its ancestors is the responder.
 */
export function HorizontalScroller({children}) {
  const {onPress} = useContext(ContentContext);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}>
      <Pressable accessible={false} onPress={onPress} style={styles.content}>
        {children}
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
