const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SHIPPED_FILES = ['app/**', 'components/**', 'store/**', 'index.ts', 'registerApp.tsx', 'Routes.tsx'];

/** Each device library has one adapter, which is the only module that imports it. */
const ADAPTERS_BY_LIBRARY = {
  '@react-native-async-storage/async-storage': 'store/storage/asyncStorageAdapter.ts',
  'expo-audio': 'store/audio/expoAudioAdapter.ts',
  'expo-iap': 'store/billing/expoIapAdapter.ts',
  'expo-speech': 'store/audio/systemVoice.ios.ts',
  'expo-web-browser': 'store/device/webBrowserAdapter.ts',
};

const NOT_IN_HERMES = 'Hermes does not have this API.';

module.exports = defineConfig([
  { ignores: ['.cache', '**/.expo', '**/dist', 'android', 'ios'] },
  expoConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  // Metro needs `require` for assets and for modules that load on first use.
  {
    files: ['assets/**/*.ts', 'store/i18n/languageLoaders.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['./dev', './test', './scripts'], message: 'Shipped code must not import tooling.' },
            { target: './components', from: './app' },
            { target: './store', from: ['./app', './components'] },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'Iterator', message: NOT_IN_HERMES },
        '__DEV__',
        'document',
        'window',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-imports': [
        'error',
        ...Object.entries(ADAPTERS_BY_LIBRARY).map(([name, adapter]) => ({
          name,
          message: `Only ${adapter} imports it.`,
        })),
        { name: 'react-native', importNames: ['Text'], message: 'Use components/ui/Text.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
        ...['ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: NOT_IN_HERMES,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='fontWeight']",
          message: 'Android replaces a bundled font that has a fontWeight.',
        },
      ],
    },
  },
  {
    files: [...Object.values(ADAPTERS_BY_LIBRARY), 'components/ui/Text.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
]);
