import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

// The `.web` extensions select the libraries' own browser builds. The app has no such file.
const EXTENSIONS = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Applies the worklets Babel plugin, as Metro does, to the modules whose path matches. */
function createWorkletsPlugin(pathPattern: RegExp): Plugin {
  return {
    name: 'worklets',
    async transform(code, path) {
      if (!pathPattern.test(path) || !/worklet|reanimated|gesture-handler/.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: path,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: JSON.stringify(result.map) } : null;
    },
  };
}

const sourcePlugin = createWorkletsPlugin(/^(?!.*node_modules).*\.tsx?$/);
const libraryPlugin = createWorkletsPlugin(
  /node_modules\/react-native-(gesture-handler|reanimated)\/.*\.js$/,
);

export const previewConfig = {
  configFile: false,
  logLevel: 'error',
  root: fileURLToPath(new URL('app/preview', import.meta.url)),
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  plugins: [sourcePlugin, libraryPlugin],
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [libraryPlugin] },
  },
  server: { host: '127.0.0.1', strictPort: true },
} satisfies InlineConfig;
