import {expect, test as baseTest} from '@playwright/test';

import {createPreview} from './preview';
import {startPreviewServer} from './preview_server';

/**
 * Gives each test a `preview` with its own server and directories. The test fails on a console
 * error or warning, an uncaught error, or a request that leaves the preview's origin.
 */
export const test = baseTest.extend({
  preview: async ({page}, runTest, testInfo) => {
    const server = await startPreviewServer(process.env.PREVIEW_BUILD_DIRECTORY);
    const preview = createPreview(page, server);
    await runTest(preview);

    const problems = preview.listProblems();
    if (testInfo.status !== testInfo.expectedStatus) {
      await page.screenshot({path: testInfo.outputPath('failure.png')});
    }
    await page.close();
    await server.stop();
    expect(problems).toEqual([]);
  },
});

export {expect};
