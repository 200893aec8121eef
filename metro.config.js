const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser preview in dev/ has its own Metro configuration, and keeps its graphs in dev/.data.
config.resolver.blockList.push(/[\\/]dev[\\/]\.data[\\/]/);

module.exports = config;
