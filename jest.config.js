// Dates must read the same in every time zone, so the tests run in one that is behind UTC.
process.env.TZ = 'America/Chicago';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'iconsax-react-nativejs',
];

const APP_SOURCE_PATTERN = String.raw`^(?!.*(/node_modules/|\.test\.)).*/src/.+\.tsx?$`;

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['<rootDir>/test/faults/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // jest-expo does not read `experiments.reactCompiler`, and the tests must run what ships.
    transform: {
      [APP_SOURCE_PATTERN]: [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
