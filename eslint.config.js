const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** A layer imports only from itself and from the layers after it. */
const LAYERS = [
  ['dev', 'bench', 'tests'],
  ['app', 'index.ts'],
  ['src/shell'],
  ['src/features'],
  ['src/api', 'src/ui', 'src/storage', 'src/native'],
  ['src/theme', 'src/i18n', 'src/lib', 'src/config'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way; see docs/architecture.md.',
}));

const featureNames = readdirSync(`${__dirname}/src/features`);
const featureZones = featureNames.map((featureName) => ({
  target: `src/features/${featureName}`,
  from: 'src/features',
  except: [featureName, ...featureNames.map((name) => `${name}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

/** Metro does not tree-shake, so these entry points would put a whole library in the bundle. */
const barrelImports = [
  { name: 'date-fns', message: 'Import by subpath, such as date-fns/format.' },
  { name: 'date-fns/locale', message: 'Import date-fns/locale/ru.' },
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
  { name: '@expo-google-fonts/onest', message: 'Import one weight by subpath.' },
  ...['zod', 'zod/mini', 'zod/v4'].map((name) => ({ name, message: 'Import zod/v3.' })),
];

const routerHookImport = {
  name: 'expo-router',
  importNames: ['useRouter'],
  message: 'Import router.',
};

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/output', 'dist', 'server/target', 'src/api/schema.d.ts']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['*.js', 'dev/*.js', 'tests/**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'interface'],
      curly: ['error', 'multi-line'],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'no-restricted-globals': ['error', '__DEV__', 'Intl'],
      'no-restricted-imports': ['error', { paths: [...barrelImports, routerHookImport] }],
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'A double tap would open the screen twice; use navigate.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: 'NativeWind replaces a function-valued style with an empty object.',
        },
      ],
    },
  },
]);
