import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import svgr from 'vite-plugin-svgr';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig({
  root: here('web'),
  // SVG files become components, as svg-transformer makes them for Metro.
  plugins: [svgr({ include: '**/src/assets/svg/*.svg' })],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: {
      '@': here('src'),
      'react-native': 'react-native-web',
      'react-native-linear-gradient': here('web/linearGradient.ts'),
    },
    extensions: [
      ...extensions.map(ext => `.web${ext}`),
      ...extensions,
      '.json',
    ],
  },
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    // React Native libraries publish JSX in .js files.
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false },
    },
  },
});
