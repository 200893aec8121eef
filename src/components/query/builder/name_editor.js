import {useState} from 'react';
import {findValueError, stripReferenceSyntax} from '../../../query/clause_values';
import {useGraph} from '../../app_context';
import {Button} from '../../common/button';
import {TextField} from '../../common/text_field';
import {useIndexQuery} from '../../hooks/use_index_query';
import {SuggestionChips} from './suggestion_chips';

const INPUT_LABELS = {tag: 'Tag name', page: 'Page name', text: 'Text to find'};

function PageSuggestions({field, text, onSelect}) {
  const {index, queries} = useGraph();
  const loadTitles = async () =>
    field === 'tag' && text === ''
      ? queries.listMostReferencedTitles()
      : (await index.suggestPages(text)).map(page => page.title);
  const {data} = useIndexQuery(loadTitles, [field, text]);
  return <SuggestionChips field={field} suggestions={data} onSelect={onSelect} />;
}

/** Edits the one value of a tag, page or text clause. */
export function NameEditor({field, initialValues, onSubmit}) {
  const [text, setText] = useState(initialValues[0] ?? '');
  const [error, setError] = useState(null);
  const value = field === 'text' ? text : stripReferenceSyntax(text);

  function submitValue() {
    const valueError = findValueError(field, value);
    setError(valueError);
    if (!valueError) {
      onSubmit([value]);
    }
  }

  return (
    <>
      <TextField
        label={INPUT_LABELS[field]}
        value={text}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={newText => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitValue}
      />
      {field !== 'text' && (
        <PageSuggestions field={field} text={value} onSelect={title => onSubmit([title])} />
      )}
      <Button label="Done" onPress={submitValue} />
    </>
  );
}
