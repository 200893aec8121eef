import memoize from 'lodash/memoize';

const IMAGE_PATH = /\.(?:png|jpe?g|gif|webp|svg|heic|bmp)$/i;
const FILE_PATH = /^\.{1,2}\//;
const URL = /^[a-z][a-z0-9+.-]*:\/\/|^mailto:/i;

const createEmphasisSource = (edge, character) =>
  `(^|[\\s(])${edge}([^\\s${character}](?:[^${character}]*[^\\s${character}])?)${edge}(?=$|[\\s.,;:!?)])`;

function formatOrgLink(label, target) {
  const page = /^\[\[(.*)\]\]$/.exec(target)?.[1];
  return label === '' || IMAGE_PATH.test(target)
    ? `[[${target}]]`
    : `[[${page ?? target}][${label}]]`;
}

function formatMarkdownLink(link, target, label) {
  if (FILE_PATH.test(target) || (IMAGE_PATH.test(target) && URL.test(target) && !label)) {
    return `![${label ?? target.split('/').pop()}](${target})`;
  }
  if (URL.test(target) || (label && target.startsWith('(('))) {
    return `[${label ?? target}](${target})`;
  }
  return label ? `[${label}]([[${target}]])` : link;
}

// The rules for each target format. The first rule that matches at an offset applies, so code and
// links protect the text inside them.
const RULES = {
  org: [
    {source: '`([^`~]+)`', translate: (_, code) => `~${code}~`},
    {source: '`[^`]+`|\\[\\[[^[\\]]*\\]\\]|\\{\\{[^{}]*\\}\\}', translate: text => text},
    {
      source: '!?\\[([^[\\]]*)\\]\\(((?:[^()]|\\([^()]*\\)|\\(\\([^()]*\\)\\))+)\\)',
      translate: (_, label, target) => formatOrgLink(label, target),
    },
    {
      source: createEmphasisSource('\\*\\*', '*'),
      translate: (_, space, text) => `${space}*${text}*`,
    },
    {source: createEmphasisSource('\\*', '*/'), translate: (_, space, text) => `${space}/${text}/`},
  ],
  markdown: [
    {source: createEmphasisSource('~', '~`'), translate: (_, space, code) => `${space}\`${code}\``},
    {source: '`[^`]+`|\\{\\{[^{}]*\\}\\}', translate: text => text},
    {source: '\\[\\[([^[\\]]+)\\](?:\\[([^[\\]]+)\\])?\\]', translate: formatMarkdownLink},
    {
      source: createEmphasisSource('\\*', '*'),
      translate: (_, space, text) => `${space}**${text}**`,
    },
    {source: createEmphasisSource('/', '/*'), translate: (_, space, text) => `${space}*${text}*`},
  ],
};

const compileRules = memoize(format => ({
  rules: RULES[format].map(rule => ({...rule, pattern: new RegExp(rule.source, 'y')})),
  anyRulePattern: new RegExp(RULES[format].map(rule => rule.source).join('|'), 'g'),
}));

/** Rewrites the links, media, code spans, bold and italics of one line for the target `format`. */
export function translateInlineText(line, format) {
  const {rules, anyRulePattern} = compileRules(format);
  let result = '';
  let offset = 0;
  for (const {index} of line.matchAll(anyRulePattern)) {
    for (const {pattern, translate} of rules) {
      pattern.lastIndex = index;
      const match = pattern.exec(line);
      if (match) {
        result += line.slice(offset, index) + translate(...match);
        offset = pattern.lastIndex;
        break;
      }
    }
  }
  return result + line.slice(offset);
}
