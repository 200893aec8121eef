import {addDays} from 'date-fns/addDays';
import {formatLocalDate, parseLocalDate} from '../utils/local_date';

// A section key is one of these constants or a `yyyy-MM-dd` date.
export const OVERDUE_SECTION = 'overdue';
/** Closed tasks whose dates have all passed. */
export const PAST_SECTION = 'past';
export const UNDATED_SECTION = 'undated';

const UPCOMING_DAY_COUNT = 7;

export const TASK_STATES_BY_FILTER = {
  open: ['TODO', 'LATER', 'DOING', 'NOW'],
  notStarted: ['TODO', 'LATER'],
  inProgress: ['DOING', 'NOW'],
  done: ['DONE'],
  canceled: ['CANCELED'],
  all: ['TODO', 'LATER', 'DOING', 'NOW', 'DONE', 'CANCELED'],
};

/** Returns the agenda's section keys in display order. */
export function listSectionKeys(today) {
  const dates = Array.from({length: UPCOMING_DAY_COUNT + 1}, (_, dayCount) =>
    formatLocalDate(addDays(parseLocalDate(today), dayCount)),
  );
  return [OVERDUE_SECTION, ...dates, PAST_SECTION, UNDATED_SECTION];
}
