import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Directories of src/, top layer first. A layer imports only from itself and the layers below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components', 'state', 'database', 'api', 'device'],
  ['services'],
  ['domain', 'theme', 'lib'],
];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      target: directories.map((directory) => `./src/${directory}`),
      from: `./src/${upperDirectory}`,
      except: upperDirectory === 'navigation' ? ['./types.ts'] : [],
    })),
);

const deviceZone = {
  target: ['App.tsx', ...LAYERS.flat()]
    .filter((path) => path !== 'device')
    .map((path) => `./src/${path}`),
  from: './src/device',
  message: 'Only entry points import src/device. Call useServices().',
};

const devZone = { target: ['./src', './functions', './index.ts'], from: './dev' };

export default defineConfig(
  globalIgnores(['android', 'ios', 'output', 'functions/lib', '.expo']),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 250],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, deviceZone, devZone] }],
      'import-x/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
  },
  {
    files: ['index.ts', '{src,dev,scripts,benchmarks,functions}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'max-lines-per-function': ['error', { max: 90, skipBlankLines: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      // Node and browsers define these; Hermes does not.
      'no-restricted-globals': ['error', 'window', 'document', 'Buffer', 'crypto', 'WebAssembly'],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'PluralRules' },
        { property: 'toSorted' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Metro bundles the whole barrel file. Import the subpath.',
          })),
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Define colors in src/theme.',
        },
      ],
    },
  },
  {
    files: ['tests/**/*.{ts,tsx}', '*.config.ts'],
    extends: [typescript.configs.recommended],
  },
);
