import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import typescript from 'typescript-eslint';

const infrastructureDirectories = [
  'db',
  'gateway',
  'http',
  'jobs',
  'realtime',
  'schemas',
].map(name => `./src/${name}`);

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_' },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            {
              target: './src',
              from: ['./bench', './dev', './scripts', './test'],
              message: 'Production code must not import development code.',
            },
            {
              target: infrastructureDirectories,
              from: ['./src/features', './src/cli'],
              message: 'Infrastructure must not import features.',
            },
            {
              target: './src/features',
              from: './src/cli',
              message: 'Features must not import operator commands.',
            },
            {
              target: ['./src/features/devices', './src/features/security'],
              from: './src/features/automations',
              message: 'Use dependencies.onStateChange.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.test.ts', '**/*.js'],
    extends: [typescript.configs.disableTypeChecked],
  },
);
