import {parseDocument} from '../format/document';
import {getFileFormat} from '../format/file_names';
import {mergeTexts} from '../outline/merge/merge_texts';
import {FileError} from '../storage/file_error';
import {compareAndWritePage, readWritablePage} from '../storage/page_writer';

/**
 * Creates the operations on whole page files. Each runs in the file's queue, stores the previous
 * text in history first, and rejects with a `FileError` without changing the file. Further codes:
 * 'unsavedEdits' when the open page cannot be saved first, 'changedOutside' on a concurrent write.
 */
export function createFileOperations({getEnvironment, findDocument, whenStarted}) {
  async function runExclusively(path, operation) {
    const {queue, undoStack} = getEnvironment();
    await whenStarted();
    const openDocument = findDocument(path);
    await openDocument?.flush();
    if (openDocument?.isBlocked) {
      throw new FileError('unsavedEdits', path);
    }
    const result = await queue.enqueue(path, operation);
    undoStack.removePath(path);
    await findDocument(path)?.checkOutsideChange({isOwnChange: true});
    return result;
  }

  function indexFile(path, file) {
    const document = parseDocument(file.text ?? '', getFileFormat(path));
    getEnvironment().updateIndex(path, document, file);
  }

  /** Replaces the file's text with `getText(text)`; null stands for no file. */
  function changeFile(path, getText, reason) {
    const {files, history} = getEnvironment();
    return runExclusively(path, async () => {
      const {text: expectedText} = await readWritablePage(files, path);
      const text = getText(expectedText);
      if (text !== expectedText) {
        await history.saveVersion({path, text: expectedText, reason});
        const {isWritten, file} = await compareAndWritePage(files, path, {expectedText, text});
        if (!isWritten) {
          throw new FileError('changedOutside', path);
        }
        indexFile(path, file);
      }
      return {previousText: expectedText, text};
    });
  }

  function swapText(path, {expectedText, text, errorCode, reason}) {
    const getText = currentText => {
      if (currentText !== expectedText) {
        throw new FileError(errorCode, path);
      }
      return text;
    };
    return changeFile(path, getText, reason);
  }

  /** Like `changeFile`, but returns `{undo}`, which rejects if the file has changed again since. */
  async function changeFileUndoably(path, getText, reason) {
    const {previousText, text} = await changeFile(path, getText, reason);
    return {
      undo: () =>
        swapText(path, {
          expectedText: text,
          text: previousText,
          errorCode: 'changedOutside',
          reason: previousText === null ? 'deleted' : 'beforeRestore',
        }),
    };
  }

  /** Adds the blocks of a sync tool's conflict copy to the original. The copy stays. */
  async function mergeConflictCopy(copyPath, originalPath) {
    const {text: mine} = await readWritablePage(getEnvironment().files, copyPath);
    const getText = theirs => mergeTexts({mine, theirs}, getFileFormat(originalPath));
    return changeFileUndoably(originalPath, getText, 'beforeMerge');
  }

  async function createFile(path, text) {
    await swapText(path, {expectedText: null, text, errorCode: 'alreadyExists'});
  }

  async function rewriteFile(path, getText, reason = 'beforeRename') {
    await changeFile(path, text => (text === null ? null : getText(text)), reason);
  }

  async function renameFile(fromPath, toPath) {
    const {files, history} = getEnvironment();
    await runExclusively(fromPath, async () => {
      const file = await readWritablePage(files, fromPath);
      await history.saveVersion({path: fromPath, text: file.text, reason: 'beforeRename'});
      await files.rename(fromPath, toPath);
      indexFile(fromPath, {text: null});
      indexFile(toPath, file);
      // The rename stands even if earlier versions remain under the old path.
      await history.moveVersions(fromPath, toPath).catch(() => {});
    });
    await findDocument(toPath)?.checkOutsideChange({isOwnChange: true});
  }

  return {
    createFile,
    deleteFile: path => changeFileUndoably(path, () => null, 'deleted'),
    mergeConflictCopy,
    renameFile,
    restoreFile: (path, text) => changeFileUndoably(path, () => text, 'beforeRestore'),
    rewriteFile,
  };
}
