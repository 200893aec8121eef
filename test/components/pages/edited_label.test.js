import {formatEditedLabel} from '../../../src/components/pages/edited_label';

const NOW = new Date('2025-03-12T10:00:00').getTime();

test.each([
  ['2025-03-12T09:59:30', 'Edited just now'],
  ['2025-03-12T09:55:00', 'Edited 5 minutes ago'],
  ['2025-03-12T08:30:00', 'Edited 1 hour ago'],
  ['2025-03-11T23:00:00', 'Edited yesterday'],
  ['2025-03-07T12:00:00', 'Edited Friday'],
  ['2025-01-03T12:00:00', 'Edited Jan 3'],
  ['2024-12-28T12:00:00', 'Edited Dec 28, 2024'],
  ['2025-03-12T10:05:00', 'Edited just now'],
  ['2025-04-01T10:00:00', 'Edited Apr 1'],
])('labels %s as %s', (time, expected) => {
  expect(formatEditedLabel(new Date(time).getTime(), NOW)).toBe(expected);
});
