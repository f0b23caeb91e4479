import { readFileSync } from 'node:fs';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { WEB_PORT } from './dev/ports.ts';
import manifest from './package.json' with { type: 'json' };

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\.[jt]sx?$/,
      code: /['"]worklet['"]|from ['"]react-native-reanimated['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        plugins: ['react-native-worklets/plugin'],
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['jsx', 'typescript'],
        },
        retainLines: true,
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

/** The editor's iframe inherits this policy, so it lists the hash of the editor's inline script. */
const contentSecurityPolicyPlugin: Plugin = {
  name: 'content-security-policy',
  apply: 'build',
  transformIndexHtml() {
    const editorScriptHash = readFileSync(
      'editor/generated/script-hash.txt',
      'utf8',
    );
    const directives = [
      "default-src 'self'",
      `script-src 'self' '${editorScriptHash}'`,
      "style-src 'self' 'unsafe-inline'",
      "img-src 'self' data: blob:",
      "connect-src 'self' blob:",
      "font-src 'self' data:",
      "object-src 'none'",
      "base-uri 'none'",
    ];
    const attrs = {
      'http-equiv': 'Content-Security-Policy',
      content: directives.join('; '),
    };
    return [{ tag: 'meta', attrs, injectTo: 'head-prepend' }];
  },
};

/** Without an icon in the HTML itself, the browser requests /favicon.ico. */
const faviconPlugin: Plugin = {
  name: 'favicon',
  transformIndexHtml() {
    const icon = readFileSync('assets/app-icon.svg', 'base64');
    const attrs = { rel: 'icon', href: `data:image/svg+xml;base64,${icon}` };
    return [{ tag: 'link', attrs, injectTo: 'head' }];
  },
};

// The command line names the entry point's directory: web or dev/web.
export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    base: '/app/',
    plugins: [
      workletsPlugin,
      react(),
      faviconPlugin,
      contentSecurityPolicyPlugin,
    ],
    define,
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions,
      dedupe: Object.keys(manifest.dependencies),
    },
    server: { port: WEB_PORT, strictPort: true },
    build: {
      chunkSizeWarningLimit: 4000,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
        plugins: [workletsPlugin],
      },
    },
  };
});
