import {TODAY} from '../../../test/e2e/outline_actions';
import {openSampleGraph, pressButton, stallRequests, waitForText} from '../actions';
import {defineScene} from '../define_scene';
import {DEEP_OUTLINE, INTERNATIONAL_OUTLINE} from '../long_content';

defineScene('journals', async ({page, preview}) => {
  await openSampleGraph({page, preview});
});

defineScene('journals-empty', async ({page, preview}) => {
  await preview.open({files: {}});
  await waitForText(page, 'A fresh page every day');
});

defineScene('journals-loading', async ({page, preview}) => {
  await stallRequests(page, 'graphs/read', TODAY);
  await preview.open({files: {[TODAY]: '- Oak worktop\n'}});
  await waitForText(page, 'Mar 12th, 2025');
});

defineScene('journals-deep', async ({page, preview}) => {
  await preview.open({files: {[TODAY]: DEEP_OUTLINE}});
  await waitForText(page, 'Level 1 ');
});

defineScene('journals-international', async ({page, preview}) => {
  await preview.open({files: {[TODAY]: INTERNATIONAL_OUTLINE}});
  await waitForText(page, '明日は');
});

defineScene('journals-calendar', async ({page, preview}) => {
  await openSampleGraph({page, preview});
  await pressButton(page, 'Go to date');
  await waitForText(page, 'March 2025');
});

defineScene('capture', async ({page, preview}) => {
  await preview.open({files: {}, link: 'larch://capture?text=Buy%20twine'});
  await waitForText(page, 'New note');
});

defineScene('capture-discard', async ({page, preview}) => {
  await preview.open({files: {}, link: 'larch://capture?text=Buy%20twine'});
  await pressButton(page, 'Close');
});
