// Fails if the exported iOS and Android bundles hold development code, or a font that the app does not load.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN = /frontend\/(dev|test|e2e)\/|react-native-web\//;

const allowedFontNames = readFileSync('src/constants/fontAssets.ts', 'utf8').match(/\w+/g);
const readJson = (path) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));

for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`${readJson('metadata.json').fileMetadata[platform].bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  const fontNames = sources.filter((source) => source.endsWith('.ttf')).map((source) => basename(source, '.ttf'));
  const unusedFontNames = fontNames.filter((fontName) => !allowedFontNames.includes(fontName));

  assert.ok(
    sources.includes('/frontend/src/AppRoot.tsx') && fontNames.includes('Ionicons'),
    `${platform}: the source map has an unexpected path format`,
  );
  assert.deepEqual(developmentSources, []);
  assert.deepEqual(unusedFontNames, []);
  console.log(`${platform}: ${sources.length} modules, none from dev/; fonts: ${fontNames.join(', ')}`);
}
