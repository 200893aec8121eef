import {getEnv, getRoot, types} from 'mobx-state-tree';
import {appendBlock} from '../outline/append_block';
import {FileError} from '../storage/file_error';
import {parseDeepLink} from '../utils/deep_links';

const STORAGE_KEY = 'capture';
const FORMAT_VERSION = 1;

/**
 * Links from outside the app, and the note that waits to be added to today's journal. The note's
 * `text` is stored until it is added or discarded, so it outlives the process.
 */
export const Capture = types
  .model('Capture')
  .volatile(() => ({text: '', isAdding: false, requestedDestination: null}))
  .views(self => ({
    get hasText() {
      return self.text.trim() !== '';
    },
  }))
  .actions(self => ({
    /** Resolves when `text` is stored. If that fails, the note is still on screen. */
    setText(text) {
      self.text = text;
      return getEnv(self)
        .services.settingsStorage.setItem(
          STORAGE_KEY,
          JSON.stringify({version: FORMAT_VERSION, text}),
        )
        .catch(() => {});
    },
    setAdding(isAdding) {
      self.isAdding = isAdding;
    },
    /** `destination` is `'capture'`, `'search'` or `'agenda'`; null once its screen is shown. */
    requestDestination(destination) {
      self.requestedDestination = destination;
    },
  }))
  .actions(self => {
    const {links, settingsStorage} = getEnv(self).services;
    let unsubscribeFromLinks = null;

    async function readStoredText() {
      try {
        return JSON.parse(await settingsStorage.getItem(STORAGE_KEY)).text;
      } catch {
        return '';
      }
    }

    /** Adds `text` below the note that is already waiting, unless it is that note. */
    function receiveText(text) {
      if (text && text !== self.text) {
        self.setText(self.hasText ? `${self.text.trimEnd()}\n${text}` : text);
      }
    }

    function receiveLink(url) {
      const link = parseDeepLink(url);
      if (link) {
        receiveText(link.text);
        self.requestDestination(link.destination);
      } else {
        getRoot(self).notices.show({message: 'Larch does not recognize that link'});
      }
    }

    async function restoreNoteAndInitialLink() {
      const [storedText, initialUrl] = await Promise.all([
        readStoredText(),
        links.getInitialUrl().catch(() => null),
      ]);
      receiveText(storedText);
      if (self.hasText) {
        self.requestDestination('capture');
      }
      if (initialUrl) {
        receiveLink(initialUrl);
      }
    }

    async function appendToJournal(text) {
      const {clock, graph} = getRoot(self);
      const {documents, journals} = graph;
      const path = await journals.findJournalPath(clock.today);
      const initialText = journals.getInitialText(clock.today, path);
      const appendText = openDocument => {
        if (openDocument.state !== 'ready') {
          throw new FileError(openDocument.problem, path);
        }
        const {document} = appendBlock(openDocument.document, null, {text});
        documents.applyEdit([{openDocument, document}]);
        return openDocument;
      };
      return documents.withDocument(path, appendText, {initialText});
    }

    return {
      start() {
        const restoration = restoreNoteAndInitialLink();
        unsubscribeFromLinks = links.subscribe(url => restoration.then(() => receiveLink(url)));
        return restoration;
      },

      stop() {
        unsubscribeFromLinks?.();
      },

      /**
       * Appends the note to today's journal, and resolves with `{isSaved}`, or with null when there
       * is nothing to add. An unsaved edit stays in the journal, which retries the write. Rejects,
       * and keeps the note, when the journal cannot be read.
       */
      async addToJournal() {
        if (self.isAdding || !self.hasText) {
          return null;
        }
        const {text} = self;
        self.setAdding(true);
        try {
          const openDocument = await appendToJournal(text.trim());
          // What a link has added in the meantime remains.
          await self.setText(self.text.slice(text.trimEnd().length).trimStart());
          return {isSaved: !openDocument.isBlocked};
        } finally {
          self.setAdding(false);
        }
      },

      discard: () => self.setText(''),
    };
  });
