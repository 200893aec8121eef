import {isInsideRegion} from './open_regions';

const MAX_QUERY_LENGTH = 100;

// Each rule's `opening` matches the line up to the caret and captures the trigger and the query.
// `closing` matches what a chosen suggestion also replaces after the caret, and `exception` the text
// after the caret with which the rule does not apply.
const PAGE_RULE = {
  kind: 'page',
  opening: /(\[\[|【【)((?:(?!\[\[)[^\]】])*)$/,
  closing: /^[^[\]]*\]\]|^】】/,
  // The target of an Org link with a label.
  exception: /^[^[\]]*\]\[/,
};
const BLOCK_RULE = {kind: 'block', opening: /(\(\((?!\())([^()]*)$/, closing: /^[^()]*\)\)/};
const TAG_RULE = {kind: 'tag', opening: /(?:^|[^\w#/\\[&])(#)(?!\+)([^\s#[\](),;"]*)$/};
const COMMAND_RULE = {kind: 'command', opening: /(?:^|\s)(\/)((?:[^\s/][^/]*)?)$/};
const PROPERTY_KEY_RULE = {kind: 'propertyKey', opening: /^(::)([^\s:]*)$/};
const RULES = [PAGE_RULE, BLOCK_RULE, TAG_RULE, PROPERTY_KEY_RULE];

const PROPERTY_PREFIXES = {
  markdown: /^\s*([^\s:]+):: /,
  org: /^\s*(?::|#\+)([^\s:]+): /,
};

function matchRule({kind, opening, closing, exception}, lineBefore, lineAfter, caretOffset) {
  const match = opening.exec(lineBefore);
  if (!match || exception?.test(lineAfter)) {
    return null;
  }
  const [, trigger, query] = match;
  const start = caretOffset - query.length - trigger.length;
  return {kind, query, start, end: caretOffset + (closing?.exec(lineAfter)?.[0].length ?? 0)};
}

function matchPropertyValue(lineBefore, caretOffset, format) {
  const match = PROPERTY_PREFIXES[format].exec(lineBefore);
  if (!match) {
    return null;
  }
  const query = lineBefore.slice(match[0].length).split(/[,，]/).pop().trimStart();
  const start = caretOffset - query.length;
  return {kind: 'propertyValue', key: match[1].toLowerCase(), query, start, end: caretOffset};
}

/**
 * Returns what is being typed at `caretOffset` as `{kind, query, start, end, key?}`, or null. A
 * chosen suggestion replaces the range from `start` to `end`. The result depends only on the text
 * and the caret, because phone keyboards commit whole words and send no reliable key events.
 */
export function findCompletion(text, caretOffset, format) {
  const textBefore = text.slice(0, caretOffset);
  const lineBefore = textBefore.slice(textBefore.lastIndexOf('\n') + 1);
  const [lineAfter] = text.slice(caretOffset).split('\n', 1);
  const lineTail = lineBefore.slice(-MAX_QUERY_LENGTH);

  const completion =
    RULES.map(rule => matchRule(rule, lineTail, lineAfter, caretOffset)).find(Boolean) ??
    matchPropertyValue(lineBefore, caretOffset, format) ??
    matchRule(COMMAND_RULE, lineTail, lineAfter, caretOffset);
  if (!completion || completion.kind === 'propertyValue') {
    return completion;
  }
  const isInCodeSpan = lineBefore.split('`').length % 2 === 0;
  return isInCodeSpan || isInsideRegion(text, caretOffset, format) ? null : completion;
}
