const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const devDirectory = {
  group: ['**/dev/**'],
  message: 'src/ must not import dev/. Pass the dependency in through the adapters.',
};
const deviceLibraries = {
  group: [
    '@react-native-community/datetimepicker',
    'expo-file-system',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-location',
    'expo-secure-store',
    'expo-sharing',
    'react-native-maps',
  ],
  message: 'Only src/adapters/ imports a device-only library. Use useAdapters().',
};
const deviceAdapters = {
  group: ['**/adapters', '**/adapters/*'],
  message: 'Only an entry point imports src/adapters/. Use useAdapters().',
};
const transportLibraries = {
  group: ['axios', 'socket.io-client'],
  message: 'Only src/services/ imports a transport library.',
};
const userInterface = {
  group: ['**/screens/**', '**/components/**'],
  message: 'Dependencies point from screens to hooks to services.',
};
const reactLayers = {
  group: ['react', '**/hooks/**', '**/context/**'],
  message: 'src/services/ must not depend on React.',
};

function restrictImports(files, patterns) {
  const paths = [
    { name: 'react-native', importNames: ['Alert'], message: 'Use useConfirm() or useSnackbar().' },
    { name: '@expo/vector-icons', message: 'Import one icon set by subpath, or all are bundled.' },
    { name: '@expo-google-fonts/inter', message: 'Import each weight by subpath.' },
  ];
  const options = { paths, patterns: [devDirectory, ...patterns] };
  return { files, rules: { 'no-restricted-imports': ['error', options] } };
}

// Node and Chromium have these, so no test would notice their absence on a phone.
const missingInHermes = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { property: 'toSorted' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', 'build/', '**/.expo/', 'playwright-report/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'src/ must not branch on the web platform. Add a fake to dev/fakes/.',
        },
      ],
    },
  },
  restrictImports(['src/**'], [deviceLibraries, deviceAdapters, transportLibraries]),
  restrictImports(['index.js', 'src/adapters/**'], [transportLibraries]),
  restrictImports(
    ['src/hooks/**'],
    [deviceLibraries, deviceAdapters, transportLibraries, userInterface],
  ),
  restrictImports(
    ['src/services/**'],
    [deviceLibraries, deviceAdapters, userInterface, reactLayers],
  ),
  { files: ['tests/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  // A Playwright fixture must destructure its first parameter, and its `use` is not React's.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
]);
