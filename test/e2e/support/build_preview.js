import {execFileSync} from 'node:child_process';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../../dev');

/** Builds the preview once a run, unless PREVIEW_BUILD_DIRECTORY names an existing build. */
export default function buildPreview() {
  if (process.env.PREVIEW_BUILD_DIRECTORY) {
    return;
  }
  const outputDirectory = path.join(PREVIEW_DIRECTORY, '.data/build');
  execFileSync(
    process.execPath,
    ['../scripts/expo.js', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    // Standard output stays free for the caller's results.
    {cwd: PREVIEW_DIRECTORY, stdio: ['ignore', process.stderr, process.stderr]},
  );
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
}
