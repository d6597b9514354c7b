const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Imports run one way: ui -> store -> features -> common.
const RESTRICTED_ZONES = [
  { target: './src/common', from: ['./src/features', './src/store', './src/ui'] },
  { target: './src/features', from: ['./src/store', './src/ui'] },
  { target: './src/store', from: './src/ui' },
  { target: ['./src', './index.ts'], from: ['./dev', './__tests__', './e2e', './server'] },
];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'android/',
    'ios/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    '**/dist/',
    '**/.expo/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: RESTRICTED_ZONES }],
      // The compiler checks these, and the rules would parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@shopify/flash-list',
              message: 'Use ui/presentation/List: FlashList alone can throw when its data shrinks.',
            },
            {
              name: 'date-fns',
              message: 'Import date-fns/<name>: the root bundles every function.',
              allowTypeImports: true,
            },
            {
              name: 'lucide-react-native',
              message: 'Import lucide-react-native/icons/<name>: the root bundles every icon.',
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['src/ui/presentation/List.tsx'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
