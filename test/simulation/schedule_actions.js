import {appendBlock} from '../../src/outline/append_block';
import {getEditableText} from '../../src/format/block_edits';
import {selectBlock} from '../../src/outline/selection';
import {transferBlocks} from '../../src/outline/transfer_blocks';
import {FileError} from '../../src/storage/file_error';
import {GRAPH_NAME} from '../support/open_test_graph';

// Every edit adds a unique token, so a token that is found nowhere is lost text.

export const PAGE_PATHS = ['pages/a.md', 'pages/b.org', 'journals/2020_01_01.md'];

function ignoreFileError(error) {
  if (!(error instanceof FileError)) {
    throw error;
  }
}

/** Returns a random page that can be edited now, or undefined. */
function pickReadyPage({pick, openDocuments}) {
  return pick([...openDocuments.values()].filter(({state}) => state === 'ready'));
}

function openPage({pick, openDocuments, process}) {
  const path = pick(PAGE_PATHS);
  if (!openDocuments.has(path)) {
    openDocuments.set(path, process.app.graph.documents.acquire(path));
  }
}

function closePage({pick, openDocuments, process}) {
  const path = pick(PAGE_PATHS);
  if (openDocuments.has(path)) {
    process.app.graph.documents.release(openDocuments.get(path));
    openDocuments.delete(path);
  }
}

function addBlock(schedule) {
  const openDocument = pickReadyPage(schedule);
  if (openDocument) {
    const {document} = appendBlock(openDocument.document, null, {text: schedule.typeToken()});
    schedule.process.app.graph.documents.applyEdit([{openDocument, document}]);
  }
}

function typeText(schedule) {
  const page = pickReadyPage(schedule);
  const block = page && schedule.pick(page.document.blocks);
  if (block) {
    const text = page.draft?.blockKey === block.key ? page.draft.text : getEditableText(block);
    page.setDraft(block.key, `${text} ${schedule.typeToken()}`);
  }
}

function moveBlock(schedule) {
  const [source, destination] = [pickReadyPage(schedule), pickReadyPage(schedule)];
  if (source === destination || source.document.blocks.length === 0) {
    return;
  }
  [source, destination].forEach(page => page.commitDraft());
  const selection = selectBlock(schedule.pick(source.document.blocks).key);
  const result = transferBlocks(source.document, selection, destination.document, {
    afterKey: null,
    depth: 0,
  });
  schedule.process.app.graph.documents.applyEdit([
    {openDocument: destination, document: result.targetDocument},
    {openDocument: source, document: result.sourceDocument},
  ]);
}

async function sendToBackground(schedule) {
  const {process} = schedule;
  const tokens = [...schedule.unflushedTokens];
  await process.app.suspend();
  if (!process.state.isTerminated) {
    tokens.forEach(schedule.markFlushed);
  }
}

function resume({process}) {
  return process.app.resume().catch(ignoreFileError);
}

function resolveConflict(choices) {
  return ({pick, process}) => {
    const page = pick(process.app.graph.documents.conflictedDocuments);
    return page?.[pick(choices)]().catch(ignoreFileError);
  };
}

async function undoOrRedo(schedule) {
  // Undo removes text on purpose, so tokens of this process are no longer required.
  schedule.releaseProcessTokens();
  await schedule.process.app.graph.documents[schedule.pick(['undo', 'undo', 'redo'])]();
}

function deletePage({pick, process}) {
  return process.app.graph.documents.deleteFile(pick(PAGE_PATHS)).catch(ignoreFileError);
}

function rewritePage({pick, process}) {
  const {documents} = process.app.graph;
  return documents
    .rewriteFile(pick(PAGE_PATHS), text => text.replace(/\n/, ' renamed\n'))
    .catch(ignoreFileError);
}

function renamePage({pick, process}) {
  const {documents} = process.app.graph;
  return documents
    .renameFile(PAGE_PATHS[0], pick(['pages/c.md', 'pages/d.md']))
    .catch(ignoreFileError);
}

/** `getText(text, line)` gives the new text of a random page, or null to delete it. */
function changeOutside(getText) {
  return schedule => {
    const path = `${GRAPH_NAME}/${schedule.pick(PAGE_PATHS)}`;
    const line = `${path.endsWith('.org') ? '*' : '-'} ${schedule.createToken()}\n`;
    schedule.writeOutside(path, getText(schedule.graphFiles.getText(path) ?? '', line));
  };
}

const COMMON_ACTIONS = {
  openPage,
  openAnotherPage: openPage,
  closePage,
  addBlock,
  typeText,
  sendToBackground,
  resume,
  appendOutside: changeOutside((text, line) => text.replace(/[^\n]$/, '$&\n') + line),
};

const DISCARDING_ACTIONS = {
  ...COMMON_ACTIONS,
  moveBlock,
  deletePage,
  renamePage,
  rewritePage,
  resolveConflict: resolveConflict(['keepMine', 'keepTheirs', 'keepBoth']),
  overwriteOutside: changeOutside((text, line) => line),
  deleteOutside: changeOutside(() => null),
};

const keepBoth = resolveConflict(['keepBoth']);

/**
 * A schedule follows one profile. With `isAdditive` no action discards text, so every token must
 * end in a page file; otherwise history counts too.
 */
export const PROFILES = [
  {name: 'additive', isAdditive: true, actions: {...COMMON_ACTIONS, moveBlock, keepBoth}},
  {name: 'discarding', actions: DISCARDING_ACTIONS},
  {name: 'undoing', actions: {...DISCARDING_ACTIONS, undoOrRedo}},
  {name: 'fullDisk', failsPrivateWrites: true, actions: {...COMMON_ACTIONS, keepBoth}},
];
