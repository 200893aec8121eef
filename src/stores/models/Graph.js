import isEqual from 'lodash/isEqual';
import {getEnv, types} from 'mobx-state-tree';
import pLimit from 'p-limit';
import {readConfig, writeConfigValue} from '../../storage/graph_config';
import {createScopedFiles} from '../../storage/scoped_files';
import {Assets} from '../Assets';
import {Documents} from '../Documents';
import {Editor} from '../Editor';
import {History} from '../History';
import {Index} from '../Index';
import {Journals} from '../Journals';
import {Pages} from '../Pages';
import {Queries} from '../Queries';
import {References} from '../References';
import {Renaming} from '../Renaming';
import {Suggestions} from '../Suggestions';
import {Tasks} from '../Tasks';

/** An open graph: its files, its config, and the stores that work on them. */
export const Graph = types
  .model('Graph', {
    name: types.string,
    assets: types.optional(Assets, {}),
    documents: types.optional(Documents, {}),
    editor: types.optional(Editor, {}),
    history: types.optional(History, {}),
    index: types.optional(Index, {}),
    journals: types.optional(Journals, {}),
    pages: types.optional(Pages, {}),
    queries: types.optional(Queries, {}),
    references: types.optional(References, {}),
    renaming: types.optional(Renaming, {}),
    suggestions: types.optional(Suggestions, {}),
    tasks: types.optional(Tasks, {}),
  })
  .volatile(self => {
    const {graphFiles, privateFiles} = getEnv(self).services;
    return {
      files: createScopedFiles(graphFiles, self.name),
      privateFiles: createScopedFiles(privateFiles, `graphs/${self.name}`),
      config: null,
      configProblem: null,
      isMissing: false,
    };
  })
  .actions(self => ({
    setConfigState({config, configProblem}) {
      // An equal config keeps its identity, so that nothing derived from it is computed again.
      if (!isEqual(config, self.config)) {
        self.config = config;
      }
      self.configProblem = configProblem;
    },
    setMissing(isMissing) {
      self.isMissing = isMissing;
    },
  }))
  .actions(self => {
    const runExclusively = pLimit(1);

    async function reloadConfig() {
      self.setConfigState(await readConfig(self.files));
    }

    return {
      start() {
        self.documents.start();
        self.journals.start();
        self.index.start();
        self.renaming.start();
      },

      async close() {
        self.renaming.close();
        self.editor.stopEditing();
        self.journals.stop();
        self.tasks.releaseRows();
        await self.documents.close();
        await self.index.close();
      },

      /**
       * Looks for outside changes: the config and the open pages first, then the whole graph. Open
       * pages are read even when mtime and size are equal; with `isResuming`, only displayed ones.
       */
      async rescan({isResuming = false} = {}) {
        const directory = await self.files.stat('').catch(() => null);
        self.setMissing(directory === null);
        if (self.isMissing) {
          return;
        }
        await runExclusively(reloadConfig);
        await self.documents.checkOutsideChanges(
          isResuming ? self.editor.displayedDocuments : undefined,
        );
        self.assets.invalidate();
        await self.index.synchronize();
        await self.journals.refresh();
      },

      /** Changes one value of config.edn. Rejects when the file cannot be read or written. */
      updateConfig(ednKey, value) {
        return runExclusively(async () => {
          await writeConfigValue(self.files, ednKey, value);
          await reloadConfig();
        });
      },
    };
  });
