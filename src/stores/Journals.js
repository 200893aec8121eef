import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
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
// The paths of this many further days are known, so that scrolling does not wait for a query.
const PREFETCHED_DAY_COUNT = 50;
// The list follows the index, but not at the rate of saves and indexing batches.
const REFRESH_DELAY_MS = 1000;

/** The days of the Journals screen: today, then the earlier journals that are loaded. */
export const Journals = types
  .model('Journals')
  .volatile(() => ({
    days: [],
    /** `{date, path}` of the latest journals up to today, latest first. */
    journalFiles: [],
    earlierDayLimit: DAYS_PER_LOAD,
  }))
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
      self.journalFiles = journalFiles;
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
    // Locating today's file takes a `stat` per possible name, so a save does not repeat it.
    let locatedToday = null;
    let listingPromise = null;

    function findKnownPath({date, path, hasFile}) {
      const knownFile = self.journalFiles.find(journalFile => journalFile.date === date);
      return hasFile || !knownFile ? path : knownFile.path;
    }

    function showTodayAndEarlierDays() {
      if (!isStopped) {
        const todayFile = {date: locatedToday.date, path: findKnownPath(locatedToday)};
        self.showDays([todayFile, ...self.earlierJournalFiles.slice(0, self.earlierDayLimit)]);
      }
    }

    /**
     * The index knows journals in any directory. File names stand in while it has none yet or is
     * being built, which leaves gaps.
     */
    async function listJournals({lastDate, limit} = {}) {
      const {files, config, index} = getParent(self);
      const isUsable = index.progress === null && index.error === null;
      const journals = isUsable ? await index.listJournals({lastDate, limit}).catch(noop) : null;
      if (journals && (index.isComplete || journals.length > 0)) {
        return journals;
      }
      listingPromise ??= listJournalFiles(files, config);
      const journalFiles = await listingPromise;
      return journalFiles.filter(({date}) => !lastDate || date <= lastDate).slice(0, limit);
    }

    async function updateEarlierDays() {
      if (isStopped) {
        return;
      }
      const limit = self.earlierDayLimit + PREFETCHED_DAY_COUNT;
      const range = {lastDate: locatedToday.date, limit};
      self.setJournalFiles(await listJournals(range).catch(() => self.journalFiles));
      showTodayAndEarlierDays();
    }

    async function refreshDays() {
      if (isStopped) {
        return;
      }
      const {files, config} = getParent(self);
      listingPromise = null;
      locatedToday = await locateJournalFile(files, getRoot(self).clock.today, config);
      showTodayAndEarlierDays();
      await self.days[0]?.openDocument.whenLoaded();
      await updateEarlierDays();
    }

    const queueUpdate = () => runExclusively(updateEarlierDays);

    return {
      start() {
        const {index} = getParent(self);
        const {clock} = getRoot(self);
        stopReactions = [
          reaction(() => [clock.today, getParent(self).config], self.refresh, {
            fireImmediately: true,
          }),
          reaction(() => [index.isComplete, index.progress === null], queueUpdate, {
            equals: isEqual,
          }),
          reaction(() => index.isComplete && index.revision, queueUpdate, {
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

      refresh: () => runExclusively(refreshDays),

      loadEarlierDays() {
        if (self.hasEarlierDays) {
          self.raiseEarlierDayLimit();
          showTodayAndEarlierDays();
          queueUpdate();
        }
      },

      /** Resolves with the date of every journal with content, latest first. */
      async listJournalDates() {
        return (await listJournals()).map(({date}) => date);
      },

      /** Returns the path of the journal of `date`, or the path that a new one would get. */
      async findJournalPath(date) {
        const {files, config} = getParent(self);
        return findKnownPath(await locateJournalFile(files, date, config));
      },
    };
  });
