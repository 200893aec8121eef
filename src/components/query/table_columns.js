import uniq from 'lodash/uniq';
import {getBlockFields} from '../../format/block_fields';
import {isHiddenProperty} from '../../format/properties';

export const BUILT_IN_COLUMNS = {blocks: ['block', 'page'], pages: ['page']};
const MAX_DEFAULT_COLUMN_COUNT = 8;

/** Returns the `[{key, value}]` of a block or page result. */
export function getResultProperties(item) {
  return item.properties ?? getBlockFields(item).properties;
}

/**
 * Returns the keys of the table's columns: `requestedKeys` that hold a value for some result, or
 * by default the block, the page and the visible properties.
 */
export function listColumnKeys({kind, items}, requestedKeys, config) {
  const propertyKeys = items.flatMap(getResultProperties).map(({key}) => key);
  const availableKeys = uniq([...BUILT_IN_COLUMNS[kind], ...propertyKeys]);
  const columnKeys = uniq(requestedKeys).filter(key => availableKeys.includes(key));
  if (columnKeys.length > 0) {
    return columnKeys;
  }
  return availableKeys
    .filter(key => key !== 'title' && !isHiddenProperty(key, config))
    .slice(0, MAX_DEFAULT_COLUMN_COUNT);
}
