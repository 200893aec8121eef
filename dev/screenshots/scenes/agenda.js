import {TODAY} from '../../../test/e2e/outline_actions';
import {
  openSampleGraph,
  openTab,
  pressButton,
  stallRequests,
  swipeLeft,
  waitForText,
} from '../actions';
import {defineScene, defineTransientScene} from '../define_scene';
import {LONG_FILES} from '../long_content';

async function openAgenda({page, preview}, files) {
  await openSampleGraph({page, preview}, files);
  await openTab(page, 'Agenda');
  await waitForText(page, 'Overdue');
}

defineScene('agenda', async ({page, preview}) => {
  await openAgenda({page, preview});
});

defineScene('agenda-long', async ({page, preview}) => {
  await openAgenda({page, preview}, LONG_FILES);
});

defineScene('agenda-empty', async ({page, preview}) => {
  await preview.open({files: {}});
  await openTab(page, 'Agenda');
  await waitForText(page, 'Nothing is due');
});

defineScene('agenda-loading', async ({page, preview}) => {
  await openSampleGraph({page, preview});
  await stallRequests(page, 'databases/execute');
  await openTab(page, 'Agenda');
});

defineTransientScene('agenda-swipe', async ({page, preview}) => {
  await openAgenda({page, preview});
  await swipeLeft(page, page.getByRole('checkbox', {name: /Renew the passport/}));
});

defineScene('agenda-repeating-date', async ({page, preview}) => {
  await preview.open({
    files: {[TODAY]: '- TODO Water\n  SCHEDULED: <2025-03-13 Thu 07:30 .+2w>\n'},
  });
  await pressButton(page, /tomorrow/i);
});
