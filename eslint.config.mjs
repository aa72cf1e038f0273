import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const MOBILE = './apps/mobile/src';
const TEST_FILES = [
  '**/__tests__/**',
  '**/test/**',
  'apps/mobile/{bundle-tests,integration,prebuild-tests}/**',
  'e2e/**',
];

/** Each layer of the app may import only from its own row and the rows after it. */
const MOBILE_LAYERS = [
  ['app'],
  ['features'],
  ['queries', 'state'],
  ['services'],
  ['data'],
  ['i18n'],
];

const toMobilePaths = (directories) => directories.map((directory) => `${MOBILE}/${directory}`);

const IMPORT_ZONES = [
  ...MOBILE_LAYERS.slice(1).map((layer, index) => ({
    target: toMobilePaths(layer),
    from: toMobilePaths(MOBILE_LAYERS.slice(0, index + 1).flat()),
  })),
  {
    target: toMobilePaths(['components', 'hooks']),
    from: toMobilePaths(['app', 'features', 'queries', 'state', 'services', 'data']),
    message: 'Primitives know no feature.',
  },
  {
    target: toMobilePaths(['services', 'data']),
    from: toMobilePaths(['components', 'hooks']),
    message: 'Services and data also run without a user interface.',
  },
  {
    target: toMobilePaths([...MOBILE_LAYERS.flat(), 'components', 'hooks', 'createApp.tsx']),
    from: `${MOBILE}/platform/adapters`,
    message: 'Only an entry point creates device adapters.',
  },
];

const DEV_IMPORTS = {
  regex: '(^|/|@)(dev|test)/',
  message: 'Shipped code imports nothing from dev/ or test/.',
};

const PLATFORM_IMPORTS = {
  regex: '^(node:|react($|-native|/)|expo|@expo/|@prisma/)',
  message: 'This layer runs on every platform, and receives what it needs as parameters.',
};

const WHOLE_PACKAGE_IMPORTS = {
  regex: '^(date-fns|chrono-node|@expo/vector-icons|@expo-google-fonts/figtree)$',
  allowTypeImports: true,
  message: 'Metro does not tree-shake. Import by path.',
};

const HERMES_MISSING_PROPERTIES = [
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'DisplayNames',
    'ListFormat',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  ...['Map', 'Object'].map((object) => ({ object, property: 'groupBy' })),
  ...['formatRange', 'formatToParts', 'toSorted'].map((property) => ({ property })),
].map((restriction) => ({
  ...restriction,
  message: 'Hermes does not provide it on every platform.',
}));

const BARE_TEXT_NODES = ['JSXText[value=/\\S|^ +$/]', 'JSXExpressionContainer > Literal'].map(
  (child) => ({
    selector: `JSXElement[openingElement.name.name!=/Text$/] > ${child}`,
    message: 'A phone renders text only inside <Text>.',
  }),
);

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.build/',
    'apps/mobile/{ios,android}/',
    'apps/server/src/generated/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@{longarc,test}/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
        },
      ],
      // The type checker covers these, and each of them parses every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'no-restricted-syntax': ['error', ...BARE_TEXT_NODES],
    },
  },
  {
    files: ['apps/mobile/index.ts', 'apps/mobile/src/**', 'packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-globals': ['error', 'crypto', 'document', 'localStorage', 'window'],
    },
  },
  // Its packages are installed only by `npm run bench`.
  { files: ['bench/pouchdb/**'], rules: { 'import/no-unresolved': 'off' } },
  restrictImports(['apps/server/src/**'], [DEV_IMPORTS]),
  restrictImports(
    ['apps/mobile/index.ts', 'apps/mobile/src/**'],
    [DEV_IMPORTS, WHOLE_PACKAGE_IMPORTS],
  ),
  restrictImports(
    ['packages/core/src/**', 'apps/mobile/src/{services,data,i18n}/**'],
    [DEV_IMPORTS, WHOLE_PACKAGE_IMPORTS, PLATFORM_IMPORTS],
  ),
]);
