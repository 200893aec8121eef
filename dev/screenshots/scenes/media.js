import {TODAY} from '../../../test/e2e/outline_actions';
import {waitForText} from '../actions';
import {defineScene} from '../define_scene';

const MEDIA_OUTLINE = `- ![Floor plan](../assets/floor_plan.png){:height 120, :width 160}
- ![Quote](../assets/quote.pdf)
- ![Door chime](../assets/door_chime.mp3)
- ![Morning light](../assets/sunrise.mp4)
- ![Damaged](../assets/damaged.mp4)
- ![Missing](../assets/missing.png)
`;
const EMBED_OUTLINE = '- {{video https://www.youtube.com/watch?v=aqz-KE-bpKQ}}\n';

const BUTTON_NAMES_BY_SCENE = {
  'media-image': /^Floor plan/,
  'media-pdf': /^Quote/,
  'media-audio': /^Door chime/,
  'media-video': /^Morning light/,
  'media-damaged': /^Damaged/,
};

async function openMediaOutline({page, preview}) {
  preview.writeSampleGraph();
  await preview.open({files: {[TODAY]: MEDIA_OUTLINE, 'assets/damaged.mp4': 'text'}});
  await waitForText(page, 'File not found');
}

defineScene('media', openMediaOutline);

for (const [sceneName, buttonName] of Object.entries(BUTTON_NAMES_BY_SCENE)) {
  defineScene(sceneName, async ({page, preview}) => {
    await openMediaOutline({page, preview});
    await page.getByRole('button', {name: buttonName}).first().click();
    await page.getByRole('button', {name: 'Back', exact: true}).waitFor();
    await page.getByRole('progressbar').first().waitFor({state: 'hidden'});
  });
}

defineScene('media-embed', async ({page, preview}) => {
  await preview.open({files: {[TODAY]: EMBED_OUTLINE}});
  await page.getByLabel('Play YouTube video').waitFor();
});

defineScene('media-embed-offline', async ({page, preview}) => {
  await preview.open({files: {[TODAY]: EMBED_OUTLINE}});
  await preview.setOnline(false);
  await waitForText(page, 'Available when online');
});
