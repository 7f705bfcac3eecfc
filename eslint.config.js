const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.ts'];

/** Each zone forbids files in `target` to import from `from`. */
const IMPORT_BOUNDARIES = [
  { target: ['./domain', './backend', './frontend'], from: ['./dev', './test', './bench'] },
  { target: ['./domain', './backend'], from: './frontend' },
  { target: ['./domain', './frontend'], from: './backend' },
  { target: ['./backend/src/ladders', './backend/src/tournaments'], from: './backend/src/activities' },
  { target: getFrontendPaths('components', 'context', 'device'), from: getFrontendPaths('screens') },
  { target: getFrontendPaths('hooks'), from: getFrontendPaths('screens', 'components') },
  {
    target: getFrontendPaths('api', 'offline', 'theme', 'utils'),
    from: getFrontendPaths('screens', 'components', 'hooks', 'context'),
  },
];

function getFrontendPaths(...directories) {
  return directories.map((directory) => `./frontend/src/${directory}`);
}

/** Importing these from their root puts the whole package in the app's bundle. */
const SUBPATH_ONLY_PACKAGES = ['date-fns', '@expo/vector-icons'];

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      { paths: SUBPATH_ONLY_PACKAGES, patterns: patterns.map((regex) => ({ regex })) },
    ],
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
      // TypeScript checks the same, without parsing every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 250],
    },
  },
  {
    files: ['{domain,backend,frontend,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    },
  },
  {
    files: ['{domain,frontend}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it.' },
        { property: 'groupBy', message: 'Node 20 does not implement it.' },
      ],
    },
  },
  { files: ['domain/**'], ignores: TEST_FILES, rules: restrictImports('^(firebase|react|expo|node:)') },
  { files: ['frontend/**'], rules: restrictImports('^firebase') },
  { files: ['frontend/src/api/**'], rules: restrictImports() },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
]);
