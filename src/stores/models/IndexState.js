import isEqual from 'lodash/isEqual';
import {types} from 'mobx-state-tree';

/** What the screens observe about a graph's index. */
export const IndexState = types
  .model('IndexState')
  .volatile(() => ({
    /** Grows whenever a query could give another result. */
    revision: 0,
    /** Whether every file that the latest scan found is indexed. */
    isComplete: false,
    isSynchronizing: false,
    progress: null,
    /** Why the latest synchronization or update failed, until a synchronization succeeds. */
    error: null,
    pageCount: 0,
    blockCount: 0,
    fileProblems: [],
    unreadableDirectories: [],
  }))
  .views(self => ({
    /** `{path, code}`, with `otherPath` for 'duplicateTitle' and `originalPath` for 'conflictCopy'. */
    get problems() {
      const directoryProblems = self.unreadableDirectories.map(path => ({
        path,
        code: 'unreadable',
      }));
      return [...directoryProblems, ...self.fileProblems];
    },
  }))
  .actions(self => ({
    setState(state) {
      Object.entries(state)
        .filter(([name, value]) => !isEqual(self[name], value))
        .forEach(([name, value]) => {
          self[name] = value;
        });
    },
  }));
