import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const workspace = (name) => `^@repfellow/${name}|^(\\.\\./)+${name}/`;
const layer = (name) => `^(\\.\\./)+${name}(/|$)`;

const TOOLING = ['dev', 'e2e', 'bench'].map(workspace);
const OUTSIDE_APP = [...TOOLING, workspace('server')];
const DEVICE = '/device/';
const VIEWS = ['screens', 'components', 'navigation', 'hooks'].map(layer);

/** Imports run one way: dev → app, server → contract; screens → store → services. */
const forbid = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: patterns.map((regex) => ({
          regex,
          message: 'See "Imports" in docs/architecture.md.',
        })),
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/test-results/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX, 'simple-import-sort': importSort },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx'] }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:', '^react', '^@?\\w'], ['^\\.']] },
      ],
      'simple-import-sort/exports': 'error',
    },
  },
  {
    files: ['*/{src,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/src/**', 'dev/src/browser/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  forbid(['contract/src/**'], [...OUTSIDE_APP, workspace('app')]),
  forbid(['server/src/**'], [...TOOLING, workspace('app')]),
  forbid(['app/index.ts'], OUTSIDE_APP),
  forbid(['app/src/**'], [...OUTSIDE_APP, DEVICE]),
  forbid(
    ['app/src/{components,hooks}/**'],
    [...OUTSIDE_APP, DEVICE, layer('screens')]
  ),
  forbid(['app/src/store/**'], [...OUTSIDE_APP, DEVICE, ...VIEWS]),
  forbid(
    ['app/src/{services,utils}/**'],
    [...OUTSIDE_APP, DEVICE, ...VIEWS, layer('store')]
  )
);
