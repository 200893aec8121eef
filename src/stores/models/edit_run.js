import {millisecondsInMinute} from 'date-fns/constants';

const MAX_RUN_DURATION_MS = 5 * millisecondsInMinute;

/**
 * Records a run of edits to one file in page history: the text before it, and its latest text,
 * which survives a sync tool overwriting the file. A failure here never blocks a save.
 */
export function createEditRun(history, path) {
  let isBaseTextStored = false;
  let startTime = null;
  let storedText = null;

  async function storeVersion(version) {
    try {
      await history.saveVersion({path, ...version});
      return true;
    } catch {
      return false;
    }
  }

  return {
    async storeBaseText(text) {
      isBaseTextStored ||= await storeVersion({text, reason: 'beforeEdit'});
    },

    async storeEditedText(text) {
      if (text === storedText) {
        return;
      }
      if (startTime === null || Date.now() - startTime > MAX_RUN_DURATION_MS) {
        startTime = history.createVersionTime();
      }
      if (await storeVersion({text, reason: 'edited', savedAt: startTime})) {
        storedText = text;
      }
    },

    /** Starts a new run, after the file changed by other means. */
    restart() {
      isBaseTextStored = false;
      startTime = null;
      storedText = null;
    },
  };
}
