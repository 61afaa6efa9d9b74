import path from 'node:path';

import {transformAsync} from '@babel/core';
import sirv from 'sirv';
import tailwindcss from 'tailwindcss';
import {defineConfig, type Plugin} from 'vite';
import svgr from 'vite-plugin-svgr';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** The `.web` extensions select the libraries' own web builds. The app has no such file. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Packages that ship JSX or worklets. */
const UNTRANSPILED_PACKAGES =
  /node_modules\/react-native-(css-interop|gesture-handler|keyboard-controller|otp-textinput|reanimated|worklets)\//;

const reactNativeBabel: Plugin = {
  name: 'react-native-babel',
  enforce: 'pre',
  async transform(source, filename) {
    const isIncluded = filename.includes('node_modules')
      ? UNTRANSPILED_PACKAGES.test(filename) && /\.[jt]sx?$/.test(filename)
      : filename.endsWith('.tsx');
    if (!isIncluded) {
      return null;
    }
    const result = await transformAsync(source, {
      filename,
      cwd: PROJECT_DIRECTORY,
      configFile: false,
      sourceMaps: true,
      presets: [
        [
          'module:@react-native/babel-preset',
          {
            disableImportExportTransform: true,
            enableBabelRuntime: false,
            dev: false,
          },
        ],
        'nativewind/babel',
      ],
    });
    return {
      code: result?.code ?? '',
      map: JSON.stringify(result?.map),
      moduleType: 'js',
    };
  },
};

const packServer: Plugin = {
  name: 'pack-server',
  configureServer(server) {
    const servePack = sirv(path.join(PROJECT_DIRECTORY, 'packs'), {dev: true});
    // Without a `next` argument, sirv answers a missing file with 404 instead of the app's HTML.
    server.middlewares.use('/packs', (request, response) =>
      servePack(request, response),
    );
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
  clearScreen: false,
  plugins: [
    reactNativeBabel,
    svgr({include: '**/*.svg', svgrOptions: {native: true}}),
    packServer,
  ],
  define: {__DEV__: 'true', global: 'globalThis', 'process.env': '{}'},
  css: {
    postcss: {
      plugins: [
        tailwindcss(path.join(PROJECT_DIRECTORY, 'tailwind.config.js')),
      ],
    },
  },
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    // Babel, SVGR and the icons import these out of sight of the dependency scan.
    include: [
      'react/jsx-runtime',
      'react-native-css-interop',
      'react-native-css-interop/jsx-runtime',
      'react-native-svg',
    ],
    // Each newly imported icon would otherwise rebuild every dependency.
    exclude: ['lucide-react-native'],
    rolldownOptions: {
      plugins: [reactNativeBabel],
      resolve: {extensions: EXTENSIONS},
    },
  },
  server: {host: '127.0.0.1', port: 5173},
});
