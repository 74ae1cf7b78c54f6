import { centerBox, dragBox } from './markedBox';

const BOX = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
const TOLERANCE = { x: 0.05, y: 0.05 };

it('keeps a box that is tapped at the edge inside the photo', () => {
  expect(centerBox(null, { x: 0, y: 1 })).toEqual({ x: 0, y: 0.4, width: 0.6, height: 0.6 });
});

it('resizes from a corner and leaves the opposite one', () => {
  const box = dragBox(BOX, { x: 0.75, y: 0.75 }, { x: 1.5, y: 0.5 }, TOLERANCE);

  expect(box).toEqual({ x: 0.25, y: 0.25, width: 0.75, height: 0.25 });
});

it('moves from the inside, up to the edge of the photo', () => {
  const box = dragBox(BOX, { x: 0.5, y: 0.5 }, { x: 1, y: 0.375 }, TOLERANCE);

  expect(box).toEqual({ x: 0.5, y: 0.125, width: 0.5, height: 0.5 });
});

it('draws a new box from the outside', () => {
  const box = dragBox(BOX, { x: 1, y: 1 }, { x: 0.5, y: 0.75 }, TOLERANCE);

  expect(box).toEqual({ x: 0.5, y: 0.75, width: 0.5, height: 0.25 });
});

it('never gives a box without an area', () => {
  const box = dragBox(null, { x: 0.5, y: 0.5 }, { x: 0.5, y: 0.5 }, TOLERANCE);

  expect(box).toMatchObject({ width: 0.08, height: 0.08 });
});
