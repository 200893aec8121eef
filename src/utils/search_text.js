const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible characters.
// The marks of other scripts distinguish words, so they stay.
const IGNORED_CHARACTERS =
  '\\u00ad\\u0300-\\u036f\\u0591-\\u05bd\\u05c1\\u05c2\\u0640\\u064b-\\u065f\\u0670\\u200b\\ufe0f\\ufeff';

// Characters that Unicode decomposition leaves as they are.
const REPLACEMENT_BY_CHARACTER = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '‚': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '--',
};

const FOLDED_PATTERN = new RegExp(
  `[${IGNORED_CHARACTERS}${Object.keys(REPLACEMENT_BY_CHARACTER).join('')}]`,
  'g',
);

const MAX_TERM_COUNT = 32;

/** Folds case, diacritics, character width and smart punctuation, for substring matching. */
export function normalizeSearchText(text) {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_PATTERN, character => REPLACEMENT_BY_CHARACTER[character] ?? '');
}

/** Splits typed text into distinct normalized terms. Text in double quotes is one term. */
export function splitSearchTerms(text) {
  const matches = [...normalizeSearchText(text).matchAll(/"([^"]+)(?:"|$)|\S+/g)];
  const terms = matches.map(([word, phrase]) => phrase?.trim() ?? word).filter(Boolean);
  return [...new Set(terms)].slice(0, MAX_TERM_COUNT);
}
