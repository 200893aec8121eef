import {formatFileSize} from '../../src/utils/format_file_size';

test.each([
  [1, '1 byte'],
  [512, '512 bytes'],
  [48_200, '48 KB'],
  [999_800, '1 MB'],
  [2_440_000, '2.4 MB'],
  [3_000_000_000, '3 GB'],
])('formats %i as %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
