import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import union from 'lodash/union';
import xor from 'lodash/xor';
import {MARKERS, PRIORITIES, TASK_STATES} from '../../../format/markers';
import {Button} from '../../common/button';
import {Chip} from '../../common/chip';

const CHOICES_BY_FIELD = {task: union(TASK_STATES, MARKERS), priority: PRIORITIES};

/** Selects one or more task markers or priorities. */
export function ChoiceEditor({field, initialValues, onSubmit}) {
  const [values, setValues] = useState(initialValues);
  return (
    <>
      <View style={styles.choices}>
        {union(CHOICES_BY_FIELD[field], initialValues).map(choice => (
          <Chip
            key={choice}
            label={choice}
            isSelected={values.includes(choice)}
            onPress={() => setValues(xor(values, [choice]))}
          />
        ))}
      </View>
      <Button label="Done" isDisabled={values.length === 0} onPress={() => onSubmit(values)} />
    </>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: 12, paddingBottom: 8},
});
