const { availableParallelism } = require('node:os');

// The phone's zone differs from every business's, which exposes any time shown in the wrong one.
process.env.TZ = 'Asia/Tokyo';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'redux-remember',
  'uuid',
];
const FLOW_PACKAGES = [
  'react-native/',
  '@react-native/',
  '@react-native-community/datetimepicker/',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      [`/node_modules/(?!${FLOW_PACKAGES.join('|')}).+\\.m?[jt]sx?$`]: [
        '<rootDir>/test/libraryTransformer.js',
        { platform },
      ],
      // The preset's entry omits `engine`, and so adds syntax transforms that no phone build uses.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native/Libraries/Renderer/implementations/',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  maxWorkers: Math.min(4, availableParallelism()),
  // A worker's heap grows with each test file.
  workerIdleMemoryLimit: '1500MB',
};
