const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  // Jest's resolver cannot match the wildcard patterns in this package's `exports`.
  '^chrono-node/en$': require.resolve('chrono-node/en'),
  // The entry that Metro uses. In the `main` entry, Babel does not recognize the gesture worklets.
  '^react-native-gesture-handler/ReanimatedSwipeable$':
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
};

/** Screens run under both platforms. So do device adapters, which import native modules. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx', '**/platform/adapters/**/*.test.ts'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper,
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeModules.ts', '<rootDir>/test/cleanup.ts'],
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.test.ts', '!**/platform/adapters/**'],
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/test/cleanup.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
