const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** The directories of src/ that each layer may import, besides itself. */
const LAYER_DEPENDENCIES = {
  app: ['features', 'services', 'repositories', 'db', 'shared', 'ports', 'domain'],
  features: ['services', 'repositories', 'db', 'shared', 'ports', 'domain'],
  services: ['repositories', 'db', 'ports', 'domain'],
  repositories: ['db', 'domain'],
  adapters: ['shared', 'ports', 'domain'],
  shared: ['db', 'ports', 'domain'],
  db: ['ports', 'domain'],
  ports: ['domain'],
  domain: [],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies].map((directory) => `./${directory}`),
  message: `The ${layer} layer may import only: ${[layer, ...dependencies].join(', ')}.`,
}));

const rootImportRestrictions = [
  '@expo-google-fonts/outfit',
  '@expo/vector-icons',
  'date-fns',
  'drizzle-orm',
  'zod',
].map((name) => ({
  name,
  message: 'Import a subpath; the root bundles the whole package.',
}));

const asyncTransactionRestriction = {
  selector: 'CallExpression[callee.property.name="transaction"] > :function[async=true]',
  message: 'An async transaction callback does not roll back. Use a synchronous one.',
};

const themeLiteralRestrictions = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
    message: 'Use a color from shared/theme.',
  },
  {
    selector: 'Property[key.name=/^(fontSize|border\\w*Radius)$/] > Literal',
    message: 'Use a font size or radius from shared/theme.',
  },
];

module.exports = defineConfig([
  {
    ignores: [
      'server',
      'dist',
      'android',
      'ios',
      '.expo',
      'src/db/migrations',
      '**/*.generated.ts',
    ],
  },
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: true } },
    rules: { eqeqeq: 'error', 'simple-import-sort/imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // The type checker covers this rule, which misses enums.
      'import/namespace': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: './dev' }] },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'location', 'localStorage'],
      'no-restricted-imports': ['error', { paths: rootImportRestrictions }],
      'no-restricted-syntax': ['error', asyncTransactionRestriction, ...themeLiteralRestrictions],
    },
  },
  { files: ['src/shared/theme/**'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: rootImportRestrictions, patterns: ['react*', 'expo*', 'drizzle-orm/*'] },
      ],
    },
  },
]);
