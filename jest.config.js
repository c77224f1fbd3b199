const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Expected dates and times in the tests are in this zone.
process.env.TZ = 'UTC';

/** Prefixes of the packages that ship ES modules or untransformed source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'nanoevents',
  'p-limit',
  'yocto-queue',
  'fast-check',
  'pure-rand',
];
const LOCALE_SETUP = '<rootDir>/tests/support/setupLocale.ts';

function getTransformOptions({ transform }) {
  return {
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** Tests that render the app or load a device library run once for each platform. */
const PLATFORM_TEST_DIRECTORIES = ['acceptance', 'screens', 'adapters'].map(
  (name) => `<rootDir>/tests/${name}/`,
);

function createPlatformProject(displayName, { watchPlugins, passWithNoTests, ...preset }) {
  return {
    ...preset,
    displayName,
    testMatch: PLATFORM_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.{ts,tsx}`),
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: [LOCALE_SETUP, '<rootDir>/tests/support/setupPlatform.ts'],
    ...getTransformOptions(preset),
  };
}

module.exports = {
  // The first rendered test of a run also transforms every route.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{mobile,dev,tests}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', ...PLATFORM_TEST_DIRECTORIES],
      setupFilesAfterEnv: [LOCALE_SETUP],
      ...getTransformOptions(iosPreset),
    },
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
