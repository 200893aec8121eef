import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';

import {getFileFormat, splitPagePath} from '../format/file_names';
import {createRewriter} from '../format/renaming/page_rewriting';
import {getPathKey} from '../storage/graph_paths';
import {createTimeSlicer} from '../utils/time_slicer';
import {listMentioningPaths} from './rename_planning';

// Every step is atomic and does nothing when it is already done, so running the steps again
// completes a rename that was interrupted at any point.

const CONCURRENT_FILE_COUNT = 16;
const FILES_PER_INDEX_UPDATE = 100;

async function moveUnlessDone({documents, files}, fromPath, toPath) {
  if ((await files.stat(fromPath)) && !(await files.stat(toPath))) {
    await documents.renameFile(fromPath, toPath);
  }
}

async function movePageFile(graph, {oldPath, newPath}) {
  if (oldPath === newPath) {
    return;
  }
  if (getPathKey(oldPath) !== getPathKey(newPath)) {
    await moveUnlessDone(graph, oldPath, newPath);
    return;
  }
  // Android's shared storage ignores case. The name in between is that of a visible page.
  const {directory, name, extension} = splitPagePath(newPath);
  const intermediatePath = `${directory}${name} (moving)${extension}`;
  await moveUnlessDone(graph, oldPath, intermediatePath);
  await moveUnlessDone(graph, intermediatePath, newPath);
}

async function rewriteConfig(graph, {rewriteTitle}) {
  const {favorites, defaultHome} = graph.config;
  const newFavorites = favorites.map(rewriteTitle);
  if (!isEqual(newFavorites, favorites)) {
    await graph.updateConfig('favorites', newFavorites);
  }
  const homeTitle = defaultHome?.page;
  if (typeof homeTitle === 'string' && rewriteTitle(homeTitle) !== homeTitle) {
    await graph.updateConfig('default-home', {...defaultHome, page: rewriteTitle(homeTitle)});
  }
}

/**
 * Moves the files of `pages`, then rewrites their titles, the references to them and the config.
 * A file that cannot be rewritten does not stop the others. Resolves with the `{path, code}` of
 * each such file; rejects when a move or the config fails.
 */
export async function runRenameSteps(graph, pages, {onProgress, isCanceled}) {
  for (const page of pages) {
    await movePageFile(graph, page);
  }

  const rewriter = createRewriter(pages, graph.config);
  const movedPaths = pages.map(page => page.newPath).filter(Boolean);
  const paths = [...new Set([...movedPaths, ...(await listMentioningPaths(graph, pages))])];
  const failures = [];
  const yieldIfDue = createTimeSlicer();
  let completedCount = 0;
  onProgress({completedCount, totalCount: paths.length});

  async function rewriteFile(path) {
    await yieldIfDue();
    if (isCanceled()) {
      return;
    }
    try {
      await graph.documents.rewriteFile(path, text =>
        rewriter.rewritePage(text, getFileFormat(path)),
      );
    } catch (error) {
      failures.push({path, code: error.code});
    }
    completedCount += 1;
    onProgress({completedCount, totalCount: paths.length});
  }

  const limit = pLimit(CONCURRENT_FILE_COUNT);
  for (const batch of chunk(paths, FILES_PER_INDEX_UPDATE)) {
    if (!isCanceled()) {
      await graph.index.batchUpdates(() => limit.map(batch, rewriteFile));
    }
  }

  await rewriteConfig(graph, rewriter);
  return failures;
}
