import sortBy from 'lodash/sortBy';

import {encodeFileName, splitPagePath} from '../file_names';
import {getPageKey} from '../page_keys';
import {scanReferences} from '../references';
import {rewriteSpans} from './reference_rewriting';

function createRenamedPage({title, path}, newTitle, config) {
  const page = {oldTitle: title, newTitle, oldPath: path, newPath: null};
  if (path === null) {
    return page;
  }
  const {directory, extension} = splitPagePath(path);
  return {...page, newPath: directory + encodeFileName(newTitle, config) + extension};
}

/**
 * Returns `{oldTitle, newTitle, oldPath, newPath}` for `page`, and then for each of `relatedPages`
 * whose title is in its namespace (`Old/child`) or references it (`About [[Old]]`).
 * A page is `{title, path}`; the path of a page without a file is null.
 */
export function listRenamedPages(page, relatedPages, newTitle, config) {
  const pageKey = getPageKey(page.title, config);
  const segmentCount = pageKey.split('/').length;
  const pagesByKey = new Map([[pageKey, createRenamedPage(page, newTitle, config)]]);

  // A title is longer than any title that it references, which is therefore renamed before it.
  for (const relatedPage of sortBy(relatedPages, 'title.length')) {
    const {title} = relatedPage;
    const relatedKey = getPageKey(title, config);
    const isInNamespace = relatedKey.startsWith(`${pageKey}/`);
    const rest = isInNamespace ? `/${title.split('/').slice(segmentCount).join('/')}` : title;
    const links = scanReferences(rest, 'markdown').filter(({kind}) => kind === 'page');
    if (isInNamespace || links.some(({target}) => pagesByKey.has(getPageKey(target, config)))) {
      const newRest = rewriteSpans(rest, links, {format: 'markdown', config, pagesByKey});
      const relatedTitle = isInNamespace ? newTitle + newRest : newRest;
      pagesByKey.set(relatedKey, createRenamedPage(relatedPage, relatedTitle, config));
    }
  }
  return [...pagesByKey.values()];
}
