const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const UI_IMPORTS = ['context', 'lib', 'constants', 'assets'];

/** Maps each source directory to the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['hooks', 'components', 'store', 'actions', 'db', 'i18n', ...UI_IMPORTS],
  hooks: ['store', 'actions', 'db', 'i18n', ...UI_IMPORTS],
  components: UI_IMPORTS,
  store: ['constants'],
  context: ['constants'],
  actions: ['db', 'lib', 'constants', 'i18n'],
  db: ['lib', 'constants'],
  // The iOS date picker is presented in the app's own sheet.
  device: ['api', 'components', 'context', 'lib', 'constants'],
  api: ['constants'],
  lib: ['constants'],
  i18n: ['constants', 'assets'],
  constants: [],
};

function createZone(target, directories) {
  return {
    target,
    from: '.',
    except: [...directories, 'node_modules'],
    message: `${target} may import only from: ${directories.join(', ')}.`,
  };
}

const zones = [
  createZone('index.js', ['app', 'device']),
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, imports]) =>
    createZone(directory, [directory, ...imports]),
  ),
];

// Node and Chromium have these, so no test fails on them.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes lacks it on iOS or Android.' }));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', 'coverage', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // fast-check, axios and i18next document their default export's members.
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.js', ...Object.keys(ALLOWED_IMPORTS).map((directory) => `${directory}/**/*.js`)],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'crypto', 'document', 'localStorage', 'window'],
    },
  },
  {
    files: ['actions/**', 'db/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[object.name="Promise"][property.name="all"]',
          message: 'Await one query at a time; db/createDatabase.js gives the reason.',
        },
      ],
    },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'e2e/**', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
]);
