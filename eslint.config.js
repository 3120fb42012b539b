import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

import { serverLayers } from './server/layers.js';

const TESTS = [
  '**/*.{test,spec}.{ts,tsx}',
  '**/__mocks__/**',
  '**/testing/**',
  'e2e/**',
  'app/jest*',
];

const noApp = {
  regex: '^@studio/app|^(\\.\\./)+app/',
  message: 'Only the app uses its own code. Share through @studio/core.',
};
const noServer = {
  regex: '^@studio/server|^(\\.\\./)+server/',
  message: 'Only the server uses its own code. Share through @studio/core.',
};
const noNode = { regex: '^node:', message: 'This code also runs on phones.' };
const noAlert = {
  regex: '^react-native$',
  importNames: ['Alert'],
  message: 'Alert does nothing in the web build. Use the shared dialogs.',
};
const noBarrels = {
  regex: '^(lodash|phosphor-react-native|react-native-calendars|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import the part by its path, as in lodash/uniq: Metro bundles all that an index names.',
};
const noTransport = {
  group: ['axios', '@react-native-async-storage/*'],
  message: 'Screens and components reach data through src/data.',
};
const noDirectWrites = {
  regex: '/data/(api|cache)(/|$)',
  importNames: ['call', 'callAll', 'http', 'useWrite', 'writeHook'],
  message: "Declare the write in its entity's module in src/data, and use that hook here.",
};
const noDevice = {
  group: [
    'expo-*',
    '@notifee/*',
    '@sentry/*',
    '@react-native-community/netinfo',
    '!expo-blur',
    '!expo-linear-gradient',
    '!expo-status-bar',
  ],
  message: 'Screens and components reach the device through src/services.',
};

/** Node and Chromium have these, so no test would notice. */
const notInHermes = [
  ...['toSorted', 'toReversed', 'toSpliced', 'isWellFormed', 'toWellFormed'].map((property) => ({
    property,
  })),
  ...[
    'Object.groupBy',
    'Map.groupBy',
    'Array.fromAsync',
    'Promise.withResolvers',
    'Intl.Segmenter',
    'Intl.ListFormat',
    'Intl.RelativeTimeFormat',
    'Intl.DisplayNames',
    'Intl.supportedValuesOf',
  ]
    .map((name) => name.split('.'))
    .map(([object, property]) => ({ object, property })),
].map((member) => ({ ...member, message: "The phone's engine, Hermes, lacks this." }));

const noSql = {
  selector: 'MemberExpression[property.name=/^(selectFrom|insertInto|updateTable|deleteFrom)$/]',
  message: 'Workflows call features, and hold no SQL.',
};

/**
 * @param {object[]} patterns
 * @returns {import('eslint').Linter.RulesRecord}
 */
function forbidImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores(['dist', 'data', '.cache', 'test-results', 'app/{dist,ios,android,.expo}']),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  js.configs.recommended,
  {
    files: ['app/**'],
    extends: [expo],
    rules: {
      // These parse every imported package to prove what the compiler already has.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    ignores: ['**/*.js'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-undef': 'off',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowAny: false, allowNullish: false, allowBoolean: false },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: TESTS,
    rules: {
      // Tests read raw JSON replies, and asymmetric matchers are typed `any`.
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
    },
  },

  {
    files: ['{core,app}/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...notInHermes] },
  },
  { files: ['core/**'], rules: forbidImports(noApp, noServer, noNode) },
  { files: ['server/**'], rules: forbidImports(noApp) },
  { ...serverLayers, ignores: TESTS },
  {
    files: ['server/src/workflows/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', noSql] },
  },
  { files: ['app/**'], rules: forbidImports(noServer, noAlert, noBarrels) },
  {
    files: ['app/src/{screens,components}/**'],
    ignores: TESTS,
    rules: forbidImports(noServer, noAlert, noBarrels, noTransport, noDirectWrites, noDevice),
  },
);
