import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const resolvePath = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** Vite runs no Babel, and Reanimated's hooks throw without the worklets plugin. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig({
  root: resolvePath('dev/browser'),
  // rnw aliases react-native to react-native-web.
  plugins: [workletsPlugin, rnw({ jsxImportSource: 'nativewind' })],
  resolve: { alias: { '@': resolvePath('src') } },
  css: { postcss: { plugins: [tailwindcss(resolvePath('tailwind.config.ts'))] } },
  optimizeDeps: {
    // Each icon is its own entry, so a newly imported one would rebuild every dependency.
    exclude: ['lucide-react-native'],
    // The scanner cannot see imports that an excluded package or the JSX transform makes.
    include: ['react-native-svg', 'nativewind/jsx-runtime', 'nativewind/jsx-dev-runtime'],
  },
  build: {
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(page => resolvePath(`dev/browser/${page}`)),
    },
  },
  server: { host: '127.0.0.1' },
});
