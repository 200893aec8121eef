import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {useApp} from '../../app_context';
import {CellGroup} from '../../cells/cell_group';
import {FormRow} from '../../cells/form_row';
import {Chip} from '../../common/chip';
import {Icon} from '../../common/icon';
import {IconButton} from '../../common/icon_button';
import {MenuAnchor} from '../../common/menu_anchor';
import {SegmentedControl} from '../../common/segmented_control';
import {Text} from '../../common/text';
import {useShowSheet} from '../../hooks/use_show_sheet';
import {describeClauseValues, FIELD_LABELS} from '../clause_labels';

const COMBINATOR_OPTIONS = [
  {value: 'and', label: 'Match all'},
  {value: 'or', label: 'Match any'},
];

const ClauseRow = observer(function ClauseRow({clause, onNegate, onEdit, onRemove}) {
  const {today} = useApp().clock;
  const {name, is, isNot} = FIELD_LABELS[clause.field];
  const operatorLabel = clause.isNegated ? isNot : is;
  const valueLabel = describeClauseValues(clause, today);
  return (
    <FormRow label={name}>
      <View style={styles.operator}>
        <Chip
          label={operatorLabel}
          accessibilityLabel={`${name} ${operatorLabel}`}
          onPress={onNegate}
        />
      </View>
      <Chip
        label={valueLabel}
        accessibilityLabel={`${name}: ${valueLabel}`}
        isSelected
        onPress={onEdit}
      />
      <IconButton
        icon="close"
        label={`Remove ${name} condition`}
        size={18}
        color="secondaryText"
        onPress={onRemove}
        style={styles.removeButton}
      />
    </FormRow>
  );
});

/** Edits `clauseGroup`: `{combinator, clauses}`. */
export function ClauseList({clauseGroup, onChange}) {
  const showSheet = useShowSheet();
  const {combinator, clauses} = clauseGroup;

  function spliceClauses(index, newClauses) {
    onChange({
      combinator,
      clauses: [...clauses.slice(0, index), ...newClauses, ...clauses.slice(index + 1)],
    });
  }

  async function editValues(index, clause) {
    const result = await showSheet('query-clause', {field: clause.field, values: clause.values});
    if (result?.values) {
      spliceClauses(index, [{...clause, values: result.values}]);
    }
  }

  const addActions = Object.entries(FIELD_LABELS).map(([field, {name}]) => ({
    title: name,
    onSelect: () => editValues(clauses.length, {field, isNegated: false, values: []}),
  }));

  return (
    <View style={styles.form}>
      <SegmentedControl
        label="Combine conditions"
        options={COMBINATOR_OPTIONS}
        value={combinator}
        onChange={value => onChange({combinator: value, clauses})}
      />
      <CellGroup>
        {clauses.map((clause, index) => (
          <ClauseRow
            key={index}
            clause={clause}
            onNegate={() => spliceClauses(index, [{...clause, isNegated: !clause.isNegated}])}
            onEdit={() => editValues(index, clause)}
            onRemove={() => spliceClauses(index, [])}
          />
        ))}
        <MenuAnchor label="Add a condition" actions={addActions}>
          <View style={styles.addRow}>
            <Icon name="add" size={20} color="accentText" />
            <Text color="accentText">Add a condition</Text>
          </View>
        </MenuAnchor>
      </CellGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: 12},
  operator: {flexShrink: 0},
  removeButton: {marginLeft: -6, marginRight: -12},
  addRow: {flexDirection: 'row', alignItems: 'center', gap: 10, padding: 13},
});
