const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** Each layer may import only the layers after it. Directories in one entry are independent. */
const LAYERS = [
  ['src/App.tsx'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks'],
  ['src/services/store'],
  ['src/services/formats'],
  ['src/services/model'],
  ['src/services/input', 'src/services/solver'],
  ['src/config'],
];

const IMPORT_ZONES = [
  ...LAYERS.flatMap((layer, index) =>
    layer.map((target) => ({
      target,
      from: [
        ...LAYERS.slice(0, index + 1)
          .flat()
          .filter((path) => path !== target),
        'src/services/device',
      ],
    })),
  ),
  { target: 'src/services/device', from: LAYERS.slice(0, -1).flat() },
  { target: ['src/components', 'src/hooks/ui'], from: 'src/hooks', except: ['./ui'] },
  { target: ['src/components', 'src/hooks/ui'], from: 'src/services/store' },
  { target: ['src', 'index.ts'], from: ['dev', '__tests__', 'scripts'] },
];

const NATIVE_SERVICE_PACKAGES = [
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-print',
  'expo-sharing',
  'expo-sqlite',
  'react-native-webview',
];

/** Node and Chromium have these, so no test would notice that Hermes does not. */
const MISSING_FROM_HERMES = ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'];

function restrictImports(files, group, message, ignores = []) {
  return {
    files,
    ignores,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: group, message }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.output', 'android', 'ios']),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_FROM_HERMES.map((property) => ({ object: 'Intl', property })),
      ],
    },
  },
  restrictImports(
    ['src/**'],
    `^(${NATIVE_SERVICE_PACKAGES.join('|')})`,
    'Use the Services interface.',
    ['src/services/device/**'],
  ),
  restrictImports(
    ['src/services/{store,formats,model,input}/**'],
    '^(react|expo)',
    'This layer loads in plain Node.',
  ),
  restrictImports(['src/services/solver/**'], '^[^.]', 'The solver imports no package.'),
]);
