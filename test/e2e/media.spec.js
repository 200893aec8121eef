import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from './support/test';

const JOURNAL_PATH = 'journals/2025_03_12.md';
const YOUTUBE_JOURNAL = '- {{video https://www.youtube.com/watch?v=aqz-KE-bpKQ}}\n- notes\n';

const getSamplePath = name => path.join(__dirname, '../../dev/sample_graph/assets', name);

async function insertFile(page, sourceLabel, file) {
  await page.getByRole('button', {name: 'Add a block'}).click();
  await page.getByRole('button', {name: 'Insert media'}).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: sourceLabel}).click();
  await (await fileChooser).setFiles(file);
}

async function insertAndOpenSample(page, name) {
  await insertFile(page, 'Import a file', getSamplePath(name));
  await expect(page.getByRole('textbox', {name: 'Block text'})).toHaveValue(/assets/);
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('button', {name}).click();
}

test('a photo is copied into assets and linked in Markdown', async ({page, preview}) => {
  await preview.open({files: {}});
  await insertFile(page, 'Photo library', getSamplePath('floor_plan.png'));

  await expect
    .poll(() => preview.readFile(JOURNAL_PATH))
    .toMatch(/^- !\[floor_plan\.png\]\(\.\.\/assets\/floor_plan_\d+_0\.png\)\n$/);
  const [assetPath] = preview.listFiles();
  expect(fs.readFileSync(preview.getPath(assetPath))).toEqual(
    fs.readFileSync(getSamplePath('floor_plan.png')),
  );
});

test('a file is linked in Org', async ({page, preview}) => {
  await preview.open({files: {'logseq/config.edn': '{:preferred-format :org}'}});
  await insertFile(page, 'Import a file', getSamplePath('quote.pdf'));

  await expect
    .poll(() => preview.readFile('journals/2025_03_12.org'))
    .toMatch(/^\* \[\[\.\.\/assets\/quote_\d+_0\.pdf\]\[quote\.pdf\]\]\n$/);
});

test('an inserted image opens in the viewer', async ({page, preview}) => {
  await preview.open({files: {}});
  await insertAndOpenSample(page, 'floor_plan.png');

  await expect(page.getByLabel('floor_plan.png', {exact: true})).toBeVisible();
});

test('an inserted PDF opens with its page count', async ({page, preview}) => {
  await preview.open({files: {}});
  await insertAndOpenSample(page, 'quote.pdf');

  await expect(page.getByText(/^Page 1 of \d+$/)).toBeVisible();
});

for (const name of ['sunrise.mp4', 'door_chime.mp3']) {
  test(`an inserted ${name} loads in the player`, async ({page, preview}) => {
    await preview.open({files: {}});
    await insertAndOpenSample(page, name);

    await expect
      .poll(() => page.locator('video').evaluate(video => video.duration))
      .toBeGreaterThan(0);
  });
}

async function openFinishedAudio(page, preview) {
  await preview.open({
    files: {
      [JOURNAL_PATH]: '- ![chime](../assets/chime.mp3)\n',
      'assets/chime.mp3': fs.readFileSync(getSamplePath('door_chime.mp3')),
    },
  });
  await page.getByRole('button', {name: 'chime, Audio'}).click();
  await page.getByRole('button', {name: 'Play', exact: true}).waitFor();
}

test('audio that has ended returns to its start', async ({page, preview}) => {
  await openFinishedAudio(page, preview);

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:00 of 0:03');
});

test('a tap on the middle of the seek bar seeks to half the audio', async ({page, preview}) => {
  await openFinishedAudio(page, preview);
  await page.getByRole('slider').click();

  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime / video.duration))
    .toBeCloseTo(0.5, 1);
});

test('a wide image keeps its aspect ratio in a narrower row', async ({page, preview}) => {
  await preview.open({
    files: {
      [JOURNAL_PATH]: '- ![plan](../assets/plan.png){:height 200, :width 800}\n',
      'assets/plan.png': fs.readFileSync(getSamplePath('floor_plan.png')),
    },
  });

  const {width, height} = await page.getByRole('button', {name: 'plan, image'}).boundingBox();
  expect(width / height).toBeCloseTo(4, 1);
});

