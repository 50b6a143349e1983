const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const {importRestrictions} = require('./tools/lint/importRestrictions');
const {phoneRestrictions} = require('./tools/lint/phoneRestrictions');

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots']),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      // The compiler checks these, and the plugin would parse every dependency to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {files: ['**/*.js'], languageOptions: {globals: {__dirname: 'readonly'}}},
  {
    files: ['**/*.{ts,tsx}'],
    // Metro defers a module's evaluation only through an inline require().
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  importRestrictions,
  phoneRestrictions,
]);
