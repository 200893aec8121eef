import {isHiddenProperty} from '../format/properties';

const BLOCK_REFERENCE_PATTERN = /\(\([0-9a-f-]{36}\)\)/gi;

/** Returns the `key: value` line of each property that search matches and shows. */
export function listSearchablePropertyLines(fields, config) {
  return fields.properties
    .filter(({key}) => !isHiddenProperty(key, config))
    .map(({key, value}) => `${key}: ${value}`);
}

/**
 * Returns the text of a block that search matches: its marker, text and visible properties. The
 * digits of a block reference are left out, since they would match words such as "cafe".
 */
export function getSearchableText(fields, config) {
  let text = fields.marker ? `${fields.marker} ${fields.displayText}` : fields.displayText;
  if (fields.properties.length > 0) {
    text = [text, ...listSearchablePropertyLines(fields, config)].join('\n');
  }
  return text.includes('((') ? text.replace(BLOCK_REFERENCE_PATTERN, '').trim() : text;
}