test('an image with spaces, %, # and CJK in its name is shown', async ({page, preview}) => {
  await preview.open({
    files: {
      [JOURNAL_PATH]: '- ![plan](../assets/陶 50% #2.png)\n',
      'assets/陶 50% #2.png': fs.readFileSync(getSamplePath('floor_plan.png')),
    },
  });

  const image = page.getByRole('button', {name: 'plan, image'}).locator('img');
  await expect.poll(() => image.evaluate(element => element.naturalWidth)).toBeGreaterThan(0);
});

test('a missing asset shows a placeholder', async ({page, preview}) => {
  await preview.open({files: {[JOURNAL_PATH]: '- ![plan](../assets/plan.png)\n'}});

  await expect(page.getByText('File not found')).toBeVisible();
});

test('a link that leaves the graph is refused', async ({page, preview}) => {
  await preview.open({files: {[JOURNAL_PATH]: '- ![plan](../../Other/plan.png)\n'}});

  await expect(page.getByText('This file is outside the graph')).toBeVisible();
});

test('a damaged video shows an error in the viewer', async ({page, preview}) => {
  await preview.open({
    files: {[JOURNAL_PATH]: '- ![clip](../assets/clip.mp4)\n', 'assets/clip.mp4': 'text'},
  });
  await page.getByRole('button', {name: 'clip, Video'}).click();

  await expect(page.getByText('This file could not be opened')).toBeVisible();
});

test('a remote image is a link and is not fetched', async ({page, preview}) => {
  await preview.open({files: {[JOURNAL_PATH]: '- ![plan](https://example.com/plan.png)\n'}});

  await expect(page.getByRole('button', {name: 'example.com/plan.png'})).toBeVisible();
});

test('offline, an embed shows a placeholder and the page stays editable', async ({
  page,
  preview,
}) => {
  await preview.open({files: {[JOURNAL_PATH]: YOUTUBE_JOURNAL}});
  await preview.setOnline(false);
  await expect(page.getByText('Available when online')).toBeVisible();
  await page.getByText('notes', {exact: true}).click();
  await page.keyboard.type(' offline');

  await expect.poll(() => preview.readFile(JOURNAL_PATH)).toContain('- notes offline\n');
});

test('an embed recovers when the connection returns', async ({page, preview}) => {
  await preview.open({files: {[JOURNAL_PATH]: YOUTUBE_JOURNAL}});
  await preview.setOnline(false);
  await expect(page.getByText('Available when online')).toBeVisible();
  await preview.setOnline(true);

  await expect(page.getByRole('button', {name: 'Play YouTube video'})).toBeVisible();
});

test('the player loads after a tap', async ({page, preview}) => {
  await preview.open({files: {[JOURNAL_PATH]: YOUTUBE_JOURNAL}});
  await preview.stubVideoPlayer();
  await page.getByRole('button', {name: 'Play YouTube video'}).click();

  await expect(page.frameLocator('iframe').getByText('Test player')).toBeVisible();
});

test('the player stops when its screen is left', async ({page, preview}) => {
  await preview.open({files: {[JOURNAL_PATH]: YOUTUBE_JOURNAL}});
  await preview.stubVideoPlayer();
  await page.getByRole('button', {name: 'Play YouTube video'}).click();
  await page.locator('iframe').waitFor();
  await page.getByLabel('Settings', {exact: true}).click();

  await expect(page.locator('iframe')).toHaveCount(0);
});

test('a player that fails to load shows the placeholder', async ({page, preview}) => {
  await preview.open({files: {[JOURNAL_PATH]: YOUTUBE_JOURNAL}});
  await preview.stubVideoPlayer({shouldFail: true});
  await page.getByRole('button', {name: 'Play YouTube video'}).click();

  await expect(page.getByText('Available when online')).toBeVisible();
});
