import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import {types} from 'mobx-state-tree';
import {formatLocalDate} from '../utils/local_date';

/** The observable local date. Timers stop in the background, so `start` runs on each resume too. */
export const Clock = types
  .model('Clock')
  .volatile(() => ({today: formatLocalDate(new Date())}))
  .actions(self => {
    let midnightTimer = null;
    return {
      start() {
        self.stop();
        self.today = formatLocalDate(new Date());
        midnightTimer = setTimeout(self.start, startOfTomorrow() - Date.now());
      },
      stop() {
        clearTimeout(midnightTimer);
      },
    };
  });
