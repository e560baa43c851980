const sharedDirectories = [
  'api',
  'components',
  'hooks',
  'i18n',
  'native',
  'realtime',
  'store',
  'theme',
  'utils',
];

function getSourcePaths(directoryNames) {
  return directoryNames.map(name => `./src/${name}`);
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['server/', 'build/', 'test-results/'],
  settings: {
    'import/resolver': { typescript: true },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          {
            target: ['./src', './App.tsx', './index.js'],
            from: ['./dev', './__tests__', './e2e', './server'],
            message:
              'The app must not import development, test or server code.',
          },
          {
            target: getSourcePaths(sharedDirectories),
            from: getSourcePaths(['screens', 'navigation']),
            message: 'Only src/navigation imports screens.',
          },
          {
            target: getSourcePaths(['api', 'i18n', 'store', 'theme', 'utils']),
            from: getSourcePaths(['components', 'hooks']),
            message: 'The data layer must not import UI code.',
          },
        ],
      },
    ],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['scripts/**'], env: { node: true } },
    { files: ['src/api/generatedApi.ts'], rules: { 'dot-notation': 'off' } },
  ],
};
