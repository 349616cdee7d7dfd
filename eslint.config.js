const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', '.ci/tools', 'src/api/generated.ts']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*', 'src/test/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/dev/**'], message: 'Production code must not import from dev/.' },
          ],
          paths: [
            '@expo/vector-icons',
            '@expo-google-fonts/noto-sans',
            'date-fns',
            'react-native-calendars',
          ].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import by subpath: the root import bundles the whole package.',
          })),
        },
      ],
    },
  },
]);
