const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// These packages ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'd3-',
  'internmap',
];

const SOURCE_PATTERN = '\\.[jt]sx?$';

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist', '<rootDir>/dev/output'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createPlatformProject(preset) {
  // watchPlugins is valid only at the top level of a Jest configuration.
  const { watchPlugins, ...projectPreset } = preset;
  // The bundles are built with React Compiler, so the tests run the same compiled components.
  const [transformer, { caller }] = preset.transform[SOURCE_PATTERN];
  const sourceTransform = [transformer, { caller: { ...caller, supportsReactCompiler: true } }];
  return {
    ...projectPreset,
    ...sharedConfig,
    moduleNameMapper: { ...preset.moduleNameMapper, ...sharedConfig.moduleNameMapper },
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: sourceTransform,
      '\\.mjs$': sourceTransform,
    },
    testMatch: ['<rootDir>/{app,components,hooks,services,test/acceptance}/**/*.test.js'],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPlatform.js'],
  };
}

// The logic project runs in UTC. These test files also run on either side of it.
const DATE_TEST_FILES = [
  '<rootDir>/domain/**/{buckets,budgets,dateFormatting,dates,pacing,reportingPeriod}.test.js',
  '<rootDir>/domain/entries/{dailyLog,distribution,entryForm}.test.js',
  '<rootDir>/database/aggregates.test.js',
];

function createTimeZoneProject(timeZone, testMatch = DATE_TEST_FILES) {
  return {
    ...sharedConfig,
    transform: { '\\.m?js$': 'babel-jest' },
    displayName: timeZone,
    testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    testMatch,
  };
}

module.exports = {
  // The first test of a cold run also transforms React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...createTimeZoneProject('UTC', [
        '<rootDir>/{constants,domain,database,dev,test/config}/**/*.test.js',
      ]),
      displayName: 'logic',
    },
    createTimeZoneProject('America/Los_Angeles'),
    createTimeZoneProject('Pacific/Auckland'),
    createPlatformProject(iosPreset),
    createPlatformProject(androidPreset),
  ],
};
