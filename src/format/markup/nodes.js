/**
 * The node tree that Markdown and Org display text both parse into.
 *
 * Flow nodes, laid out one below the other:
 *   paragraph {children}            heading {level, children}     rule {}
 *   quote {children: flow}          admonition {kind, children: flow}
 *   codeBlock {language, text}      mathBlock {text}              advancedQuery {text}
 *   list {children: listItem[]}     listItem {label, children: flow}
 *   footnote {label, children}      table {hasHeader, alignments, children: tableRow[]}
 *   tableRow {children: tableCell[]}                              tableCell {children}
 *
 * Inline nodes:
 *   text, code, math {text}         bold, italic, underline, strikethrough, highlight {children}
 *   link {url, children}            pageLink {title, children}    tag {title}
 *   blockLink {id, children}, where children is empty unless the link has a label
 *   asset {source, label, width, height}                          footnoteLink {label}
 *   macro {name, args, argumentText, text}, where text is the whole call
 */

/** Containers nested deeper than this are flattened, which bounds every recursion over the tree. */
export const MAX_NESTING_DEPTH = 12;

export function createTextNode(text) {
  return {type: 'text', text};
}

/** Appends `text` to `nodes`, extending the last node if it is a text node. */
export function appendText(nodes, text) {
  if (text === '') {
    return;
  }
  const lastNode = nodes[nodes.length - 1];
  if (lastNode?.type === 'text') {
    lastNode.text += text;
  } else {
    nodes.push(createTextNode(text));
  }
}
