// Bundles the editor page into generated/page.ts as one HTML string that loads nothing.
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { context } from 'esbuild';

const outputDirectory = new URL('generated/', import.meta.url);

function writePage(outputFiles) {
  const [script, styles] = ['.js', '.css'].map(
    extension => outputFiles.find(file => file.path.endsWith(extension)).text,
  );
  const scriptHash = `sha256-${createHash('sha256').update(script).digest('base64')}`;
  const policy = `default-src 'none'; script-src '${scriptHash}'; style-src 'unsafe-inline'; font-src data:; img-src data:`;
  const html = `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Document</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<style>${styles}</style></head><body><main id="body"></main><script>${script}</script></body></html>`;
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    new URL('page.ts', outputDirectory),
    `export const EDITOR_PAGE_HTML: string = ${JSON.stringify(html)};\n`,
  );
  writeFileSync(new URL('script-hash.txt', outputDirectory), scriptHash);
}

const build = await context({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['editor/main.ts', 'editor/styles.css'],
  outdir: 'editor/generated',
  bundle: true,
  minify: true,
  write: false,
  target: ['safari15', 'chrome90'],
  loader: { '.woff2': 'dataurl', '.woff': 'empty' },
  logLevel: 'warning',
  plugins: [
    {
      name: 'editor-page',
      setup({ onResolve, onEnd, resolve, initialOptions }) {
        // Shared code in server/ must use the app's copy of each package; Yjs breaks when loaded twice.
        onResolve({ filter: /^[^.#/]/ }, ({ path, kind, importer }) =>
          /[/\\]server[/\\]src[/\\]/.test(importer)
            ? resolve(path, { kind, resolveDir: initialOptions.absWorkingDir })
            : undefined,
        );
        onEnd(({ errors, outputFiles }) =>
          errors.length === 0 ? writePage(outputFiles) : undefined,
        );
      },
    },
  ],
});

if (process.argv.includes('--watch')) {
  await build.watch();
} else {
  await build.rebuild().finally(() => build.dispose());
}
