import { clampZoom, fitSize, MAX_SCALE, NO_ZOOM, zoomAround } from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const LANDSCAPE_SIZE = fitSize({ width: 2000, height: 1000 }, VIEWPORT);

it('keeps the point under the fingers where it is', () => {
  expect(zoomAround(NO_ZOOM, 2, { x: 300, y: 400 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 0 });
});

it('stops at the maximum scale', () => {
  expect(zoomAround(NO_ZOOM, 100, { x: 0, y: 0 }, VIEWPORT).scale).toBe(MAX_SCALE);
});

it('pans only along an axis on which the picture overflows', () => {
  const zoom = clampZoom({ scale: 2, x: 500, y: 500 }, LANDSCAPE_SIZE, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});

it('returns to the fitted size after pinching below it', () => {
  expect(clampZoom({ scale: 0.5, x: 40, y: 40 }, LANDSCAPE_SIZE, VIEWPORT)).toEqual(NO_ZOOM);
});
