import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {TYPOGRAPHY} from '../../theme/tokens';

/** Centres `children` on the first line of the text beside it, at any text size. */
export function FirstLine({lineHeight = TYPOGRAPHY.body.lineHeight, children}) {
  const {fontScale} = useWindowDimensions();
  return <View style={[styles.line, {height: lineHeight * fontScale}]}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
