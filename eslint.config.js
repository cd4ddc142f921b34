const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'location',
  'crypto',
  'structuredClone',
];
const METHODS_MISSING_IN_HERMES = ['toSorted', 'isWellFormed', 'toWellFormed'];
// Node and Chromium have these, so no test would notice one that the app's runtime lacks.
const UNPOLYFILLED_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
};

module.exports = defineConfig([
  globalIgnores(['**/.output/', '**/.expo/', '**/dist/', '**/android/', '**/ios/', '.data/']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // tsc and dependency-cruiser resolve imports, and do it faster.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.property.name='pluck'] > Literal[value=/[A-Z]/]",
          message: 'Knex plucks before it maps keys to camelCase; pass the snake_case column name.',
        },
      ],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|svg)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // A feature's test file loads its parts inside describe(), which scopes their hooks.
  { files: ['tests/app/*.test.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['App.tsx', 'index.ts', 'src/**', 'contract/**'],
    ignores: ['**/*.dom.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_IN_HERMES.map(property => ({ property })),
        ...Object.entries(UNPOLYFILLED_STATIC_MEMBERS).flatMap(([object, properties]) =>
          properties.map(property => ({ object, property }))
        ),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns', 'date-fns/locale', 'es-toolkit'].map(name => ({
            name,
            allowTypeImports: true,
            message: 'Import a subpath: Metro would bundle the whole package.',
          })),
        },
      ],
    },
  },
]);
