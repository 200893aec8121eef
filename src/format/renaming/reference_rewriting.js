import {splitPagePath} from '../file_names';
import {getPageKey} from '../page_keys';
import {formatListItem, isListProperty} from '../properties';
import {PAGE_SOURCE} from '../reference_grammar';
import {findNestedReferences} from '../reference_scanner';
import {findHeadlineTags, matchReferenceAt, scanReferences} from '../references';

// `context` is `{format, config, pagesByKey}`, where `pagesByKey` maps the old page key of each
// renamed page to its `{newTitle, oldPath, newPath}`.

const QUERY_TOKEN = new RegExp(`\\(\\s*([\\w-]+)|"[^"]*"|#?${PAGE_SOURCE}|[^\\s()[\\]"]+`, 'g');
const PAGE_NAME_OPERATORS = ['page', 'page-tags', 'namespace'];
const PROPERTY_OPERATORS = ['property', 'page-property'];
const LINKED_FILE_NAME = /[^/:]*(?=\.\w+$)/;
const UNSAFE_IN_TAG = /[()[\]{}]/;
const UNSAFE_IN_HEADLINE_TAG = /[\s:]/;

const findRenamedPage = (title, {pagesByKey, config}) => pagesByKey.get(getPageKey(title, config));

/** Applies `{start, end, text}` edits that do not overlap. */
function applyEdits(text, edits) {
  let offset = 0;
  const parts = edits
    .sort((first, second) => first.start - second.start)
    .map(edit => {
      const unchangedText = text.slice(offset, edit.start);
      offset = edit.end;
      return unchangedText + edit.text;
    });
  return parts.join('') + text.slice(offset);
}

const createEdit = (start, oldText, text) => ({start, end: start + oldText.length, text});

function isOneWordTag(title) {
  return !UNSAFE_IN_TAG.test(title) && matchReferenceAt(`#${title}`, 0, 'org')?.target === title;
}

function formatTarget(span, title) {
  if (span.isBare) {
    return formatListItem(title);
  }
  const isBareTag = span.kind === 'tag' && span.targetStart === span.start + 1;
  return isBareTag && !isOneWordTag(title) ? `[[${title}]]` : title;
}

/** Rewrites the references of a query, and the page names that its clauses take as plain words. */
function rewriteQuery(queryText, context) {
  let operator = '';
  let takesPageNames = false;
  return queryText.replace(QUERY_TOKEN, (token, newOperator) => {
    if (newOperator) {
      operator = newOperator.toLowerCase();
      takesPageNames = PAGE_NAME_OPERATORS.includes(operator);
      return token;
    }
    if (PROPERTY_OPERATORS.includes(operator)) {
      operator = '';
      takesPageNames = isListProperty(token.replace(/^:/, ''), context.config);
      return token;
    }
    const page = takesPageNames && findRenamedPage(token.replace(/^"(.*)"$/, '$1'), context);
    if (page) {
      return `[[${page.newTitle}]]`;
    }
    // In desktop Logseq, `#[[two words]]` matches nothing in a query.
    const newToken = rewriteText(token, context);
    return newToken === token ? token : newToken.replace(/^#(?=\[\[)/, '');
  });
}

function listSpanEdits(span, context) {
  const {kind, target, targetStart} = span;
  if (kind === 'block') {
    return [];
  }
  if (kind === 'macro') {
    const rewriteArguments = span.name === 'query' ? rewriteQuery : rewriteText;
    return [createEdit(targetStart, target, rewriteArguments(target, context))];
  }
  const page = findRenamedPage(target, context);
  if (!page) {
    return findNestedReferences(span, context.format).flatMap(inner =>
      listSpanEdits(inner, context),
    );
  }
  const edits = [createEdit(targetStart, target, formatTarget(span, page.newTitle))];
  if (span.path && page.oldPath) {
    const {name} = splitPagePath(page.oldPath);
    const path = span.path.replace(LINKED_FILE_NAME, linkedName =>
      linkedName.toLowerCase() === name.toLowerCase()
        ? splitPagePath(page.newPath).name
        : linkedName,
    );
    edits.push(createEdit(span.pathStart, span.path, path));
  }
  return edits;
}

/** Returns `text` with those of its `spans` rewritten that name a renamed page. */
export function rewriteSpans(text, spans, context) {
  return applyEdits(
    text,
    spans.flatMap(span => listSpanEdits(span, context)),
  );
}

export function rewriteText(text, context) {
  return rewriteSpans(text, scanReferences(text, context.format), context);
}

/** Rewrites `:a:b:` on an Org headline. A title that cannot be such a tag becomes `#[[title]]`. */
export function rewriteHeadlineTags(headline, context) {
  const spans = findHeadlineTags(headline);
  const newTitles = spans.map(({target}) => findRenamedPage(target, context)?.newTitle);
  if (!newTitles.some(Boolean)) {
    return headline;
  }
  const titles = spans.map(({target}, index) => newTitles[index] ?? target);
  const names = titles.filter(title => !UNSAFE_IN_HEADLINE_TAG.test(title));
  const words = titles.filter(title => !names.includes(title)).map(title => `#[[${title}]]`);
  if (names.length > 0) {
    words.push(`:${names.join(':')}:`);
  }
  const edit = {
    start: spans[0].start - 1,
    end: spans[spans.length - 1].end + 1,
    text: words.join(' '),
  };
  return applyEdits(headline, [edit]);
}

/** Rewrites the page keys in the value of a `filters` page property, `{"rome" true}`. */
export function rewriteFilters(value, context) {
  return value.replace(/"([^"]*)"/g, (quotedTitle, title) => {
    const page = findRenamedPage(title, context);
    return page ? JSON.stringify(getPageKey(page.newTitle, context.config)) : quotedTitle;
  });
}
