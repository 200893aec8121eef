import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useApp} from '../app_context';
import {Button} from '../common/button';
import {SectionLabel} from '../common/section_label';
import {SegmentedControl} from '../common/segmented_control';
import {TextField} from '../common/text_field';
import {FORMAT_OPTIONS} from './format_options';

/** Creates a graph from a name and a format, and opens it. */
export function NewGraphForm({autoFocus = false}) {
  const app = useApp();
  const [name, setName] = useState('');
  const [format, setFormat] = useState('markdown');
  const [error, setError] = useState(null);
  const [isCreating, setIsCreating] = useState(false);

  const changeName = text => {
    setName(text);
    setError(null);
  };

  const createGraph = async () => {
    const graphName = name.trim();
    setIsCreating(true);
    const creationError = await app.graphs.createGraph(graphName, format);
    if (creationError) {
      setError(creationError);
      setIsCreating(false);
    } else {
      await app.openGraph(graphName);
    }
  };

  return (
    <View>
      <TextField
        label="Name"
        placeholder="Notes"
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="done"
        value={name}
        error={error}
        onChangeText={changeName}
        onSubmitEditing={createGraph}
      />
      <SectionLabel title="Format" />
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      <Button label="Create" isBusy={isCreating} onPress={createGraph} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {marginTop: 24},
});
