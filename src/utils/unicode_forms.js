import uniq from 'lodash/uniq';

/** Returns the distinct NFC and NFD spellings of `text`, for an exact match against file content. */
export function listUnicodeForms(text) {
  return uniq([text.normalize('NFC'), text.normalize('NFD')]);
}
