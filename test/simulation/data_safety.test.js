import fc from 'fast-check';
import {stopTimers} from '../support/open_test_page';
import {Schedule} from './schedule';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 40);
const SEED = Number(process.env.SCHEDULE_SEED ?? 1);
const TIMEOUT_MS = 60000 + SCHEDULE_COUNT * 1000;

test(
  `${SCHEDULE_COUNT} random schedules lose no text and damage no file`,
  async () => {
    stopTimers({now: new Date(2025, 2, 12, 10)});
    const counts = {};
    await fc.assert(
      fc.asyncProperty(fc.infiniteStream(fc.noBias(fc.nat()), {noHistory: true}), numbers =>
        new Schedule(numbers, counts).run(),
      ),
      {numRuns: SCHEDULE_COUNT, seed: SEED},
    );
    if (process.env.SCHEDULE_COUNT) {
      console.info(counts);
    }
    expect(counts.replaceOutsideVersion).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);
