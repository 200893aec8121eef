import uniqBy from 'lodash/uniqBy';
import {getParent, types} from 'mobx-state-tree';
import pLimit from 'p-limit';
import {listNamedPages, listPages} from '../database/page_list';
import {findPageFile, isPathTaken} from '../database/page_lookup';
import {findTitleError, getPagePath} from '../format/file_names';
import {formatJournalTitle, parseJournalTitle} from '../format/journal_dates';
import {getPageKey} from '../format/page_identity';
import {createPageText} from '../format/page_text';
import {getConflictOriginalPath, isPagePath} from '../storage/graph_paths';

const DUPLICATE_TITLE_MESSAGE = 'A page with this name exists';
const SHORTENED_NAME_LENGTH = 20;

/** A link can hold a title that no file name can; its file is named after the start of the title. */
function getUsablePagePath(title, config) {
  const shortenedName = [...title].slice(0, SHORTENED_NAME_LENGTH).join('');
  return getPagePath(findTitleError(title, config) ? shortenedName : title, config);
}

/** Finds, creates, deletes and lists the pages of a graph by title. */
export const Pages = types
  .model('Pages')
  .views(self => ({
    /** `{title, pageKey}` for each entry of the config's `:favorites`. */
    get favorites() {
      const {config} = getParent(self);
      const names = config.favorites.map(title => ({title, pageKey: getPageKey(title, config)}));
      return uniqBy(names, 'pageKey');
    },
    isFavorite(title) {
      const pageKey = getPageKey(title, getParent(self).config);
      return self.favorites.some(favorite => favorite.pageKey === pageKey);
    },
  }))
  .actions(self => {
    const runExclusively = pLimit(1);

    /** Answers as soon as the file is indexed, and answers null only from a settled index. */
    async function findIndexedFile(pageKey) {
      const {index, files} = getParent(self);
      if (index.isSettled) {
        return index.readSettled(findPageFile, pageKey);
      }
      const {revision} = index;
      const file = await index.read(findPageFile, pageKey);
      if (file && (await files.stat(file.path))) {
        return file;
      }
      await index.waitUntilSettled(() => index.revision !== revision);
      return findIndexedFile(pageKey);
    }

    /** Returns `path`, numbered if the file of another page or with a problem has that name. */
    async function findFreePath(path, number = 1) {
      const {index, files} = getParent(self);
      const candidatePath = number === 1 ? path : path.replace(/(?=\.\w+$)/, ` (${number})`);
      const isTaken =
        (await index.read(isPathTaken, candidatePath)) || (await files.stat(candidatePath));
      return isTaken ? findFreePath(path, number + 1) : candidatePath;
    }

    /**
     * Resolves with `{title, pageKey, path, journalDate, hasFile, initialText}` for the page that
     * `title` opens, following aliases. Without a file, `path` is a free name for one and
     * `initialText` is what that file needs to read back as `title`.
     */
    async function resolvePage(requestedTitle) {
      const {config, files, index, journals} = getParent(self);
      const journalDate = parseJournalTitle(requestedTitle, config);
      const title = journalDate ? formatJournalTitle(journalDate, config) : requestedTitle;
      const pageKey = getPageKey(title, config);
      const expectedPath = journalDate
        ? await journals.findJournalPath(journalDate)
        : getUsablePagePath(title, config);

      index.prioritizeFile(expectedPath);
      let file = await findIndexedFile(pageKey);
      const isExpectedPathUsed = !file && (await files.stat(expectedPath)) !== null;
      if (isExpectedPathUsed) {
        // The file may have arrived since the latest scan.
        await index.synchronize();
        file = await findIndexedFile(pageKey);
      }
      if (file?.title) {
        return {...file, hasFile: true, initialText: ''};
      }
      const isIndexable =
        isPagePath(expectedPath, config) && !getConflictOriginalPath(expectedPath);
      if (file || (isExpectedPathUsed && !isIndexable)) {
        // A file with a problem, or a hidden one, is still this page's file.
        const path = file?.path ?? expectedPath;
        return {title, pageKey, path, journalDate, hasFile: true, initialText: ''};
      }
      const path = await findFreePath(expectedPath);
      const initialText = createPageText(title, path, config);
      return {title, pageKey, path, journalDate, hasFile: false, initialText};
    }

    /** Scans first, so that a file that a sync tool has just added is found. */
    async function resolvePageOnDisk(title) {
      const {index} = getParent(self);
      const wasSettled = index.isSettled;
      const page = await resolvePage(title);
      if (page.hasFile || !wasSettled) {
        return page;
      }
      await index.synchronize();
      return resolvePage(title);
    }

    return {
      resolvePage,

      /** Resolves like `resolvePage`, after writing the page's file if it has none. */
      createPage(title) {
        return runExclusively(async () => {
          const page = await resolvePageOnDisk(title);
          if (!page.hasFile) {
            await getParent(self).documents.createFile(page.path, page.initialText);
          }
          return {...page, hasFile: true};
        });
      },

      /**
       * Resolves with the message for a `title` that a new page cannot have, or with null. The page
       * at `ownPath`, which is being renamed, does not count as a duplicate.
       */
      async findNewTitleError(title, {ownPath} = {}) {
        const titleError = findTitleError(title, getParent(self).config);
        if (titleError) {
          return titleError;
        }
        const page = await resolvePageOnDisk(title);
        if (!page.hasFile || page.path === ownPath) {
          return null;
        }
        return page.isAlias
          ? `${DUPLICATE_TITLE_MESSAGE}: it is an alias of “${page.title}”`
          : DUPLICATE_TITLE_MESSAGE;
      },

      /** Deletes the page's file, keeping it in history. Resolves with `{undo()}`. */
      deletePage(path) {
        return getParent(self).documents.deleteFile(path);
      },

      /** Rejects when the config cannot be written. */
      toggleFavorite(title) {
        return runExclusively(() => {
          const graph = getParent(self);
          const pageKey = getPageKey(title, graph.config);
          const otherTitles = graph.config.favorites.filter(
            favorite => getPageKey(favorite, graph.config) !== pageKey,
          );
          const isFavorite = otherTitles.length < graph.config.favorites.length;
          return graph.updateConfig(
            'favorites',
            isFavorite ? otherTitles : [...otherTitles, title],
          );
        });
      },

      listPages: options => getParent(self).index.read(listPages, options),
      listFavorites: () => getParent(self).index.read(listNamedPages, self.favorites),
    };
  });
