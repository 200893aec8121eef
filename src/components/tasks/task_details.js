import {StyleSheet, View} from 'react-native';
import {Text} from '../common/text';
import {DateLabel} from './date_label';

/** The line below a listed block: the items of `listDateLabels`, then its page when given. */
export function TaskDetails({dateLabels, pageTitle}) {
  return (
    <View style={styles.row}>
      {dateLabels.map(dateLabel => (
        <DateLabel key={dateLabel.kind} dateLabel={dateLabel} />
      ))}
      {pageTitle !== null && (
        <Text variant="metadata" color="secondaryText" numberOfLines={1} style={styles.page}>
          {dateLabels.length > 0 ? `· ${pageTitle}` : pageTitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 5},
  // A small basis truncates a long title on the line of the dates instead of wrapping it.
  page: {flexGrow: 1, flexBasis: 48},
});
