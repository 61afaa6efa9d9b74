import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|scripts)/',
  message: 'The app must build without dev/, test/ and scripts/.',
};

const DEVICE_IMPORTS = {
  group: [
    '@/services/native/*',
    '@adrianso/react-native-device-brightness',
    '@dr.pogodin/react-native-fs',
    '@mhpdev/react-native-speech',
    '@react-native-community/geolocation',
    'react-native-config',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-incall-manager',
    'react-native-mmkv',
    'react-native-permissions',
    'react-native-sensitive-info',
    'react-native-vision-camera',
  ],
  message: 'Only src/services/native/ imports device libraries.',
};

const ICON_INDEX_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Metro does not tree-shake. Import lucide-react-native/icons/NAME.',
};

/** Directories of src/, from the top layer down. A layer never imports one above it. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks'],
  ['atoms'],
  ['features'],
  ['services', 'models', 'constants', 'i18n', 'utils'],
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

function createUpperLayerPatterns(layerIndex) {
  return LAYERS.slice(0, layerIndex)
    .flat()
    .map(directory => ({
      group: [`@/${directory}/*`],
      message: 'Imports run from screens down to models.',
    }));
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: {'react-hooks': reactHooks},
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {disallowTypeAnnotations: false},
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
    },
  },
  LAYERS.map((directories, layerIndex) =>
    restrictImports(
      directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
      [
        TOOLING_IMPORTS,
        DEVICE_IMPORTS,
        ICON_INDEX_IMPORT,
        ...createUpperLayerPatterns(layerIndex),
      ],
    ),
  ),
  restrictImports(
    ['src/services/native/**/*.{ts,tsx}'],
    [TOOLING_IMPORTS, ...createUpperLayerPatterns(LAYERS.length - 1)],
  ),
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {'jest/consistent-test-it': ['error', {fn: 'it'}]},
  },
);
