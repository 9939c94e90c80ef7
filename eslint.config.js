const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright*.config.ts'];
const NON_PRODUCTION_FILES = [...TEST_FILES, 'dev/**', 'benchmark/**'];

/** A layer imports only the layers after it. `lib` and `constants` are one layer. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', '{lib,constants}'];

const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.gen.ts',
    'android/',
    'ios/',
    'coverage/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: NON_PRODUCTION_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './**', from: ['./dev/**', './test/**'] },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `./${layer}/**`,
              from: LAYERS.slice(0, index + 1).map((upperLayer) => `./${upperLayer}/**`),
            })),
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Locale'].map(
            (property) => ({ object: 'Intl', property }),
          ),
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          // An iterator helper, such as map.values().filter().
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]',
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
]);
