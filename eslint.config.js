const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const globals = require('globals');

// Top to bottom. A folder may import its own row and the rows below it.
const LAYERS = [
  ['App.tsx', 'navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['providers'],
  ['services'],
  ['stores', 'database'],
  ['models', 'ports', 'constants', 'locales', 'utils'],
];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'expo/fetch',
  'expo-background-task',
  'expo-clipboard',
  'expo-file-system',
  'expo-haptics',
  'expo-intent-launcher',
  'expo-keep-awake',
  'expo-localization',
  'expo-media-library',
  'expo-sharing',
  'expo-splash-screen',
  'expo-system-ui',
  'expo-task-manager',
  'react-native-share',
];

const inSrc = (names) => names.map((name) => `./src/${name}`);
const deviceOnly = { group: DEVICE_LIBRARIES, message: 'Reach the device through a port.' };
const noReact = {
  regex: '^react(-native)?$',
  allowTypeImports: true,
  message: 'This layer is plain TypeScript.',
};

const zones = [
  ...LAYERS.slice(1).map((row, index) => ({
    target: inSrc(row),
    from: inSrc(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
  {
    target: inSrc(['screens', 'components']),
    from: inSrc(['services', 'database']),
    message: 'Views reach services through hooks.',
  },
  {
    target: [...inSrc(LAYERS.flat()), './dev'],
    from: './src/device',
    message: 'Only index.ts imports the Android adapters.',
  },
  {
    target: './src/device',
    from: inSrc(LAYERS.slice(0, -1).flat()),
    message: 'Adapters sit below the ports.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './bench'],
    message: 'Shipped code takes nothing from the tooling.',
  },
];

module.exports = defineConfig([
  globalIgnores(['android', '.build', '.phone', '**/.expo', 'test-results']),
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    rules: { 'no-console': 'error', '@typescript-eslint/no-explicit-any': 'error' },
  },
  // Text in JSX would bypass the translation catalogues.
  { files: ['src/**/*.tsx'], rules: { 'react/jsx-no-literals': 'error' } },
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [deviceOnly] }] },
  },
  {
    files: ['src/{services,stores,database,models}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [deviceOnly, noReact] }] },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
]);
