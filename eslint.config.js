const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test)/|^@hiking/simulator|^sql\\.js|^node:',
  message: 'Production code must not import development code or Node modules.',
};
const DEVICE_IMPORTS = {
  regex:
    '^expo$|^expo-(?!router|status-bar)|^react-native-maps|^@maplibre/maplibre-react|/modules/',
  message: 'Only src/platform imports device modules.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|mobx)|/apps/',
  message: 'Packages must not depend on the app or its platform.',
};

function restrictImports(files, ignores, patterns) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.cache',
    '**/.expo',
    '**/dist',
    '**/test-results',
    'apps/mobile/{ios,android}',
    'apps/mobile/dev/public/vendor',
  ]),
  expoConfig,
  {
    // TypeScript checks imports, and these rules parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports(
    ['apps/mobile/index.ts', 'apps/mobile/src/platform/**'],
    [],
    [DEVELOPMENT_IMPORTS],
  ),
  restrictImports(
    ['apps/mobile/src/**'],
    ['apps/mobile/src/platform/**'],
    [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS],
  ),
  restrictImports(
    ['packages/**'],
    ['packages/simulator/**'],
    [DEVELOPMENT_IMPORTS, PLATFORM_IMPORTS],
  ),
  {
    files: ['packages/tracker/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval'],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/^(Pressable|TextInput)$/]:not(:has(JSXAttribute[name.name="aria-label"]))',
          message: 'A control needs an accessible name. Use Touchable or TextField.',
        },
      ],
    },
  },
]);
