import {Chip} from './chip';
import {MenuAnchor} from './menu_anchor';

/** A chip that shows the selected one of `options`, each `{value, label}`, and opens their menu. */
export function ChipMenu({label, options, value, onChange, isSelected = false}) {
  const selectedLabel = options.find(option => option.value === value).label;
  const actions = options.map(option => ({
    title: option.label,
    isChecked: option.value === value,
    onSelect: () => onChange(option.value),
  }));
  return (
    <MenuAnchor label={`${label}: ${selectedLabel}`} actions={actions}>
      <Chip label={selectedLabel} isSelected={isSelected} hasMenu />
    </MenuAnchor>
  );
}
