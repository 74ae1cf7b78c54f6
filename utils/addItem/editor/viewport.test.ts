import { focusViewport } from './viewport';

const SIZE = { width: 400, height: 400 };

it('centres a small cut-out and zooms in on it', () => {
  const box = { x: 0.25, y: 0.5, width: 0.2, height: 0.1 };

  expect(focusViewport(box, SIZE, SIZE)).toEqual({ scale: 4, x: 240, y: -80 });
});

it('stops at the edge of the picture for a cut-out in its corner', () => {
  const box = { x: 0, y: 0, width: 0.2, height: 0.1 };

  expect(focusViewport(box, SIZE, SIZE)).toEqual({ scale: 4, x: 600, y: 600 });
});

it('does not zoom out of a cut-out that fills its photo', () => {
  expect(focusViewport({ x: 0, y: 0, width: 1, height: 1 }, SIZE, SIZE).scale).toBe(1);
});
