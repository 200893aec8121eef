import groupBy from 'lodash/groupBy';

/**
 * Returns `[{item, level}]`, in which a result whose parent is also a result follows that parent
 * one level deeper. The other results keep their order.
 */
export function nestResults(items) {
  const ids = new Set(items.map(item => item.id));
  const isNested = item => Boolean(item.parentId) && ids.has(item.parentId);
  const childrenByParentId = groupBy(items.filter(isNested), 'parentId');
  const listRows = (item, level) => [
    {item, level},
    ...(childrenByParentId[item.id] ?? []).flatMap(child => listRows(child, level + 1)),
  ];
  return items.filter(item => !isNested(item)).flatMap(item => listRows(item, 0));
}
