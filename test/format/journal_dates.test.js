import fc from 'fast-check';

import {parseConfig} from '../../src/format/config';
import {
  findJournalPatternError,
  formatJournalTitle,
  parseJournalFileName,
  parseJournalTitle,
} from '../../src/format/journal_dates';

const DEFAULT_CONFIG = parseConfig(null);

test.each(['Mar 9th, 2025', 'march 9th, 2025', '2025-03-09', '2025_3_9'])('%s is a date', title => {
  expect(parseJournalTitle(title, DEFAULT_CONFIG)).toBe('2025-03-09');
});

test.each(['Mar 9, 2025', '2025/03/09', '2025-02-29', '20250309', '1-2-3'])(
  '%s is no date',
  title => {
    expect(parseJournalTitle(title, DEFAULT_CONFIG)).toBeNull();
  },
);

test.each([
  'MMM do, yyyy',
  'EEEE, dd.MM.yyyy',
  'E, MM/dd/yyyy',
  'do MMMM yy',
  'YYYY-MM-DD',
  'yyyyMMdd',
  'yyyy年MM月dd日',
  "d 'de' MMMM yyyy",
])('a title in the format %s reads back as its date', pattern => {
  const config = parseConfig(`{:journal/page-title-format "${pattern}"}`);
  const range = {min: new Date('2000-01-01'), max: new Date('2060-12-31'), noInvalidDate: true};
  fc.assert(
    fc.property(fc.date(range), instant => {
      const date = instant.toISOString().slice(0, 10);

      expect(config.journalTitleFormat).toBe(pattern);
      expect(parseJournalTitle(formatJournalTitle(date, config), config)).toBe(date);
    }),
  );
});

test('a journal file name is read in the configured pattern and the standard ones', () => {
  const config = parseConfig('{:journal/file-name-format "dd.MM.yyyy"}');
  const dates = ['09.03.2025.md', '2025_03_09.org'].map(name => parseJournalFileName(name, config));

  expect(dates).toEqual(['2025-03-09', '2025-03-09']);
});

test.each(['', 'yyyy_MM', 'yyyy_mm_dd', 'yyyy/MM/dd', 'yyyyMd', "yyyy'MMdd"])(
  'the file name pattern %j is refused',
  pattern => {
    expect(findJournalPatternError(pattern)).toEqual(expect.any(String));
  },
);

test('a custom file name pattern with every date field is accepted', () => {
  expect(findJournalPatternError('yyyyMMdd EEE')).toBeNull();
});
