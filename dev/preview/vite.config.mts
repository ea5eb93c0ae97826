import {resolve} from 'node:path';

import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {createLogger, defineConfig, type Plugin} from 'vite';

const SERVER_URL = process.env.PUBLIC_URL ?? 'http://127.0.0.1:8000';

const PAGES = ['index.html', 'screenshots.html', 'stand-in.html'];

// The `.web` extensions select the browser builds that some libraries ship.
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

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(@gorhom|react-native-(reanimated|worklets|gesture-handler|keyboard-controller))\//;

/** Runs the Babel plugin that Reanimated needs. Without it, animations stay at their first frame. */
const compileWorklets = (): Plugin => ({
  name: 'compile-worklets',
  async transform(code, id) {
    const mayContainWorklets = id.includes('node_modules')
      ? WORKLET_LIBRARY_PATTERN.test(id)
      : /react-native-(reanimated|gesture-handler)/.test(code);
    if (!mayContainWorklets || !/\.[jt]sx?$/.test(id)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      parserOpts: {
        plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
      },
      plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
    });
    return {code: result?.code ?? code, map: null};
  },
});

// A closing page resets its /events socket, which the proxy would log as an error.
const logger = createLogger();
const logError = logger.error;
logger.error = (message, options) => {
  if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message)) {
    logError(message, options);
  }
};

export default defineConfig(({mode}) => ({
  plugins: [react(), compileWorklets()],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      plugins: [compileWorklets()],
      resolve: {extensions: EXTENSIONS},
    },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    minify: false,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      input: PAGES.map(page => resolve(import.meta.dirname, page)),
      checks: {bundlerTimings: false},
    },
  },
  cacheDir: '../../build/vite-cache',
  clearScreen: false,
  customLogger: logger,
  server: {
    strictPort: true,
    proxy: {
      '/api/': {
        target: SERVER_URL,
        ws: true,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
}));
