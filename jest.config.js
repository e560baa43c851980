// Neither UTC nor Asia/Seoul, so that code which uses the system time zone by mistake fails.
process.env.TZ = 'America/Los_Angeles';

// Name prefixes of the packages that are published as ES modules, Flow or JSX.
const untranspiledPackagePrefixes = [
  '@react-native',
  '@react-navigation',
  'expo-checkbox',
  'gifted-charts-core',
  'immer',
  'react-native',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/jestSetup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackagePrefixes.join('|')})`,
  ],
  clearMocks: true,
  // With an empty cache, the first render also transpiles React Native's lazily loaded modules.
  testTimeout: 120_000,
};
