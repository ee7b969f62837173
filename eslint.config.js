const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const importSortPlugin = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

/** A directory imports only from its own row and the rows after it. */
const LAYERS = [
  ['app'],
  ['src/screens'],
  ['src/data', 'src/platform'],
  ['src/runtime'],
  ['src/commands', 'src/demo'],
  ['src/sync'],
  ['src/stores'],
  ['src/bindings', 'src/automations'],
  ['src/health', 'src/hub', 'src/billing'],
  ['src/components'],
  ['src/i18n', 'src/theme'],
  ['src/metrics'],
  ['src/time', 'src/scheduling'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point from higher layers to lower layers; see docs/architecture.md.',
}));

const productionZone = {
  target: ['src', 'app', 'modules', 'index.tsx'],
  from: ['dev', 'test', 'bench'],
  message: 'Production code does not import development code.',
};

const lucideBarrelRestriction = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'The barrel adds 2 MB of bytecode. Import lucide-react-native/icons/<name>.',
};

const dateFnsBarrelRestrictions = ['date-fns', 'date-fns/locale'].map((name) => ({
  name,
  allowTypeImports: true,
  message: `Metro bundles the whole barrel. Import ${name}/<name>.`,
}));

const barrelRestrictions = [lucideBarrelRestriction, ...dateFnsBarrelRestrictions];

const RESOURCE_HOOK_MESSAGE = 'Screens read state through the resource hooks in src/data.';

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const apisMissingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator', property: 'from' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
].map((api) => ({ ...api, message: HERMES_MESSAGE }));

const iteratorHelperRestriction = {
  selector:
    'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
  message: `${HERMES_MESSAGE} Spread the iterator into an array first.`,
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'playwright-report']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSortPlugin },
    rules: {
      'simple-import-sort/imports': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      // TypeScript reports these, without parsing every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: {
      ...typescriptEslint.configs.recommendedTypeCheckedOnly.at(-1).rules,
      // An async method without await still turns a thrown error into a rejection.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{src,app,modules}/**/*.{ts,tsx}', 'index.tsx'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: barrelRestrictions }],
      'no-restricted-properties': ['error', ...apisMissingInHermes],
      'no-restricted-syntax': ['error', iteratorHelperRestriction],
    },
  },
  {
    files: [
      'src/{runtime,commands,demo,sync,bindings,automations,health,hub,stores,billing,i18n,metrics,time,scheduling}/**',
    ],
    ignores: ['src/health/{healthkit,health-connect}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrelRestrictions,
          patterns: [
            {
              regex: '^(react|expo|@react-native|@expo|@/components|@/theme)',
              message: 'The runtime and the layers below it run without React Native.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/screens/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...barrelRestrictions,
            { name: 'zustand', message: RESOURCE_HOOK_MESSAGE },
            {
              name: '@/data/runtime',
              importNames: ['useRuntime', 'useSyncContext', 'useContextQuery'],
              message: RESOURCE_HOOK_MESSAGE,
            },
          ],
        },
      ],
    },
  },
  {
    // Metro resolves assets, and modules that must be evaluated late, through require().
    files: ['dev/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'fc.assert'] }] },
  },
]);
