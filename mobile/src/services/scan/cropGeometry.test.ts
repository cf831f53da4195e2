import { expect, it } from 'vitest';

import { buildPageTransform, FULL_SELECTION, moveCorner, rotateSelection } from './cropGeometry';

const TOP_HALF = { rect: { left: 0, top: 0, right: 1, bottom: 0.5 }, rotationDegrees: 0 };
const TOP_LEFT = { xEdge: 'left', yEdge: 'top' };

it('crops the visible top half', () => {
  expect(buildPageTransform({ width: 1200, height: 1600 }, TOP_HALF).crop).toEqual({
    originX: 0,
    originY: 0,
    width: 1200,
    height: 800,
  });
});

it('keeps the selected content through a rotation', () => {
  expect(
    buildPageTransform({ width: 1200, height: 1600 }, rotateSelection(TOP_HALF)),
  ).toMatchObject({
    rotationDegrees: 90,
    crop: { originX: 800, originY: 0, width: 800, height: 1200 },
  });
});

it('rounds a crop without overhanging the image', () => {
  const selection = { rect: { left: 0.5, top: 0.5, right: 1, bottom: 1 }, rotationDegrees: 0 };

  expect(buildPageTransform({ width: 101, height: 1 }, selection).crop).toEqual({
    originX: 51,
    originY: 0,
    width: 50,
    height: 1,
  });
});

it('shrinks a 48-megapixel photo', () => {
  expect(buildPageTransform({ width: 6000, height: 8000 }, FULL_SELECTION).resize).toEqual({
    width: 1674,
    height: 2233,
  });
});

it('keeps every pixel of a long, narrow receipt', () => {
  expect(buildPageTransform({ width: 700, height: 4000 }, FULL_SELECTION).resize).toBeUndefined();
});

it('stops a corner at the edge of the image', () => {
  expect(moveCorner(TOP_HALF.rect, TOP_LEFT, -1, -1)).toEqual(TOP_HALF.rect);
});

it('stops a corner before the opposite one', () => {
  expect(moveCorner(TOP_HALF.rect, TOP_LEFT, 2, 2)).toEqual({
    left: 0.9,
    top: 0.4,
    right: 1,
    bottom: 0.5,
  });
});
