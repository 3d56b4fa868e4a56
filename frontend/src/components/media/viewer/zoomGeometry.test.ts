import { clampZoom, fitSize, IDENTITY_ZOOM, scaleZoom } from './zoomGeometry';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

test('fitSize keeps the aspect ratio', () => {
  expect(fitSize({ width: 1000, height: 500 }, VIEWPORT)).toEqual({ width: 400, height: 200 });
});

test('scaleZoom keeps the focused point in place', () => {
  expect(scaleZoom(IDENTITY_ZOOM, 2, { x: 300, y: 350 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.5, 1],
  [100, 5],
])('scaleZoom limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleZoom(IDENTITY_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

test('clampZoom allows translation only along an overflowing axis', () => {
  const zoom = clampZoom({ scale: 2, x: 900, y: 900 }, { width: 400, height: 200 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
