const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@noble',
  'uuid',
  'd3-',
  'internmap',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/', '<rootDir>/dist/'],
    restoreMocks: true,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  };
}

module.exports = {
  // The first render of a test file transforms React Native when the cache is cold.
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which halves the throughput of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker retains memory from each test file, so it restarts once its heap exceeds this size.
  workerIdleMemoryLimit: '600MB',
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.js']),
    // Android repeats the acceptance checks and the tests of code that reads Platform.
    createProject('android', [
      '<rootDir>/test/{acceptance,device}/**/*.test.js',
      '<rootDir>/test/app/{about,lock}/*.test.js',
      '<rootDir>/test/app/diary/fields.test.js',
    ]),
  ],
};
