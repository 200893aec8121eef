import {parseBlockFields} from '../../format/block_fields';
import {getBlockReferences, getPropertyReferences} from '../../format/references';
import {getNamespaceParents} from '../../format/namespaces';
import {getPageIdentity, getPageKey} from '../../format/page_identity';
import {getWarningStartDate} from '../../format/timestamps';
import {normalizeSearchText} from '../../utils/search_text';
import {getSearchableText} from '../searchable_text';
import {createBlockPlacer} from './block_placements';

/** The columns of each table that rows are extracted for, in the order of a row's values. */
export const COLUMNS_BY_TABLE = {
  pageNames: ['pageKey', 'title', 'searchText', 'namespaceKey'],
  pageAliases: ['pageId', 'aliasKey'],
  pageProperties: ['pageId', 'key', 'value', 'referenceKey'],
  blocks: [
    'id',
    'pageId',
    'position',
    'subtreeEnd',
    'parentId',
    'depth',
    'isPreamble',
    'uuid',
    'marker',
    'taskState',
    'priority',
    'scheduledDate',
    'deadlineDate',
    'warningDate',
    'source',
  ],
  blockProperties: ['blockId', 'key', 'value', 'referenceKey'],
  pageReferences: ['targetKey', 'blockId', 'pageId'],
  blockReferences: ['targetUuid', 'blockId'],
  searchEntries: ['pageId', 'blockId', 'searchText'],
};

/** Returns an empty list of rows for each table, and the set of pageKeys in `pageNames`. */
export function createIndexRows() {
  const tables = Object.keys(COLUMNS_BY_TABLE);
  return {...Object.fromEntries(tables.map(table => [table, []])), namedKeys: new Set()};
}

function addPageName(rows, pageKey, title, config) {
  if (!rows.namedKeys.has(pageKey)) {
    rows.namedKeys.add(pageKey);
    const namespaceKey = getNamespaceParents(pageKey, config).pop() ?? null;
    rows.pageNames.push([pageKey, title, normalizeSearchText(pageKey), namespaceKey]);
  }
}

function addProperties(propertyRows, ownerId, {properties, format}, config) {
  // Of a repeated key, the last value counts.
  const propertyByKey = new Map(properties.map(property => [property.key, property]));
  propertyByKey.forEach((property, key) => {
    propertyRows.push([ownerId, key, property.value, null]);
    getPropertyReferences(property, format, config)
      .filter(reference => reference.kind !== 'block')
      .forEach(({title, target}) => propertyRows.push([ownerId, key, title, target]));
  });
}

/** Adds the name, alias and property rows of `page`: a page identity with `id` and `format`. */
export function addPageRows(rows, page, config) {
  addPageName(rows, page.pageKey, page.title, config);
  for (const parentTitle of getNamespaceParents(page.title, config)) {
    addPageName(rows, getPageKey(parentTitle, config), parentTitle, config);
  }
  for (const alias of page.aliases) {
    const aliasKey = getPageKey(alias, config);
    addPageName(rows, aliasKey, alias, config);
    rows.pageAliases.push([page.id, aliasKey]);
  }
  addProperties(rows.pageProperties, page.id, page, config);
}

/** Adds every row of `block`, which is at `placement` on the page with `pageId`. */
export function addBlockRows(rows, block, placement, pageId, config) {
  const {id} = placement;
  const fields = parseBlockFields(block);
  const {scheduled, deadline, properties} = fields;
  rows.blocks.push([
    id,
    pageId,
    placement.position,
    placement.subtreeEnd,
    placement.parentId,
    placement.depth,
    block.isPreamble ? 1 : 0,
    fields.id ? fields.id.toLowerCase() : null,
    fields.marker,
    fields.taskState,
    fields.priority,
    scheduled ? scheduled.date : null,
    deadline ? deadline.date : null,
    deadline ? getWarningStartDate(deadline) : null,
    block.source,
  ]);
  rows.searchEntries.push([pageId, id, normalizeSearchText(getSearchableText(fields, config))]);
  if (properties.length > 0) {
    addProperties(rows.blockProperties, id, {properties, format: block.format}, config);
  }
  getBlockReferences(block, config, fields).forEach(({kind, target, title}) => {
    if (kind === 'block') {
      rows.blockReferences.push([target, id]);
    } else {
      addPageName(rows, target, title, config);
      rows.pageReferences.push([target, id, pageId]);
    }
  });
}

/**
 * Returns `{page, rows}` for one whole document, with ids that count from 1. The index writer
 * takes the same steps, in time slices and only for changed blocks.
 */
export function extractIndexRows(path, document, config) {
  const page = {...getPageIdentity(path, document, config), id: 1, format: document.format};
  const rows = createIndexRows();
  addPageRows(rows, page, config);
  const {blocks} = document;
  const placeBlock = createBlockPlacer(blocks.length);
  blocks
    .map((block, position) => placeBlock(block, position, position + 1))
    .forEach((placement, position) =>
      addBlockRows(rows, blocks[position], placement, page.id, config),
    );
  return {page, rows};
}
