// Builds the Hermes bytecode of both phone apps into build/bundle, and checks what needs no SDK:
// that it holds no development code, and that every native library is autolinked.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(bench|dev|test|node_modules\/react-native-web)\//;

function runNode(args, stdout) {
  const stdio = ['ignore', stdout, 'inherit'];
  return execFileSync(process.execPath, args, {cwd: PROJECT_DIRECTORY, stdio});
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function hasNativeCode(packageName, platform) {
  const fileNames = fs.readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName));
  return platform === 'ios'
    ? fileNames.some(name => name.endsWith('.podspec'))
    : fileNames.includes('android');
}

function checkAutolinking(platform) {
  const command = [require.resolve('expo/bin/autolinking'), 'react-native-config'];
  const config = JSON.parse(runNode([...command, '--platform', platform, '--json'], 'pipe'));
  const unlinkedPackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name, platform) && !config.dependencies[name],
  );
  assert.deepEqual(unlinkedPackages, [], `Not autolinked on ${platform}: ${unlinkedPackages}`);
  console.log(
    `${platform}: ${Object.keys(config.dependencies).length} native libraries autolinked`,
  );
}

function buildBundle(platform) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build/bundle', platform);
  const options = ['--platform', platform, '--output-dir', outputDirectory, '--source-maps'];
  runNode(['scripts/expo.js', 'export', ...options], 'inherit');
  const {fileMetadata} = readJson(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

function checkBundle(bundlePath, platform) {
  assert.equal(path.extname(bundlePath), '.hbc', `${bundlePath} is not Hermes bytecode`);
  const {sources} = readJson(`${bundlePath}.map`);
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE.test(source));
  assert.ok(sources.includes('/index.js'), 'The source map has no project-relative paths to check');
  assert.deepEqual(developmentSources, [], `Development code is bundled: ${developmentSources}`);
  const megabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of bytecode from ${sources.length} modules`);
}

for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  checkBundle(buildBundle(platform), platform);
}
