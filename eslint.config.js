import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/__tests__/**', '**/test/**'];
const NODE_FILES_IN_MOBILE = ['mobile/*.config.*', 'mobile/config/**'];

const restrictWorkspace = (name) => ({
  regex: `^@baeumgil/${name}(/|$)|^(\\.\\./)+${name}/`,
  message: 'Imports run one way: dev → mobile → core ← api.',
});
const restrictDirectory = (name) => ({
  regex: `^(\\.\\.?/)+${name}/`,
  message: 'Imports run app → components, hooks → stores; only an entry point imports services.',
});
const NODE_BUILT_INS = { regex: '^node:', message: 'This code also runs on the phone.' };
const REACT_AND_EXPO = { regex: '^(react|expo)', message: 'This code also runs on the server.' };
const MOBILE_RESTRICTIONS = [
  NODE_BUILT_INS,
  restrictDirectory('test'),
  ...['api', 'dev'].map(restrictWorkspace),
];

function createImportBoundary(directory, patterns) {
  return {
    files: [`${directory}/**/*.{js,jsx}`],
    ignores: [...TEST_FILES, ...NODE_FILES_IN_MOBILE],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function createMobileLayerBoundary(directory, restrictedDirectories) {
  return createImportBoundary(`mobile/${directory}`, [
    ...MOBILE_RESTRICTIONS,
    ...restrictedDirectories.map(restrictDirectory),
  ]);
}

export default [
  { ignores: ['build/', '**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/'] },
  { files: ['**/*.{js,jsx,cjs}'], ...js.configs.recommended },
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '{api,bench,dev,e2e,scripts}/**', ...NODE_FILES_IN_MOBILE, ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{mobile,dev}/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly', process: 'readonly' },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['mobile/**'],
    rules: { 'no-restricted-globals': ['error', 'localStorage', 'navigator', 'sessionStorage'] },
  },
  { files: ['{bench,dev,e2e}/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/__tests__/**', 'mobile/test/**'],
    languageOptions: { globals: globals.jest },
  },
  createImportBoundary('core', [
    NODE_BUILT_INS,
    REACT_AND_EXPO,
    ...['api', 'dev', 'mobile'].map(restrictWorkspace),
  ]),
  createImportBoundary('api', ['dev', 'mobile'].map(restrictWorkspace)),
  createImportBoundary('mobile', MOBILE_RESTRICTIONS),
  createMobileLayerBoundary('app', ['services']),
  createMobileLayerBoundary('components', ['app', 'services', 'stores']),
  createMobileLayerBoundary('{context,hooks}', ['app', 'components', 'services']),
  createMobileLayerBoundary('stores', ['app', 'components', 'context', 'hooks', 'services']),
  createMobileLayerBoundary('services', ['app', 'components', 'context', 'hooks', 'stores']),
  createMobileLayerBoundary('{constants,helpers}', [
    'app',
    'components',
    'context',
    'hooks',
    'services',
    'stores',
  ]),
];
