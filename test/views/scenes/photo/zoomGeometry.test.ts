import {
  clampZoom,
  getSwipeIndex,
  NO_ZOOM,
  scaleZoom,
} from '~/views/scenes/photo/zoomGeometry';

const VIEWPORT = { width: 400, height: 400 };
const PORTRAIT = { width: 3000, height: 4000 };

it('keeps the pixel under the fingers in position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 150 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

it('stops a drag at the edges of the image', () => {
  expect(clampZoom({ scale: 2, x: 900, y: -900 }, PORTRAIT, VIEWPORT)).toEqual({
    scale: 2,
    x: 100,
    y: -200,
  });
});

it('turns one page on a short, fast swipe', () => {
  const swipe = { translationX: -40, velocityX: -6000 };

  expect(getSwipeIndex(swipe, { index: 3, pageCount: 9, width: 400 })).toBe(4);
});
