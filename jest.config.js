const ESM_PACKAGE_PATTERNS = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@badrap/valita',
  '@notifee',
  '@dr.pogodin',
  '@exodus/bytes',
  'd3-[^/]+',
  'internmap',
  'htmlparser2',
  'dom[^/]+',
  'entities',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/scripts'],
    testMatch: ['**/*.test.{js,ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGE_PATTERNS.join('|')})/)`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createPlatformProject),
  // The first test of a file that renders the app also waits for Babel.
  testTimeout: 120_000,
};
