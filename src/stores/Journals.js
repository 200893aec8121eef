import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import {reaction} from 'mobx';
import {getParent, getRoot, types} from 'mobx-state-tree';
import pLimit from 'p-limit';
import {formatJournalTitle} from '../format/journal_dates';
import {createPageText} from '../format/page_text';
import {listJournalFiles, locateJournalFile} from '../storage/journal_files';
import {watchJournalTemplate} from './journal_template';

const DAYS_PER_LOAD = 7;
// The list follows the index, but not at the rate of saves and indexing batches.
const REFRESH_DELAY_MS = 1000;

/** The days of the Journals screen: today, then the earlier journals that are loaded. */
export const Journals = types
  .model('Journals')
  .volatile(() => ({days: [], journalFiles: [], earlierDayLimit: DAYS_PER_LOAD}))
  .views(self => ({
    get earlierJournalFiles() {
      const {today} = getRoot(self).clock;
      return self.journalFiles.filter(({date}) => date < today);
    },
    /** Returns the text that a new journal file at `path` needs to read back as `date`. */
    getInitialText(date, path) {
      const {config} = getParent(self);
      return createPageText(formatJournalTitle(date, config), path, config);
    },
    get hasEarlierDays() {
      return self.earlierJournalFiles.length > self.earlierDayLimit;
    },
  }))
  .actions(self => ({
    setJournalFiles(journalFiles) {
      self.journalFiles = orderBy(uniqBy(journalFiles, 'date'), 'date', 'desc');
    },

    /** Shows `{date, path}` for each day. A day that is in use stays, whatever the files say. */
    showDays(dayFiles) {
      const {documents, editor} = getParent(self);
      const daysInUse = self.days.filter(
        ({openDocument}) => openDocument.hasUnsavedEdits || openDocument === editor.openDocument,
      );
      const openDay = ({date, path}) => ({
        date,
        path,
        openDocument: documents.acquire(path, {initialText: self.getInitialText(date, path)}),
      });
      const days = orderBy(uniqBy([...daysInUse, ...dayFiles], 'date'), 'date', 'desc').map(
        dayFile => self.days.find(({path}) => path === dayFile.path) ?? openDay(dayFile),
      );
      const closedDays = self.days.filter(day => !days.includes(day));
      if (closedDays.length > 0 || days.length !== self.days.length) {
        self.days = days;
        closedDays.forEach(({openDocument}) => documents.release(openDocument));
      }
    },

    raiseEarlierDayLimit() {
      self.earlierDayLimit += DAYS_PER_LOAD;
    },
  }))
  .actions(self => {
    const runExclusively = pLimit(1);
    let stopReactions = [];
    let isStopped = false;

    function showTodayAndEarlierDays(todayFile) {
      if (!isStopped) {
        self.showDays([todayFile, ...self.earlierJournalFiles.slice(0, self.earlierDayLimit)]);
      }
    }

    async function locateToday() {
      const {today} = getRoot(self).clock;
      return {date: today, path: await self.findJournalPath(today)};
    }

    /** The index knows journals in any directory; until it is complete, file names stand in. */
    async function listJournals() {
      const {files, config, index} = getParent(self);
      return index.isComplete ? index.listJournals() : listJournalFiles(files, config);
    }

    async function refresh() {
      if (isStopped) {
        return;
      }
      showTodayAndEarlierDays(await locateToday());
      await self.days[0]?.openDocument.whenLoaded();
      self.setJournalFiles(await listJournals().catch(() => self.journalFiles));
      showTodayAndEarlierDays(await locateToday());
    }

    return {
      start() {
        const {index} = getParent(self);
        const {clock} = getRoot(self);
        stopReactions = [
          reaction(() => [clock.today, getParent(self).config], self.refresh, {
            fireImmediately: true,
          }),
          reaction(() => index.isComplete && index.revision, self.refresh, {
            delay: REFRESH_DELAY_MS,
          }),
          self.watchTemplate(() => self.days[0]),
        ];
      },

      stop() {
        isStopped = true;
        stopReactions.forEach(stopReaction => stopReaction());
      },

      watchTemplate: getDay => watchJournalTemplate(getParent(self), getDay),

      refresh: () => runExclusively(refresh),

      loadEarlierDays() {
        if (self.hasEarlierDays) {
          self.raiseEarlierDayLimit();
          showTodayAndEarlierDays(self.days[0]);
        }
      },

      /** Returns the path of the journal of `date`, or the path that a new one would get. */
      async findJournalPath(date) {
        const {files, config} = getParent(self);
        const {path, hasFile} = await locateJournalFile(files, date, config);
        const knownFile = self.journalFiles.find(journalFile => journalFile.date === date);
        return hasFile || !knownFile ? path : knownFile.path;
      },
    };
  });
