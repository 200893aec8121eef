import {StyleSheet, View} from 'react-native';

/** Lays out the buttons of `headerRight` in a row. */
export function HeaderButtons({children}) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
});
