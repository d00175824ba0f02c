import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Directories of app/src, highest layer first. A directory imports its own layer or a lower one. */
const APP_LAYERS = [
  ['routes', 'web'],
  ['pages', 'tasks'],
  ['components', 'hooks', 'services', 'redux', 'navigation'],
  ['theme', 'i18n', 'device'],
];

function toAppPath(directory) {
  return `app/src/${directory}`;
}

function buildAppLayerZones() {
  return APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(toAppPath),
    from: APP_LAYERS.slice(0, index + 1)
      .flat()
      .map(toAppPath),
  }));
}

function restrictImports(workspace, patterns) {
  return {
    files: [`${workspace}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['@dinbahi/dev-*', '**/dev/**', ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios', '**/expo-env.d.ts']),
  {
    files: ['app/**', 'dev/app/**', 'e2e/**'].map((directory) => `${directory}/*.{js,ts,tsx}`),
    extends: [expoConfig],
    // TypeScript already checks that imports resolve, and these rules parse every dependency.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['server/public/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports('domain', ['@dinbahi/*', 'react', 'react-native', 'node:*']),
  restrictImports('server', ['@dinbahi/app']),
  restrictImports('app', ['@dinbahi/server']),
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...buildAppLayerZones(), { target: 'app/src/web', from: 'app/src/routes' }],
        },
      ],
    },
  },
);
