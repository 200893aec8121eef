import {types} from 'mobx-state-tree';

/** The one snackbar message: `{id, message, actionLabel?, onAction?}`. */
export const Notices = types
  .model('Notices')
  .volatile(() => ({current: null, shownCount: 0}))
  .actions(self => ({
    show(notice) {
      self.shownCount += 1;
      self.current = {...notice, id: self.shownCount};
    },
    /** Removes the notice `id`, unless a later notice has replaced it. */
    dismiss(id = self.shownCount) {
      if (id === self.shownCount) {
        self.current = null;
      }
    },
  }));
