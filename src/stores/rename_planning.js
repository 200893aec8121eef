import {findPageFile, isPathTaken, listNamespacePages} from '../database/page_lookup';
import {
  listBlocksWithUnindexedNames,
  listPagesWithNestedTitle,
} from '../database/rename_candidates';
import {findTitleError} from '../format/file_names';
import {parseJournalTitle} from '../format/journal_dates';
import {getPageKey} from '../format/page_keys';
import {createRewriter} from '../format/renaming/page_rewriting';
import {listRenamedPages} from '../format/renaming/renamed_pages';
import {getConflictOriginalPath, getPathKey, isPagePath} from '../storage/graph_paths';

// Reads what a rename involves, and writes nothing. `pages` is a result of `listRenamedPages`.

/** Resolves with the `page` called `title` and the `relatedPages` whose titles may depend on it. */
export async function findRenameScope({index, config}, title) {
  const pageKey = getPageKey(title, config);
  const file = await index.readSettled(findPageFile, pageKey);
  const hasFile = Boolean(file) && !file.isAlias;
  return {
    page: {title: (hasFile && file.title) || title, path: hasFile ? file.path : null},
    relatedPages: [
      ...(await index.readSettled(listNamespacePages, pageKey)),
      ...(await index.readSettled(listPagesWithNestedTitle, pageKey)),
    ],
  };
}

/** Resolves with the paths of the files that mention one of `pages` by its old title. */
export async function listMentioningPaths({index, config}, pages) {
  const {rewriteBlock} = createRewriter(pages, config);
  const pageKeys = pages.map(page => getPageKey(page.oldTitle, config));
  const referencingPaths = await index.listReferencingPaths(pageKeys);
  const blocks = await index.readSettled(listBlocksWithUnindexedNames);
  const otherPaths = blocks.filter(block => rewriteBlock(block) !== block).map(block => block.path);
  return [...new Set([...referencingPaths, ...otherPaths])];
}

async function isNewPathTaken({index, files}, {oldPath, newPath}) {
  if (getPathKey(newPath) === getPathKey(oldPath)) {
    return newPath !== oldPath && index.problems.some(problem => problem.path === newPath);
  }
  return (await index.readSettled(isPathTaken, newPath)) || (await files.stat(newPath)) !== null;
}

async function findPageError(graph, page, rewriter) {
  const {config, index} = graph;
  const {newTitle, oldPath, newPath} = page;
  const titleError = findTitleError(newTitle, config);
  if (titleError) {
    return titleError;
  }
  if (parseJournalTitle(newTitle, config)) {
    return 'A date is the name of a journal';
  }
  const otherFile = await index.readSettled(findPageFile, getPageKey(newTitle, config));
  if (
    (otherFile && otherFile.path !== oldPath) ||
    (newPath && (await isNewPathTaken(graph, page)))
  ) {
    return 'A page with this name exists';
  }
  if (newPath && (!isPagePath(newPath, config) || getConflictOriginalPath(newPath))) {
    return 'This graph ignores files with this name';
  }
  if (index.problems.some(problem => problem.path === oldPath)) {
    return 'This page’s file has a problem. See “Files with problems” in Settings';
  }
  // An interrupted rename runs again, so no new title may itself be subject to the rename.
  const link = `[[${newTitle}]]`;
  return rewriter.rewritePage(link, 'markdown') === link
    ? null
    : 'This name depends on a page that is being renamed';
}

/** Resolves with `{pages}`, or with `{error}`, a message for the user. */
export async function planRename(graph, title, newTitle) {
  const {config} = graph;
  if (parseJournalTitle(title, config)) {
    return {error: 'A journal cannot be renamed'};
  }
  const titleError = findTitleError(newTitle, config);
  if (titleError) {
    return {error: titleError};
  }
  const {page, relatedPages} = await findRenameScope(graph, title);
  const pages = listRenamedPages(page, relatedPages, newTitle, config);
  const rewriter = createRewriter(pages, config);
  for (const renamedPage of pages) {
    const error = await findPageError(graph, renamedPage, rewriter);
    if (error) {
      return {error: renamedPage === pages[0] ? error : `“${renamedPage.newTitle}”: ${error}`};
    }
  }
  return {pages};
}
