// Serves the app's screens in a browser through react-native-web.
import path from 'node:path';

import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const resolvePath = (relativePath: string): string =>
  path.resolve(import.meta.dirname, relativePath);

export default defineConfig({
  root: resolvePath('dev'),
  publicDir: resolvePath('assets'),
  // Two servers cannot share a dependency cache, so the browser tests name their own.
  cacheDir: resolvePath(process.env.ZILU_VITE_CACHE ?? 'node_modules/.vite'),
  // Without this, a missing clip would be answered with index.html.
  appType: 'mpa',
  plugins: [
    rnw({ jsxImportSource: 'nativewind', babel: { plugins: ['react-native-worklets/plugin'] } }),
  ],
  css: { postcss: { plugins: [tailwindcss()] } },
  server: { host: '127.0.0.1', watch: { ignored: ['**/assets/audio/**'] } },
  build: { outDir: resolvePath('build/web'), emptyOutDir: true },
});
