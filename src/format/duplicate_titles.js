/**
 * Orders `{path, isBlank}` files that give one pageKey; the first defines the page. A file with
 * content precedes a blank one, and a shorter path precedes a longer one such as `Kiln 2.md`.
 */
export function compareDuplicateFiles(first, second) {
  return (
    Number(first.isBlank) - Number(second.isBlank) ||
    first.path.length - second.path.length ||
    (first.path < second.path ? -1 : 1)
  );
}

export function isBlankDocument(document) {
  return document.blocks.every(block => block.source.trim() === '');
}
