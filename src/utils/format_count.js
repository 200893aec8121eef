const numberFormat = new Intl.NumberFormat('en-US');

/** Formats 4210 as "4,210". */
export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Formats a count with a regular noun: "1 page", "4,210 blocks". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats progress as "86 of 212". */
export function formatProgress({completedCount, totalCount}) {
  return `${formatNumber(completedCount)} of ${formatNumber(totalCount)}`;
}
