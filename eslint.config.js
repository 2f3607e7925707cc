import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'app/test/**'];
const SOURCE = [
  '{contract,server,console,app,dev,bench}/src/**/*.{ts,tsx}',
  'app/{App.tsx,index.ts}',
  'dev/preview/**/*.{ts,tsx}',
];

const otherWorkspaces = {
  regex:
    '^@pindocket/(?!contract$)|^(\\.\\./)+(app|server|console|dev)/src/|^(\\.\\./)+(dev|test|bench)/',
  message: 'Shipped code imports no workspace but contract.',
};
const dataLayers = {
  regex: '^(@/|(\\.\\./)+)(api|offline)/',
  allowTypeImports: true,
  message: 'Screens and components reach data through a hook or a store.',
};
const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});
const rulesOf = (configs) => Object.assign({}, ...configs.map((config) => config.rules));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    '**/test-results/',
    'app/android/',
    'app/ios/',
  ]),
  expo,
  {
    settings: { react: { version: '19' } },
    rules: {
      // TypeScript checks these, and far faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: rulesOf(tseslint.configs.recommended) },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      ...rulesOf(tseslint.configs.recommendedTypeChecked),
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An interface may promise an answer that one of its implementations has at once.
      '@typescript-eslint/require-await': 'off',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['{contract,server,console,app}/src/**'],
    ignores: ['server/src/cli/**'],
    rules: { 'no-console': 'error' },
  },
  forbidImports(['{contract,server,console,app}/**/*.{ts,tsx}'], otherWorkspaces),
  forbidImports(['app/src/{screens,components}/**/*.{ts,tsx}'], otherWorkspaces, dataLayers),
);
