const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const DEV_IMPORTS = { group: ['**/dev/**', '**/backend/**'], message: 'mobile/ must build without this directory.' };

function restrictImports(files, group, message) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, { group, message }] }] } };
}

module.exports = defineConfig([
  { ignores: ['backend', '**/dist', '**/.expo', '**/*.generated.ts', '**/test-results', 'dev/.data'] },
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['{mobile,dev,benchmarks}/**/*.{ts,tsx}'],
    ignores: ['mobile/__tests__/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'indexedDB'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'PluralRules', 'RelativeTimeFormat', 'groupBy'].map((property) => ({
          property,
          message: 'Hermes does not provide it on every platform.',
        })),
        { property: 'localeCompare', message: 'It is slow on Hermes; use lib/domain/collation.' },
      ],
    },
  },
  restrictImports(
    ['mobile/lib/domain/**'],
    ['react', 'react-native', 'expo*', '**/database/*', '**/repositories/*', '**/api/*', '**/sync/*'],
    'Domain rules are pure.',
  ),
  restrictImports(
    ['mobile/lib/{repositories,database}/**'],
    ['**/sync/*', '**/api/*'],
    'Repositories use SQLite only.',
  ),
  restrictImports(
    ['mobile/components/ui/**'],
    ['**/repositories/*', '**/app/**', '../[a-z]*/*'],
    'UI components know no feature.',
  ),
]);
