import {execFileSync} from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Builds the preview once a run, unless PREVIEW_BUILD_DIRECTORY names an existing build. */
export default function buildPreview() {
  if (process.env.PREVIEW_BUILD_DIRECTORY) {
    return;
  }
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dev/.data/build');
  execFileSync(
    process.execPath,
    ['scripts/expo.js', 'export', 'dev', '--platform', 'web', '--output-dir', outputDirectory],
    {cwd: PROJECT_DIRECTORY, stdio: 'inherit'},
  );
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
}
