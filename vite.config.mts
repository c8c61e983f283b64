import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser code as `.web` files. The app itself has none.
const sourceExtensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: 'dev/browser',
  cacheDir: '../../out/vite-cache',
  plugins: [react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../../out/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
  },
}));
