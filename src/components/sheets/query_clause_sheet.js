import {StyleSheet, View} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {ChoiceEditor} from '../query/builder/choice_editor';
import {DateRangeEditor} from '../query/builder/date_range_editor';
import {NameEditor} from '../query/builder/name_editor';
import {PropertyEditor} from '../query/builder/property_editor';
import {FIELD_LABELS} from '../query/clause_labels';
import {Sheet} from './sheet';

const EDITORS = {
  task: {Editor: ChoiceEditor, message: 'Tasks in any of the states you choose.'},
  priority: {Editor: ChoiceEditor, message: 'Blocks with any of the priorities you choose.'},
  tag: {Editor: NameEditor, message: 'Blocks with this tag, and the blocks nested under them.'},
  page: {
    Editor: NameEditor,
    message: 'Blocks on this page, linking to it, or nested under a link.',
  },
  text: {Editor: NameEditor, message: 'Blocks with exactly this text. Capitals matter.'},
  property: {
    Editor: PropertyEditor,
    message: 'Blocks with this property. Capitals in the value matter.',
  },
  journalDate: {Editor: DateRangeEditor, message: 'Blocks written in the journals of these days.'},
};

/** Edits `payload.values` of a clause of `payload.field`, and closes with `{values}`. */
export function QueryClauseSheet({payload: {field, values}}) {
  const sheetRef = useSheetRef();
  const {Editor, message} = EDITORS[field];
  return (
    <Sheet title={FIELD_LABELS[field].name} message={message}>
      <View style={styles.form}>
        <Editor
          field={field}
          initialValues={values}
          onSubmit={newValues => sheetRef.current.hide({values: newValues})}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: {gap: 12},
});
