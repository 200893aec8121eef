const UNITS = ['KB', 'MB', 'GB'];
const BYTES_PER_KILOBYTE = 1000;

/** Formats a size as file managers do: "512 bytes", "48 KB", "2.4 MB". */
export function formatFileSize(byteCount) {
  let value = byteCount;
  let unit = byteCount === 1 ? 'byte' : 'bytes';
  for (const largerUnit of UNITS) {
    if (Math.round(value) >= BYTES_PER_KILOBYTE) {
      value /= BYTES_PER_KILOBYTE;
      unit = largerUnit;
    }
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${unit}`;
}
