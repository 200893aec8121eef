// A layer imports only from the layers that follow it.
const LAYERS = [
  ['screens'],
  ['components'],
  ['stores', 'theme'],
  ['storage', 'database'],
  ['outline', 'query'],
  ['format'],
  ['utils'],
];

const toSourcePaths = directories => directories.map(directory => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

const ARRAY_METHODS_ABSENT_FROM_HERMES = ['toSorted', 'toReversed', 'toSpliced'];
const GLOBALS_ABSENT_FROM_HERMES = ['TextDecoder', 'crypto', 'Buffer', 'structuredClone'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['!.*.js', 'android/', 'ios/', 'build/'],
  rules: {
    'no-nested-ternary': 'error',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['index.js', 'src/**'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {target: toSourcePaths(LAYERS.flat()), from: './src/platform'},
              {target: ['./src', './index.js'], from: ['./dev', './test', './bench']},
            ],
          },
        ],
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...GLOBALS_ABSENT_FROM_HERMES,
          ...NETWORK_GLOBALS,
          ...BROWSER_GLOBALS,
        ],
        'no-restricted-properties': [
          'error',
          {object: 'Intl', property: 'Segmenter'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          ...ARRAY_METHODS_ABSENT_FROM_HERMES.map(property => ({property})),
        ],
      },
    },
    {
      files: ['src/{format,outline,query,utils}/**'],
      rules: {
        'no-restricted-imports': ['error', {patterns: ['react*', '@react*', 'mobx*', 'node:*']}],
      },
    },
    {
      files: ['*.config.js', '{bench,dev,scripts,test}/**'],
      env: {node: true},
    },
    {
      files: ['test/**'],
      env: {jest: true},
    },
    {
      files: ['{bench,dev,scripts,test/e2e}/**'],
      env: {browser: true},
    },
  ],
};
