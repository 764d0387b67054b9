import { resolve } from 'node:path';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const offset = Number(process.env.GAVELBOOK_PORT_OFFSET ?? 0);
const scratch = resolve(import.meta.dirname, `../../.local/vite-${offset}`);

// Libraries ship their own browser files; the app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: `${scratch}/cache`,
  logLevel: 'error',
  plugins: [
    react(),
    babel({
      include: /\/src\/.*\.tsx?$/,
      presets: [
        {
          preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
          rolldown: {
            filter: {
              code: /react-native-(reanimated|gesture-handler)|'worklet'/,
            },
          },
        },
      ],
    }),
  ],
  define: {
    __DEV__: String(command === 'serve'),
    global: 'globalThis',
    PORT_OFFSET: String(offset),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { warmup: { clientFiles: ['./main.tsx'] } },
  build: {
    outDir: `${scratch}/app`,
    emptyOutDir: true,
    reportCompressedSize: false,
  },
}));
