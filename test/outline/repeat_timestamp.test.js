import {formatTimestamp, parseTimestamp} from '../../src/format/timestamps';
import {isRepeating, repeatTimestamp} from '../../src/outline/tasks/repeat_timestamp';

const COMPLETION = {today: '2025-03-12', currentTime: '10:20'};

test.each([
  ['<2025-02-24 Mon +1w>', '<2025-03-03 Mon +1w>'],
  ['<2025-02-24 Mon ++1w>', '<2025-03-17 Mon ++1w>'],
  ['<2025-02-24 Mon .+1w>', '<2025-03-19 Wed .+1w>'],
  ['<2025-03-05 Wed ++1w>', '<2025-03-19 Wed ++1w>'],
  ['<2025-04-02 Wed ++1w>', '<2025-04-09 Wed ++1w>'],
  ['<2025-01-31 Fri +1m>', '<2025-03-03 Mon +1m>'],
  ['<2024-06-01 Sat ++1y -3d>', '<2025-06-01 Sun ++1y -3d>'],
  ['<2025-03-01 Sat 07:30-08:00 .+2d/4d>', '<2025-03-14 Fri 07:30-08:00 .+2d/4d>'],
  ['<2025-03-11 Tue 23:00 +2h>', '<2025-03-12 Wed 01:00 +2h>'],
  ['<2025-03-11 Tue 23:00 ++2h>', '<2025-03-12 Wed 11:00 ++2h>'],
  ['<2025-03-11 Tue 23:00 .+2h>', '<2025-03-12 Wed 12:20 .+2h>'],
  ['<2025-03-12 Wed 09:00-09:30 +2h>', '<2025-03-12 Wed 11:00-11:30 +2h>'],
])('completing %s on Wednesday 2025-03-12 gives %s', (stored, expected) => {
  expect(formatTimestamp(repeatTimestamp(parseTimestamp(stored), COMPLETION))).toBe(expected);
});

test.each(['++0d', '+99999999y'])('the interval %s does not repeat', repeater => {
  expect(isRepeating(parseTimestamp(`<2025-03-12 Wed ${repeater}>`))).toBe(false);
});
