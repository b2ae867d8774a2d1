import babel from '@rolldown/plugin-babel';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

const { API_PORT = 8080, PREVIEW_PORT = 5173 } = process.env;

// Libraries ship `.web.js` variants. The app's own source has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// Some React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  plugins: [babel({ plugins: ['react-native-worklets/plugin'] })],
  css: { postcss: { plugins: [tailwindcss()] } },
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${API_PORT}`,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
  preview: { port: Number(PREVIEW_PORT) },
}));
