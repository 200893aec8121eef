// A text change, `{start, end, text}`, replaces the range from `start` to `end` with `text`.

export function applyTextChange(previousText, {start, end, text}) {
  return previousText.slice(0, start) + text + previousText.slice(end);
}

/**
 * Returns the change from `previousText` to `text`. Repeated characters make several changes
 * possible, so the one at `selection`, the `{start, end}` range in `previousText`, is preferred.
 */
export function findTextChange(previousText, text, selection) {
  const head = previousText.slice(0, selection.start);
  const tail = previousText.slice(selection.end);
  const keepsTail = text.endsWith(tail);
  const tailOffset = text.length - (keepsTail ? tail.length : 0);
  if (keepsTail && head.length <= tailOffset && text.startsWith(head)) {
    return {start: head.length, end: selection.end, text: text.slice(head.length, tailOffset)};
  }

  let start = 0;
  while (start < tailOffset && text[start] === previousText[start]) {
    start += 1;
  }
  let end = previousText.length;
  let insertedEnd = text.length;
  while (end > start && insertedEnd > start && previousText[end - 1] === text[insertedEnd - 1]) {
    end -= 1;
    insertedEnd -= 1;
  }
  return {start, end, text: text.slice(start, insertedEnd)};
}
