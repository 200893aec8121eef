import {normalizePropertyKey} from '../format/properties';

/**
 * Reads the `query-*` properties of a query's block into `{isTable, columnKeys, sortBy}`.
 * `columnKeys` and `sortBy` are null when the block does not set them.
 */
export function readViewOptions(properties) {
  const valueByKey = new Map(properties.map(({key, value}) => [key, value]));
  const readKeys = propertyKey =>
    valueByKey
      .get(propertyKey)
      ?.match(/[^\s,:"[\]]+/g)
      ?.map(normalizePropertyKey) ?? null;
  const sortKey = readKeys('query-sort-by')?.[0];
  return {
    isTable: valueByKey.get('query-table') === 'true',
    columnKeys: readKeys('query-properties'),
    sortBy: sortKey
      ? {key: sortKey, isDescending: valueByKey.get('query-sort-desc') !== 'false'}
      : null,
  };
}
