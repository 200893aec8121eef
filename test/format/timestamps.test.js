import {formatTimestamp, getWarningStartDate, parseTimestamp} from '../../src/format/timestamps';

test('parseTimestamp reads the time, repeater and warning', () => {
  expect(parseTimestamp('<2025-03-09 Sun 7:30 .+2w -3d>')).toEqual({
    date: '2025-03-09',
    time: '07:30',
    repeater: '.+2w',
    warning: '-3d',
  });
});

test('formatTimestamp writes the English weekday and keeps the other parts', () => {
  const timestamp = parseTimestamp('<2025-03-09 So. 07:30-09:00 ++1m -3d>');

  expect(formatTimestamp({...timestamp, date: '2025-03-12'})).toBe(
    '<2025-03-12 Wed 07:30-09:00 ++1m -3d>',
  );
});

test('getWarningStartDate subtracts the warning period', () => {
  expect(getWarningStartDate(parseTimestamp('<2025-03-24 Mon -14d>'))).toBe('2025-03-10');
});
