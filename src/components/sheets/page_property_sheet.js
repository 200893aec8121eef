import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {observer} from 'mobx-react-lite';
import {isListProperty, normalizePropertyKey} from '../../format/properties';
import {useGraph} from '../app_context';
import {Button} from '../common/button';
import {Chip} from '../common/chip';
import {TextField} from '../common/text_field';
import {useIndexQuery} from '../hooks/use_index_query';
import {findPropertyKeyError} from '../page/find_property_key_error';
import {getValueCompletion} from '../page/value_completion';
import {Sheet} from './sheet';

const MAX_SUGGESTION_COUNT = 4;

function SuggestedTexts({texts = [], excludedTexts, onSelect}) {
  const shownTexts = texts
    .filter(text => !excludedTexts.includes(text))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View style={styles.suggestions}>
      {shownTexts.map(text => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </View>
  );
}

/**
 * Edits `payload.property`, or adds one when it is null, on a page with `payload.otherKeys`.
 * Resolves with `{key, value}`, where a null `value` removes the property.
 */
export const PagePropertySheet = observer(function PagePropertySheet({
  payload: {property, otherKeys},
}) {
  const sheetRef = useSheetRef();
  const {index, config} = useGraph();
  const [keyText, setKeyText] = useState(property?.key ?? '');
  const [value, setValue] = useState(property?.value ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const key = normalizePropertyKey(keyText.trim());
  const keyError = key === property?.key ? null : findPropertyKeyError(key, otherKeys, config);
  const isUnchanged = keyText === (property?.key ?? '') && value === (property?.value ?? '');
  const {searchText, usedTexts, applySuggestion} = getValueCompletion(key, value, config);
  const keys = useIndexQuery(() => (property ? [] : index.suggestPropertyKeys(key)), [key]);
  const values = useIndexQuery(
    () => index.suggestPropertyValues(key, searchText),
    [key, searchText],
  );

  function saveProperty() {
    setHasSubmitted(true);
    if (!keyError) {
      sheetRef.current.hide({key, value: value.trim()});
    }
  }

  return (
    <Sheet
      title={property ? 'Edit property' : 'Add property'}
      gestureEnabled={false}
      headerAlwaysVisible
      closeOnTouchBackdrop={isUnchanged}
      closeOnPressBack={isUnchanged}>
      <TextField
        label="Name"
        value={keyText}
        onChangeText={setKeyText}
        error={hasSubmitted ? keyError : null}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SuggestedTexts
        texts={keys.data}
        excludedTexts={[key, 'title', ...otherKeys]}
        onSelect={setKeyText}
      />
      <TextField
        label="Value"
        value={value}
        onChangeText={setValue}
        hint={isListProperty(key, config) ? 'Separate pages with commas' : null}
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={saveProperty}
      />
      <SuggestedTexts
        texts={values.data}
        excludedTexts={usedTexts}
        onSelect={text => setValue(applySuggestion(text))}
      />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label="Cancel"
          onPress={() => sheetRef.current.hide(null)}
          style={styles.action}
        />
        <Button label="Save" onPress={saveProperty} style={styles.action} />
      </View>
      {property && (
        <Button
          variant="destructive"
          label="Remove property"
          onPress={() => sheetRef.current.hide({key: property.key, value: null})}
        />
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: 8},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginVertical: 4},
  action: {flexGrow: 1},
});
