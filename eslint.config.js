const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['test/**', 'e2e/**', '**/*.test.{ts,tsx}'];

const devImportPattern = {
  group: ['**/dev/**', '@dev/*', '@test/*'],
  message: 'Production code must not import dev/ or test/.',
};

// The design system's versions carry the theme, require a role and give press feedback.
const rawControlImports = {
  name: 'react-native',
  importNames: ['Text', 'Pressable', 'TouchableOpacity', 'TouchableHighlight', 'Button', 'Alert'],
  message: 'Use Text, Touchable, Button or ConfirmSheet from the design system.',
};

module.exports = defineConfig([
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      'src/api/generated',
      'src/device/mapAssets.ts',
      'test-results',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'test/tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [rawControlImports], patterns: [devImportPattern] },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'sessionStorage',
        'crypto',
      ],
    },
  },
  {
    files: ['src/design-system/**', 'src/components/shared/Sheet.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImportPattern] }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // jest.mock factories cannot use imports.
  { files: ['test/setup.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
