const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const SHIPPED_FILES = ['index.tsx', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{js,ts,tsx}'];

/** For each layer, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  'src/core': ['app', 'src/application', 'src/features', 'src/infrastructure', 'src/shared'],
  'src/infrastructure': ['app', 'src/application', 'src/features', 'src/shared'],
  'src/shared': ['app', 'src/application', 'src/features', 'src/infrastructure'],
  'src/features': ['app', 'src/application', 'src/infrastructure'],
  'src/application': ['app'],
  app: ['src/infrastructure'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({
  target,
  from,
  message: 'Imports go app → features → shared → core, and infrastructure → core.',
}));

const unshippedCodeZone = {
  target: ['index.tsx', 'app', 'src'],
  from: ['benchmarks', 'dev', 'e2e', 'test'],
  message: 'Shipped code must not import development or test code.',
};

const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
  name,
  message: 'The app makes no network calls.',
}));

const browserGlobals = ['window', 'document', 'navigator', 'localStorage', 'alert', '__DEV__'].map(
  (name) => ({
    name,
    message: 'Write for the phone; the preview injects its stand-ins from dev/.',
  }),
);

const restrictedImportPaths = [
  { name: 'react-native', importNames: ['Alert'], message: 'Use the feedback module.' },
  { name: 'expo/fetch', message: 'The app makes no network calls.' },
  { name: 'date-fns', message: 'Import by subpath, because Metro does not tree-shake.' },
];

function restrictImports(pattern) {
  return ['error', { paths: restrictedImportPaths, patterns: pattern ? [pattern] : [] }];
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // These rules parse every imported package, and TypeScript already reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.test.js'],
    languageOptions: {
      globals: { afterAll: false, beforeAll: false, describe: false, expect: false, it: false },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: [...SHIPPED_FILES, 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, unshippedCodeZone] }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...networkGlobals, ...browserGlobals],
      'no-restricted-imports': restrictImports(),
    },
  },
  {
    files: ['src/core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': restrictImports({
        regex: '^(react|expo|@expo|@shopify|@tanstack)',
        message: 'core is plain TypeScript.',
      }),
    },
  },
  {
    files: ['src/features/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': restrictImports({
        regex: '^(@/features/|\\.\\./).*(?<!/use-[a-z-]*)-screen$',
        message: 'A feature must not import another feature’s screen; navigate to its route.',
      }),
    },
  },
  {
    // react-native-quick-crypto is loaded on first use, because importing it fails in Expo Go.
    files: ['src/infrastructure/crypto/device-native-crypto.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // The factories of jest.mock() cannot refer to imports, so they use require().
    files: [...TEST_FILES, 'test/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
