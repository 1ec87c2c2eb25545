import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import type { InlineConfig } from 'vite';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../preview', import.meta.url));

/** `.web.*` comes first, so that libraries find their own web builds. */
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

const LIBRARY_OPTIONS = {
  resolve: { extensions: EXTENSIONS },
  // React Native libraries publish JSX in .js files.
  moduleTypes: { '.js': 'jsx' },
} as const;

export function createPreviewConfig(apiBaseUrl: string): InlineConfig {
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    logLevel: 'warn',
    clearScreen: false,
    plugins: [react()],
    define: {
      __DEV__: 'true',
      global: 'globalThis',
      'import.meta.env.API_BASE_URL': JSON.stringify(apiBaseUrl),
    },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: LIBRARY_OPTIONS },
    build: {
      rolldownOptions: {
        ...LIBRARY_OPTIONS,
        input: [
          `${PREVIEW_DIRECTORY}/index.html`,
          `${PREVIEW_DIRECTORY}/app.html`,
        ],
      },
    },
  };
}
