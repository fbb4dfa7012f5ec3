import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';
import { createDevicePlugin } from './server/devicePlugin';

/** Libraries ship their own web builds under these extensions. The project has no such file. */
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

const SERVER_OPTIONS = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
  // Cross-origin isolation lets onnxruntime-web use threads.
  headers: {
    'Cross-Origin-Opener-Policy': 'same-origin',
    'Cross-Origin-Embedder-Policy': 'require-corp',
  },
  cors: false,
};

/** Runs the Babel plugin that Metro runs, over the app's files that use worklets. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const isAppFile = !id.includes('node_modules') && /\.tsx?$/.test(id);
    if (!isAppFile || !/react-native-(reanimated|gesture-handler)/.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export default defineConfig(({ mode }) => ({
  root: path.resolve('dev/preview'),
  cacheDir: path.resolve('.cache/vite'),
  plugins: [workletsPlugin, createDevicePlugin()],
  assetsInclude: ['**/*.onnx'],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    entries: ['index.html', 'services/inferenceWorker.ts'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  worker: { format: 'es' },
  build: {
    outDir: path.resolve('.cache/preview-build'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false },
    },
  },
  server: SERVER_OPTIONS,
  preview: SERVER_OPTIONS,
}));
