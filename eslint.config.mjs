import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const LOGIC_DIRECTORIES = ['printing', 'scanning', 'notes', 'billing', 'imaging'];

/** From top to bottom. A directory imports only from its own layer and the layers below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  LOGIC_DIRECTORIES,
  ['core'],
  ['services', 'theme'],
];

const toPaths = directories => directories.map(directory => `./src/${directory}`);

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  except: ['./routes.ts'],
  message: 'Imports point down the layers; see docs/architecture.md.',
}));

const DEVICE_LIBRARIES = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@react-native-async-storage/async-storage',
    '@react-native-documents/picker',
    '@shopify/react-native-skia',
    'react-native-blob-util',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-pdf-thumbnail',
    'react-native-permissions',
    'react-native-print',
    'react-native-receive-sharing-intent',
    'react-native-share',
    'react-native-vision-camera',
  ],
  allowTypeImports: true,
  message: 'Only src/device/ imports a device library.',
};

const UI_LIBRARIES = {
  regex: '^(react|react-native|react-native-.*|@react-navigation/.*|nativewind)$',
  message: 'Logic imports neither React nor React Native.',
};

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.3 MB of bytecode.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { paths: [ICON_BARREL], patterns }],
});

const TEST_FILES = ['src/__tests__/**', 'e2e/**'];

export default defineConfig(
  { ignores: ['android', 'ios', 'vendor'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended, reactHooks.configs.flat.recommended],
    plugins: { 'import-x': importX, 'react-native': reactNative },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.json' })],
    },
    rules: { '@typescript-eslint/consistent-type-imports': 'error', eqeqeq: 'error' },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEVICE_LIBRARIES),
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-nodejs-modules': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            { target: './src', from: ['./dev', './e2e'], message: 'src/ never imports dev code.' },
            {
              target: [...toPaths(LAYERS.flat()), './src/App.tsx'],
              from: './src/device',
              message: 'Only an entry point imports src/device/.',
            },
            { target: './src/device', from: toPaths(LAYERS.slice(0, -2).flat()) },
          ],
        },
      ],
      // Hermes has none of these, but Node and Chromium do, so no test would notice.
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'TextDecoder', 'WebAssembly', 'document', 'structuredClone', 'window'],
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'src/ has no browser branch; pass a stand-in from dev/ instead.',
        },
      ],
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: [...LOGIC_DIRECTORIES, 'core', 'store'].map(directory => `src/${directory}/**`),
    rules: restrictImports(DEVICE_LIBRARIES, UI_LIBRARIES),
  },
  { files: ['src/device/**'], rules: restrictImports() },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'src/ has no .web file; the bundlers swap no module.' },
      ],
    },
  },
);
