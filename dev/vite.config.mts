import path from 'node:path';
import {transformAsync} from '@babel/core';
import tailwindcss from 'tailwindcss';
import {defineConfig, type Plugin} from 'vite';

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);

const port = Number(process.env.PREVIEW_PORT ?? 5173);

// Libraries select their own browser files by this extension.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

/** Without this transform an animated style never sees its inputs change. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    if (filename.includes('node_modules') || !/react-native-(reanimated|gesture-handler)/.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {filename, configFile: false, plugins: ['react-native-worklets/plugin']});
    return result?.code;
  },
};

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env': '{}',
    'process.env.NODE_ENV': JSON.stringify(mode),
  };
  return {
    root: import.meta.dirname,
    base: '/preview/',
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
    resolve: {extensions, alias: [{find: /^react-native$/, replacement: 'react-native-web'}]},
    oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
    css: {postcss: {plugins: [tailwindcss(path.join(PROJECT_DIRECTORY, 'tailwind.config.js'))]}},
    optimizeDeps: {
      include: ['nativewind/jsx-dev-runtime'],
      rolldownOptions: {resolve: {extensions}, moduleTypes, shimMissingExports: true, transform: {define}},
    },
    build: {minify: false, rolldownOptions: {moduleTypes, shimMissingExports: true}},
    preview: {port},
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      // Everything outside /preview/ is the API, so the server needs no CORS.
      proxy: {'^/(?!preview/|$)': {target: `http://127.0.0.1:${process.env.PORT ?? 3000}`, ws: true}},
    },
  };
});
