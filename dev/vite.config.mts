import { defineConfig } from 'vite';

// React Native libraries ship their own browser builds as .web.js files.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** The preview reaches the API through its own origin, so the server needs no CORS headers. */
export function buildApiProxy(apiUrl: string) {
  return {
    '/api': {
      target: apiUrl,
      ws: true,
      rewrite: (path: string) => path.replace(/^\/api/, ''),
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  clearScreen: false,
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic' as const } },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' as const },
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2_000,
    rolldownOptions: {
      checks: { moduleLevelDirective: false },
      moduleTypes: { '.js': 'jsx' as const },
    },
  },
  server: {
    port: 5173,
    proxy: buildApiProxy(`http://127.0.0.1:${process.env.PORT ?? 4000}`),
  },
}));
