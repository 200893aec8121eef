const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser preview in dev/ has its own Metro configuration, and keeps its graphs in dev/.data.
config.resolver.blockList.push(/[\\/]dev[\\/]\.data[\\/]/);

// Inline requires evaluate a module at its first use, so that the first frame does not wait for
// every screen and library. Each use then costs a call, which the parser's loops cannot afford.
const parserDirectory = path.join(__dirname, 'src/format');
const parserPaths = fs.readdirSync(parserDirectory).map(name => path.join(parserDirectory, name));
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: {
      blockList: Object.fromEntries(parserPaths.map(parserPath => [parserPath, true])),
    },
  },
});

module.exports = config;
