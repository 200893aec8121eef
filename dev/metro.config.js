const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const projectDirectory = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = ['src', 'node_modules'].map(name => path.join(projectDirectory, name));
config.resolver.blockList.push(/[\\/]dev[\\/]\.data[\\/]/);
config.transformer.extendsBabelConfigPath = path.join(projectDirectory, 'babel.config.js');

// Files and SQLite are served from Metro's own port.
config.server.enhanceMiddleware = metroMiddleware => {
  require('./register_babel');
  const {createBackend} = require('./server/backend');
  const {prepareDirectories} = require('./server/directories');
  const directories = prepareDirectories(process.env.DOCUMENTS_DIRECTORY);
  return createBackend(directories).use(metroMiddleware);
};

module.exports = config;
