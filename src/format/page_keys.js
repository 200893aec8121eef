import {formatJournalTitle, parseJournalTitle} from './journal_dates';

const NON_ASCII = /[^ -~]/;
const OUTER_SLASHES = /^\/(?=.)|\/$/g;
const MAX_CACHED_KEY_COUNT = 20000;

let cache = {journalTitleFormat: null, keysByTitle: new Map()};

/** Returns `text` in NFC. ASCII is skipped, because `normalize` is a JNI call on Android. */
export function normalizeUnicode(text) {
  return NON_ASCII.test(text) ? text.normalize('NFC') : text;
}

function computePageKey(title, config) {
  const name = title.length > 1 && title.includes('/') ? title.replace(OUTER_SLASHES, '') : title;
  const date = parseJournalTitle(name, config);
  return normalizeUnicode((date ? formatJournalTitle(date, config) : name).toLowerCase());
}

/** Returns the identity of a page: its title in lower case and NFC, with a date respelled. */
export function getPageKey(title, config) {
  const {journalTitleFormat} = config;
  if (
    cache.journalTitleFormat !== journalTitleFormat ||
    cache.keysByTitle.size >= MAX_CACHED_KEY_COUNT
  ) {
    cache = {journalTitleFormat, keysByTitle: new Map()};
  }
  let pageKey = cache.keysByTitle.get(title);
  if (pageKey === undefined) {
    pageKey = computePageKey(title, config);
    cache.keysByTitle.set(title, pageKey);
  }
  return pageKey;
}
