const LINK_PATTERN = /^larch:\/*([a-z]*)\/?(?:\?(.*))?$/is;
const DESTINATIONS = ['capture', 'search', 'agenda'];

/** Joins `title`, `text` and `url`, one a line, less a title or URL that the text repeats. */
function joinCapturedText(parameters) {
  const [title, text, url] = ['title', 'text', 'url'].map(name =>
    (parameters.get(name) ?? '').replace(/\r\n?/g, '\n').trim(),
  );
  const omitIfRepeated = part => (text.includes(part) ? '' : part);
  return [omitIfRepeated(title), text, omitIfRepeated(url)].filter(Boolean).join('\n');
}

/**
 * Parses a `larch://` link into `{destination, text}`, or returns null for any other `url`. All
 * that follows `?` is the query, so a `#tag` survives when the sender did not encode it.
 */
export function parseDeepLink(url) {
  const [, host, query] = LINK_PATTERN.exec(url) ?? [];
  const destination = host?.toLowerCase();
  if (!DESTINATIONS.includes(destination)) {
    return null;
  }
  const text = destination === 'capture' ? joinCapturedText(new URLSearchParams(query)) : '';
  return {destination, text};
}
