import {observable, reaction, when} from 'mobx';

import {OpenDocument} from './models/OpenDocument';

function trackMembership(set, item, isMember) {
  reaction(isMember, shouldAdd => (shouldAdd ? set.add(item) : set.delete(item)));
}

/**
 * Holds one reference-counted `OpenDocument` per path. A document stays registered while it has
 * unsaved edits, even without a holder. `getEnvironment` returns the documents' environment.
 */
export function createDocumentRegistry(getEnvironment) {
  // This map is not observable, because a component can add to it while it renders.
  const entryByPath = new Map();
  const blockedDocuments = observable.set([], {deep: false});
  const documentsWithDraft = observable.set([], {deep: false});

  function getEntry(path, {initialText = ''} = {}) {
    if (!entryByPath.has(path)) {
      const openDocument = OpenDocument.create({path, initialText}, getEnvironment());
      entryByPath.set(path, {openDocument, holderCount: 0});
      trackMembership(blockedDocuments, openDocument, () => openDocument.isBlocked);
      trackMembership(documentsWithDraft, openDocument, () => openDocument.draft !== null);
    }
    return entryByPath.get(path);
  }

  function acquireDocument(path, options) {
    const entry = getEntry(path, options);
    entry.holderCount += 1;
    return entry.openDocument;
  }

  function releaseDocument(openDocument) {
    const {path} = openDocument;
    const entry = entryByPath.get(path);
    entry.holderCount -= 1;
    if (entry.holderCount > 0) {
      return;
    }
    openDocument.commitDraft();
    openDocument.flush();
    when(
      () => openDocument.state !== 'loading' && !openDocument.hasUnsavedEdits,
      () => {
        if (entry.holderCount === 0 && entryByPath.get(path) === entry) {
          entryByPath.delete(path);
        }
      },
    );
  }

  /** Holds the documents of `paths`, each current with its file, while `callback` runs. */
  async function withDocuments(paths, callback, options) {
    const openDocuments = paths.map(path => acquireDocument(path, options));
    try {
      await Promise.all(openDocuments.map(openDocument => openDocument.whenCurrent()));
      return await callback(openDocuments);
    } finally {
      openDocuments.forEach(releaseDocument);
    }
  }

  return {
    acquire: acquireDocument,
    release: releaseDocument,
    withDocuments,
    blockedDocuments,
    documentsWithDraft,
    getDocument: (path, options) => getEntry(path, options).openDocument,
    findDocument: path => entryByPath.get(path)?.openDocument,
    listDocuments: () => [...entryByPath.values()].map(entry => entry.openDocument),
  };
}
