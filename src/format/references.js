import {getBlockFields} from './block_fields';
import {getNamespaceParents} from './namespaces';
import {getPageKey} from './page_keys';
import {findListItems, isBuiltInProperty, isListProperty, isQuotedValue} from './properties';
import {findNestedReferences, scanReferences, shiftSpan} from './reference_scanner';

export {matchReferenceAt, scanReferences} from './reference_scanner';

const HEADLINE_TAGS = /^([^\n]*[ \t]):([^\s:][^\s]*):[ \t]*(?:\n|$)/;

const createBareSpan = (kind, target, start) => ({
  kind,
  start,
  end: start + target.length,
  target,
  targetStart: start,
  isBare: true,
});

/** Returns a tag span for each name of the `:home:phone:` that ends line 1 of an Org block. */
export function findHeadlineTags(text) {
  const match = text.includes(':') && HEADLINE_TAGS.exec(text);
  if (!match) {
    return [];
  }
  let start = match[1].length + 1;
  return match[2].split(':').flatMap(name => {
    const span = createBareSpan('tag', name, start);
    start = span.end + 1;
    return name === '' ? [] : [span];
  });
}

/** Like `scanReferences`, for a property value. A plain list item is a span with `isBare`. */
export function scanPropertyReferences({key, value}, format, config) {
  const isList = isListProperty(key, config);
  if (isQuotedValue(value) || (!isList && isBuiltInProperty(key))) {
    return [];
  }
  if (!isList) {
    return scanReferences(value, format);
  }
  return findListItems(value).flatMap(({text, start}) => {
    const spans = scanReferences(text, format).map(span => shiftSpan(span, start));
    return spans.length > 0
      ? spans
      : [createBareSpan(key === 'tags' ? 'tag' : 'page', text, start)];
  });
}

function addReference(references, kind, target, title) {
  if (!references.has(target)) {
    references.set(target, {kind, target, title});
  }
}

function addPageReference(references, kind, title, config) {
  addReference(references, kind, getPageKey(title, config), title);
  if (title.includes('/')) {
    for (const parent of getNamespaceParents(title, config)) {
      addReference(references, 'page', getPageKey(parent, config), parent);
    }
  }
}

function addSpans(references, spans, format, config) {
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index];
    if (span.kind === 'block') {
      addReference(references, 'block', span.target, span.target);
    } else if (span.kind !== 'macro') {
      addPageReference(references, span.kind, span.target, config);
      addSpans(references, findNestedReferences(span, format), format, config);
    } else if (span.name === 'embed') {
      addSpans(references, scanReferences(span.target, format), format, config);
    }
  }
}

/** Returns the `{kind, target, title}` that the value of `property` references directly. */
export function getPropertyReferences(property, format, config) {
  return scanPropertyReferences(property, format, config)
    .filter(span => span.kind !== 'macro')
    .map(({kind, target}) => ({
      kind,
      target: kind === 'block' ? target : getPageKey(target, config),
      title: target,
    }));
}

function isPropertyPage(key, config) {
  return (
    config.hasPropertyPages &&
    !isBuiltInProperty(key) &&
    !config.excludedPropertyPageKeys.includes(key)
  );
}

/**
 * Returns a block's own references, one per target: those of its text, property values and keys,
 * marker, priority and Org tags, and their namespace parents.
 * @returns {{kind: 'page'|'tag'|'block', target, title}[]} `target` is a page key or a UUID.
 */
export function getBlockReferences(block, config, fields = getBlockFields(block)) {
  const {format} = block;
  const references = new Map();
  addSpans(references, scanReferences(fields.displayText, format), format, config);
  if (format === 'org' && !block.isPreamble) {
    addSpans(references, findHeadlineTags(fields.content), format, config);
  }
  fields.properties.forEach(property => {
    addSpans(references, scanPropertyReferences(property, format, config), format, config);
    if (isPropertyPage(property.key, config)) {
      addPageReference(references, 'page', property.key, config);
    }
  });
  if (fields.marker) {
    addPageReference(references, 'page', fields.marker, config);
  }
  if (fields.priority) {
    addPageReference(references, 'page', fields.priority, config);
  }
  const referenceList = [];
  references.forEach(reference => referenceList.push(reference));
  return referenceList;
}
