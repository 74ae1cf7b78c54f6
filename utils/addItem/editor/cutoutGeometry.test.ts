import { createEditorArea, getEditedSource, OWN_SOURCE, rotateBox } from './cutoutGeometry';

const BOX = { x: 0.125, y: 0.25, width: 0.5, height: 0.25 };

function matchBox(box: typeof BOX) {
  return Object.fromEntries(
    Object.entries(box).map(([key, value]) => [key, expect.closeTo(value)]),
  );
}

it('turns a box clockwise with its image', () => {
  expect(rotateBox(BOX, 90)).toEqual({ x: 0.5, y: 0.125, width: 0.25, height: 0.5 });
});

it('extends the area over the whole photo', () => {
  const area = createEditorArea({ width: 600, height: 384 }, { box: BOX, rotationDegrees: 0 });

  expect(area.imageBox).toEqual(matchBox(BOX));
  expect(area.sizePx).toEqual({ width: 1200, height: 1536 });
});

it('limits the area instead of reducing the resolution of the image', () => {
  const area = createEditorArea({ width: 1024, height: 768 }, { box: BOX, rotationDegrees: 0 });

  expect(area.sizePx).toEqual({ width: 1536, height: 1536 });
  expect(area.imageBox).toEqual(matchBox({ x: 1 / 6, y: 0.25, width: 2 / 3, height: 0.5 }));
});

it.each([
  [0, 90, 90],
  [90, 180, 270],
  [270, 90, 0],
] as const)('keeps the box of a cut-out at %i° that is turned by %i°', (before, turn, after) => {
  const area = createEditorArea({ width: 400, height: 300 }, { box: BOX, rotationDegrees: before });

  const source = getEditedSource(
    area,
    { rotationDegrees: turn, brightness: 1 },
    rotateBox(area.imageBox, turn),
  );

  expect(source).toMatchObject({ box: matchBox(BOX), rotationDegrees: after });
});

it('multiplies the color gains by the brightness', () => {
  const area = createEditorArea(
    { width: 400, height: 300 },
    { ...OWN_SOURCE, colorGains: [1, 1.25, 1.5] },
  );

  const source = getEditedSource(area, { rotationDegrees: 0, brightness: 1.5 }, area.imageBox);

  expect(source.colorGains).toEqual([1.5, 1.875, 2.25]);
});
