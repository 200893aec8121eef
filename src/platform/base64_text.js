/* global atob, btoa */

// Text crosses to native code as base64, because the libraries' own `utf8` mode replaces invalid
// bytes and cuts at NUL. These built-in conversions are native on Hermes, unlike a JavaScript codec.

const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Decodes base64 as UTF-8. Keeps a byte order mark, and throws a URIError on invalid bytes. */
export function decodeBase64Text(data) {
  return decodeURIComponent(escape(atob(data)));
}

/** Encodes `text` as UTF-8 in base64. Half a surrogate pair has no UTF-8 form, and becomes U+FFFD. */
export function encodeBase64Text(text) {
  return btoa(unescape(encodeURIComponent(text.replace(LONE_SURROGATE, '\uFFFD'))));
}
