const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

/** A directory may import those in its own layer and in later layers. */
const LAYERS = [
  ['app'],
  ['modules'],
  ['components', 'hooks'],
  ['providers'],
  ['services'],
  ['aviation'],
  ['types', 'constants'],
];
const FEATURE_MODULES = [
  'cockpit',
  'flight-computer',
  'guidance',
  'health',
  'logbook',
  'map',
  'position',
  'recording',
  'replay',
  'settings',
  'statistics',
  'watch',
  'weather',
];
const SHARED_MODULES = ['position', 'settings'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'scripts'];
const LAYERED_FILES = LAYERS.flat().map((directory) => `${directory}/**/*.{ts,tsx}`);

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths([...LAYERS.slice(0, index).flat(), 'adapters', ...TOOLING_DIRECTORIES]),
  })),
  ...FEATURE_MODULES.map((name) => ({
    target: `./modules/${name}`,
    from: './modules',
    except: toPaths([...new Set([name, ...SHARED_MODULES])]),
  })),
  { target: './adapters', from: toPaths(['app', 'modules', ...TOOLING_DIRECTORIES]) },
  { target: './index.ts', from: toPaths(TOOLING_DIRECTORIES) },
  { target: './scripts', from: './adapters' },
];

const DEVICE_PACKAGES = {
  regex: '^(expo-(?!font$|status-bar$)|axios$|react-native-(maps|health-connect)$|@kingstinct/)',
  message: 'Only adapters/ imports device and network packages.',
};
const UI_PACKAGES = {
  regex: '^react(-native|$)',
  allowTypeImports: true,
  message: 'services/ and aviation/ run in plain Node.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'coverage/', 'ios/', 'android/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: LAYERED_FILES,
    plugins: { i18next },
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVICE_PACKAGES] }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'groupBy'].map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
        { object: 'Date', property: 'now', message: 'Use the Clock service.' },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['title', 'subtitle', 'label', 'message', 'placeholder', 'accessibilityLabel'],
          },
        },
      ],
    },
  },
  {
    files: ['{services,aviation}/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_PACKAGES, UI_PACKAGES] }] },
  },
]);
