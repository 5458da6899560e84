const path = require('node:path');

/** Dependencies that are published as ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@exodus/bytes',
  'cheap-ruler',
  'd3-',
  'internmap',
  'standard-navigation',
  'txml',
];

/** A lookup of a global is slow in Jest's sandbox, so each module receives these as locals. */
const INJECTED_GLOBALS = ['Array', 'Infinity', 'Map', 'Math', 'Number', 'Object', 'Symbol'];

const sharedOptions = {
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createTransform(platform, babelOptions) {
  const configFile = path.join(__dirname, 'babel.config.js');
  const caller = { name: 'metro', bundler: 'metro', platform };
  const transformer = ['babel-jest', { configFile, caller, ...babelOptions }];
  return { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer };
}

function createNodeProject(displayName, options) {
  return {
    ...sharedOptions,
    displayName,
    testEnvironment: 'node',
    transform: createTransform('ios'),
    ...options,
  };
}

function createPhoneProject(displayName, platform, options) {
  return {
    ...sharedOptions,
    displayName,
    preset: `jest-expo/${platform}`,
    transform: createTransform(platform),
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneEnvironment.ts'],
    ...options,
  };
}

function createAcceptanceProject(platform) {
  const plugins = [path.join(__dirname, 'test/support/requireContextPlugin.js')];
  return createPhoneProject(`acceptance-${platform}`, platform, {
    testMatch: ['<rootDir>/test/acceptance/**/*.test.tsx'],
    transform: createTransform(platform, { plugins }),
  });
}

module.exports = {
  // Cold transforms run inside the first test of a file.
  testTimeout: 300_000,
  // A worker must exit within 500 ms, and freeing its memory takes about 250 ms a gigabyte.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('node', {
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/adapters/', '\\.(postgres|browser|grib)\\.'],
    }),
    createPhoneProject('mobile', 'ios', {
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/apps/mobile/src/adapters/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/acceptance/'],
    }),
    createAcceptanceProject('ios'),
    createAcceptanceProject('android'),
    createNodeProject('postgres', { testMatch: ['<rootDir>/**/*.postgres.test.ts'] }),
    createNodeProject('browser', { testMatch: ['<rootDir>/**/*.browser.test.ts'] }),
    createNodeProject('grib', { testMatch: ['<rootDir>/**/*.grib.test.ts'] }),
  ],
};
