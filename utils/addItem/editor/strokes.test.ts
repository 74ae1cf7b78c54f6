import { createStroke, formatPath } from './strokes';

const BRUSH = { mode: 'erase', size: 20 } as const;
const PICTURE_SIZE = { width: 200, height: 400 };

it('paints finer and under the finger when zoomed and panned', () => {
  const trace = { points: [{ x: 150, y: 0 }], viewport: { scale: 2, x: 50, y: 200 } };

  expect(createStroke(trace, BRUSH, PICTURE_SIZE, 0)).toEqual({
    mode: 'erase',
    points: [{ x: 0.75, y: 0.25 }],
    width: 0.05,
  });
});

it('maps the top right corner of a picture that is turned right to the top left of its area', () => {
  const trace = { points: [{ x: 100, y: -200 }], viewport: { scale: 1, x: 0, y: 0 } };

  expect(createStroke(trace, BRUSH, PICTURE_SIZE, 90)).toMatchObject({
    points: [{ x: 0, y: 0 }],
    width: 0.05,
  });
});

it('draws a tap as a line of no length', () => {
  expect(formatPath([{ x: 0.5, y: 0.5 }], 10, 20)).toBe('M5.00 10.00L5.00 10.00');
});
