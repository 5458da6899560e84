const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const MOBILE_SOURCE = 'apps/mobile/src';
const CORE_SOURCE = 'packages/core/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The app's layers, highest first. A layer imports only itself and the layers after it. */
const MOBILE_LAYERS = [
  ['../app'],
  ['screens'],
  ['widgets', 'components'],
  ['hooks'],
  ['services'],
  ['store', 'database', 'ports'],
  ['theme', 'i18n'],
].map((directories) => directories.map((directory) => `${MOBILE_SOURCE}/${directory}`));

/** The layers of core, highest first. Each is one directory, so that none can form a cycle. */
const CORE_LAYERS = [
  'trackImport',
  'trackExport',
  'trackChunk',
  'nmea',
  'attitude',
  'tactics',
  'compare',
  'progress',
  'fleet',
  'replay',
  'analysis',
  'debrief',
  'report',
  'marine',
  'legs',
  'races',
  'start',
  'manoeuvres',
  'polar',
  'wind',
  'track',
  'geometry',
  'math',
  'steps',
  'errors',
].map((directory) => [`${CORE_SOURCE}/${directory}`]);

function createLayerZones(layers) {
  return layers
    .slice(1)
    .map((layer, index) => ({ target: layer, from: layers.slice(0, index + 1).flat() }));
}

const IMPORT_ZONES = [
  ...createLayerZones(MOBILE_LAYERS),
  ...createLayerZones(CORE_LAYERS),
  { target: MOBILE_LAYERS.flat(), from: `${MOBILE_SOURCE}/adapters` },
  {
    target: `${MOBILE_SOURCE}/adapters`,
    from: [
      ...MOBILE_LAYERS.flat().filter((layer) => !layer.endsWith('/ports')),
      'packages/protocol',
    ],
  },
  { target: 'packages/core', from: 'packages/protocol' },
  { target: 'packages', from: 'apps' },
  { target: 'apps/mobile', from: 'apps/server' },
  { target: 'apps/server', from: 'apps/mobile' },
  { target: ['apps', 'packages'], from: ['dev', 'test'] },
];

const LIBRARIES_BEHIND_PORTS = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@react-native-firebase/*',
  '/expo-audio',
  '/expo-crypto',
  '/expo-device',
  '/expo-document-picker',
  '/expo-haptics',
  '/expo-keep-awake',
  '/expo-location',
  '/expo-notifications',
  '/expo-print',
  '/expo-secure-store',
  '/expo-sensors',
  '/expo-sharing',
  '/expo-sqlite',
  '/expo-task-manager',
  '/react-native-background-actions',
  '/react-native-maps',
  '/react-native-pager-view',
];

const BUILT_INS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/migrations/', 'apps/mobile/{ios,android}/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
      // TypeScript and Jest already resolve every import.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['apps/mobile/{app,src}/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...BUILT_INS_MISSING_FROM_HERMES,
        { object: 'router', property: 'push', message: 'A double tap pushes twice. Use navigate.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression:matches([callee.property.name=/[tT]ransaction$/], [callee.name=/Transaction$/]) > :function[async=true]',
          message: 'An async SQLite transaction commits at its first await and never rolls back.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/{app,src}/**'],
    ignores: [...TEST_FILES, `${MOBILE_SOURCE}/adapters/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: LIBRARIES_BEHIND_PORTS, message: 'Use its port instead.' }] },
      ],
    },
  },
]);
