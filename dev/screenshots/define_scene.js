import path from 'node:path';

import {test} from '../../test/e2e/support/test';
import {SELECTED_SIZES, SELECTED_THEMES} from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../.data/screenshots');
const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 12;

/** Runs in the browser. The root font size is the preview's text size setting. */
function applyDeviceStyle({insets, fontScale}) {
  const style = new CSSStyleSheet();
  style.replaceSync(`html {
    --inset-top: ${insets.top}px !important;
    --inset-bottom: ${insets.bottom}px !important;
    font-size: ${fontScale * 100}%;
  }`);
  document.adoptedStyleSheets = [style];
  window.visualViewport.dispatchEvent(new Event('resize'));
}

async function emulateSize(page, size) {
  await page.setViewportSize({width: size.width, height: size.height});
  await page.evaluate(applyDeviceStyle, size);
}

const takeScreenshot = (page, options) => page.screenshot({animations: 'disabled', ...options});

/** Waits for two equal screenshots in a row. A playing video ends the wait at MAX_POLL_COUNT. */
async function waitUntilStable(page) {
  let previousImage = await takeScreenshot(page);
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    const image = await takeScreenshot(page);
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

async function captureThemes(page, fileNamePrefix) {
  await waitUntilStable(page);
  for (const theme of SELECTED_THEMES) {
    await page.emulateMedia({colorScheme: theme.name});
    await takeScreenshot(page, {
      path: path.join(OUTPUT_DIRECTORY, `${fileNamePrefix}.${theme.name}.png`),
    });
  }
}

function defineCapture(title, sceneName, sizes, showScene) {
  test(title, async ({page, preview}) => {
    await page.setViewportSize({width: sizes[0].width, height: sizes[0].height});
    await page.addInitScript(applyDeviceStyle, sizes[0]);
    await showScene({page, preview});
    await captureThemes(page, `${sceneName}.${sizes[0].name}`);
    for (const size of sizes.slice(1)) {
      await emulateSize(page, size);
      await captureThemes(page, `${sceneName}.${size.name}`);
    }
  });
}

/** Captures what `showScene({page, preview})` leaves on the screen, resizing one page load. */
export function defineScene(name, showScene) {
  defineCapture(name, name, SELECTED_SIZES, showScene);
}

/** Loads the page once a size, for what a resize misplaces or outlasts: menus, drags, snackbars. */
export function defineTransientScene(name, showScene) {
  for (const size of SELECTED_SIZES) {
    defineCapture(`${name} (${size.name})`, name, [size], showScene);
  }
}
