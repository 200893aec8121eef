const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@op-engineering',
  '@expo',
  'expo',
  'lucide-react-native',
  'edn-data',
  'mobx',
  'node-diff3',
  'p-limit',
  'uuid',
  'yocto-queue',
];

const sharedOptions = {
  transform: {'\\.(m?js|jsx|tsx?)$': ['babel-jest', {caller: {name: 'metro', platform: 'ios'}}]},
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // Jest's resolver rejects the two-wildcard pattern in this package's export map.
  moduleNameMapper: {'^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en'},
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dev/package.json'],
};

const USER_INTERFACE_TESTS = '<rootDir>/test/(components|screens|platform)/';

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {'\\.(m?js|jsx|tsx?)$': ['babel-jest', {caller: {name: 'metro', platform}}]},
    testMatch: [`${USER_INTERFACE_TESTS}**/*.test.js`],
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // Metro resolves this entry too; the package's CommonJS build throws on a second render.
      '^react-native-draggable-flatlist$':
        '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
      // The CommonJS build of this entry has no compiled worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: [
      '<rootDir>/test/support/mock_native_modules.js',
      '<rootDir>/test/support/unmount_after_test.js',
    ],
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: [USER_INTERFACE_TESTS],
      setupFilesAfterEnv: ['<rootDir>/test/support/configure_fast_check.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
