// Bundles the editor page, with its styles and fonts, into one HTML string that the app passes to the WebView.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

async function bundleFile(fileName) {
  const { outputFiles } = await build({
    entryPoints: [resolvePath(fileName)],
    bundle: true,
    minify: true,
    write: false,
    jsx: 'automatic',
    target: ['safari16', 'chrome90'],
    loader: { '.ttf': 'dataurl' },
    // tentap detects the WebView by a failing require('expo-constants').
    external: ['expo-constants'],
  });
  return outputFiles[0].text;
}

const bundles = { STYLES: await bundleFile('styles.css'), SCRIPT: await bundleFile('main.ts') };
const template = await readFile(resolvePath('page.html'), 'utf8');
const html = template.replace(/\/\* (STYLES|SCRIPT) \*\//g, (_, name) => bundles[name]);

await mkdir(resolvePath('build'), { recursive: true });
await writeFile(resolvePath('build/page.json'), JSON.stringify({ html }));
