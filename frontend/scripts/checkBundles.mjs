// Fails if the exported iOS and Android bundles hold development code, or a font that the app does not load.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

// The entries of FONT_ASSETS in src/constants/fontAssets.ts.
const EXPECTED_FONT_COUNT = 9;
const DEVELOPMENT_SOURCE_PATTERN = /frontend\/(dev|test|e2e)\/|react-native-web\//;

const readJson = (path) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);

  assert.ok(sources.includes('/frontend/src/AppRoot.tsx'), `${platform}: the source map has an unexpected path format`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, EXPECTED_FONT_COUNT);
  console.log(`${platform}: ${sources.length} modules, none from dev/; ${EXPECTED_FONT_COUNT} fonts`);
}
