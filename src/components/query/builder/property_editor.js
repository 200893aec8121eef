import {useState} from 'react';
import {isValidPropertyKey, normalizePropertyKey} from '../../../format/properties';
import {findValueError, stripReferenceSyntax} from '../../../query/clause_values';
import {useGraph} from '../../app_context';
import {Button} from '../../common/button';
import {TextField} from '../../common/text_field';
import {useIndexQuery} from '../../hooks/use_index_query';
import {SuggestionChips} from './suggestion_chips';

const INPUT_PROPS = {autoCapitalize: 'none', autoCorrect: false};

function findErrors(key, value) {
  return {
    key: isValidPropertyKey(key) ? findValueError('property', key) : 'Enter a one-word name.',
    value: value === '' ? null : findValueError('property', value),
  };
}

/** Edits the key and the optional value of a property clause. */
export function PropertyEditor({initialValues, onSubmit}) {
  const {index} = useGraph();
  const [keyText, setKeyText] = useState(initialValues[0] ?? '');
  const [valueText, setValueText] = useState(initialValues[1] ?? '');
  const [activeInput, setActiveInput] = useState(initialValues.length === 0 ? 'key' : 'value');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const key = normalizePropertyKey(keyText.trim());
  const value = stripReferenceSyntax(valueText);
  const errors = findErrors(key, value);
  const {data: suggestions} = useIndexQuery(
    async () =>
      activeInput === 'key'
        ? index.suggestPropertyKeys(key)
        : (await index.suggestPropertyValues(key, value)).map(stripReferenceSyntax),
    [activeInput, key, value],
  );

  function selectSuggestion(suggestion) {
    (activeInput === 'key' ? setKeyText : setValueText)(suggestion);
    setActiveInput('value');
  }

  function submitProperty() {
    setHasSubmitted(true);
    if (!errors.key && !errors.value) {
      onSubmit(value === '' ? [key] : [key, value]);
    }
  }

  const suggestionChips = (
    <SuggestionChips field="property" suggestions={suggestions} onSelect={selectSuggestion} />
  );

  return (
    <>
      <TextField
        {...INPUT_PROPS}
        label="Property name"
        value={keyText}
        error={hasSubmitted ? errors.key : null}
        onChangeText={text => {
          setKeyText(text);
          setActiveInput('key');
        }}
        onFocus={() => setActiveInput('key')}
      />
      {activeInput === 'key' && suggestionChips}
      <TextField
        {...INPUT_PROPS}
        label="Value"
        placeholder="Any value"
        value={valueText}
        error={hasSubmitted ? errors.value : null}
        returnKeyType="done"
        onChangeText={setValueText}
        onFocus={() => setActiveInput('value')}
        onSubmitEditing={submitProperty}
      />
      {activeInput === 'value' && suggestionChips}
      <Button label="Done" onPress={submitProperty} />
    </>
  );
}
