import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import union from 'lodash/union';
import xor from 'lodash/xor';
import {MARKERS, PRIORITIES, TASK_STATES} from '../../../format/markers';
import {Button} from '../../common/button';
import {Chip} from '../../common/chip';

const COMMON_CHOICES = {task: TASK_STATES, priority: PRIORITIES};

/** Selects one or more task markers or priorities. */
export function ChoiceEditor({field, initialValues, onSubmit}) {
  const [values, setValues] = useState(initialValues);
  const [showsAllMarkers, setShowsAllMarkers] = useState(false);
  const choices = union(COMMON_CHOICES[field], initialValues, showsAllMarkers ? MARKERS : []);
  return (
    <>
      <View style={styles.choices}>
        {choices.map(choice => (
          <Chip
            key={choice}
            label={choice}
            isSelected={values.includes(choice)}
            onPress={() => setValues(xor(values, [choice]))}
          />
        ))}
        {field === 'task' && !showsAllMarkers && (
          <Chip
            label="More…"
            accessibilityLabel="More states"
            onPress={() => setShowsAllMarkers(true)}
          />
        )}
      </View>
      <Button label="Done" isDisabled={values.length === 0} onPress={() => onSubmit(values)} />
    </>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: 12, paddingBottom: 8},
});
