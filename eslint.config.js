import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = [
  '**/*.test.{ts,tsx}',
  '**/testing/**',
  'server/faults/**',
  'server/matrix/**',
  'e2e/**',
  'app/jest/**',
  'app/test/**',
];

function forbidImports(files, group, message) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] } };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'app/ios/',
    'app/android/',
    'data/',
    '.demo-data/',
    'test-results/',
  ]),
  { files: ['app/**/*.{ts,tsx,js}'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // The compiler checks these, far faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
    },
  },
  { files: ['app/jest/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  forbidImports(
    ['domain/**'],
    ['**/server/**', '**/app/**', '@/*', '@social-commerce/*', 'node:*', 'react*', 'kysely', 'fastify'],
    'The domain does no I/O, and knows neither the server nor the app.',
  ),
  forbidImports(
    ['server/**'],
    ['**/app/**', '@/*', '@social-commerce/app'],
    'The server may not import the app.',
  ),
  forbidImports(['app/**'], ['**/server/**', 'kysely', 'fastify'], 'The app may not import the server.'),
);
