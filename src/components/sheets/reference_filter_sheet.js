import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {observer} from 'mobx-react-lite';
import {getPageKey} from '../../format/page_identity';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {normalizeSearchText} from '../../utils/search_text';
import {useGraph} from '../app_context';
import {Button} from '../common/button';
import {Chip} from '../common/chip';
import {LoadingState} from '../common/loading_state';
import {SearchField} from '../common/search_field';
import {Text} from '../common/text';
import {useIndexQuery} from '../hooks/use_index_query';
import {Sheet} from './sheet';

// With less width for its title, a row wraps its choices onto a second line.
const MIN_LABEL_WIDTH = 110;
const MAX_ROW_COUNT = 30;
/** With more pages than this, the sheet has a search field. */
const SEARCH_THRESHOLD = 8;

/** `isIncluded` is true, false, or undefined for a page that is not filtered by. */
function FilterRow({option, isIncluded, onChange}) {
  const {fontScale} = useWindowDimensions();
  const renderChoice = (label, value) => (
    <Chip
      label={label}
      accessibilityLabel={`${label} ${option.title}`}
      isSelected={isIncluded === value}
      onPress={() => onChange(isIncluded === value ? undefined : value)}
    />
  );
  return (
    <View style={styles.row}>
      <View style={[styles.labels, {flexBasis: MIN_LABEL_WIDTH * fontScale}]}>
        <Text numberOfLines={2}>{option.title}</Text>
        <Text variant="metadata" color="secondaryText">
          {formatCount(option.count, 'reference')}
        </Text>
      </View>
      <View style={styles.choices}>
        {renderChoice('With', true)}
        {renderChoice('Without', false)}
      </View>
    </View>
  );
}

/** Edits `payload.filters` of the page `payload.pageKey`, calling `payload.onChange` at each tap. */
export const ReferenceFilterSheet = observer(function ReferenceFilterSheet({payload}) {
  const sheetRef = useSheetRef();
  const {references, config} = useGraph();
  const [filters, setFilters] = useState(payload.filters);
  const [searchText, setSearchText] = useState('');
  const {
    data: options = [],
    isLoading,
    error,
  } = useIndexQuery(() => references.listFilterOptions(payload.pageKey), [payload.pageKey]);
  const term = normalizeSearchText(searchText.trim());
  const shownOptions = options
    .filter(option => normalizeSearchText(option.title).includes(term))
    .slice(0, MAX_ROW_COUNT);
  const findFilter = pageKey => filters.find(({title}) => getPageKey(title, config) === pageKey);

  function changeFilter(pageKey, isIncluded) {
    const otherFilters = filters.filter(filter => filter !== findFilter(pageKey));
    const newFilters =
      isIncluded === undefined ? otherFilters : [...otherFilters, {title: pageKey, isIncluded}];
    setFilters(newFilters);
    payload.onChange(newFilters);
  }

  return (
    <Sheet
      title="Filter references"
      message="Show only the references with, or without, these pages.">
      {options.length > SEARCH_THRESHOLD && (
        <SearchField
          label="Find a page"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      {isLoading && <LoadingState />}
      {!isLoading && shownOptions.length === 0 && (
        <Text color="secondaryText">
          {error ? 'The pages could not be loaded.' : 'No page to filter by.'}
        </Text>
      )}
      {shownOptions.map(option => (
        <FilterRow
          key={option.pageKey}
          option={option}
          isIncluded={findFilter(option.pageKey)?.isIncluded}
          onChange={isIncluded => changeFilter(option.pageKey, isIncluded)}
        />
      ))}
      <Button label="Done" onPress={() => sheetRef.current.hide()} style={styles.done} />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  search: {marginBottom: 8},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 5,
  },
  choices: {flexDirection: 'row', gap: 8},
  labels: {flexGrow: 1},
  done: {marginTop: 12},
});
