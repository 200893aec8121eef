const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const projectDirectory = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = ['src', 'node_modules'].map(name => path.join(projectDirectory, name));
config.resolver.blockList.push(/[\\/]dev[\\/]\.data[\\/]/);
config.transformer.extendsBabelConfigPath = path.join(projectDirectory, 'babel.config.js');

/** Serves files and SQLite from Metro's own port. */
function addBackend(metroMiddleware) {
  require('./register_babel');
  const {createBackend} = require('./server/backend');
  const {prepareDirectories} = require('./server/directories');
  const directories = prepareDirectories(process.env.DOCUMENTS_DIRECTORY);
  return createBackend(directories).use(metroMiddleware);
}

// `expo export` builds the middleware too, and must not seed the sample graph.
if (process.argv.includes('start')) {
  config.server.enhanceMiddleware = addBackend;
}

module.exports = config;
