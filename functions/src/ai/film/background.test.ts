import { assert, describe, expect, it } from 'vitest';
import { parseOklch } from '../../../../common/scenes/oklch';
import type { Rectangle, Size } from '../image/geometry';
import { cropBackground } from './cropBackground';
import { fillBackground } from './filter/fillBackground';
import { filterBackground } from './filter/filterBackground';
import { isDetailedAndColorful } from './isDetailedAndColorful';
import { convertToRgbaImage, type LabImage } from './labImage';
import { maskPeople } from './maskPeople';
import { measureSceneColors } from './measureSceneColors';

const PORTRAIT = { width: 384, height: 512 };
const PERSON = { left: 140, top: 100, width: 100, height: 340 };
const RED = [220, 20, 20];

type Painter = (x: number, y: number) => number[];

/** A blue sky above a textured green ground. */
const paintLandscape: Painter = (x, y) =>
  y < 256 ? [90 + y / 4, 160, 240] : [60, 120 + ((x * y) % 50), 50];

function containsPixel({ left, top, width, height }: Rectangle, x: number, y: number) {
  return x >= left && x < left + width && y >= top && y < top + height;
}

function paintOver(area: Rectangle, color: number[]): Painter {
  return (x, y) => (containsPixel(area, x, y) ? color : paintLandscape(x, y));
}

function createMaskedPhoto(
  getPixelColor: Painter,
  people = [PERSON],
  faces: Rectangle[] = [],
  size: Size = PORTRAIT,
) {
  const points = Array.from({ length: size.width * size.height }, (_, index) => [
    index % size.width,
    Math.floor(index / size.width),
  ]);
  const createMask = (areas: Rectangle[]) =>
    Uint8Array.from(points, ([x, y]) =>
      areas.some((area) => containsPixel(area, x, y)) ? 255 : 0,
    );
  return maskPeople({
    image: { ...size, data: Uint8Array.from(points.flatMap(([x, y]) => getPixelColor(x, y))) },
    personMask: createMask([...people, ...faces]),
    faceMask: createMask(faces),
  });
}

function getPixel(image: LabImage, x: number, y: number) {
  const [red, green, blue] = convertToRgbaImage(image).data.subarray((y * image.width + x) * 4);
  return { red, green, blue };
}

describe('maskPeople', () => {
  it('gives the same photo whatever the pixels of the person are', () => {
    const redPhoto = createMaskedPhoto(paintOver(PERSON, RED));
    const blackPhoto = createMaskedPhoto(paintOver(PERSON, [0, 0, 0]));

    expect(Buffer.compare(redPhoto.image.data, blackPhoto.image.data)).toBe(0);
  });

  it('also removes the hair around a face, which the masks can miss', () => {
    const face = { left: 40, top: 200, width: 20, height: 24 };
    const head = { left: 20, top: 180, width: 60, height: 64 };

    const photoWithHead = createMaskedPhoto(paintOver(head, RED), [PERSON], [face]);
    const photoWithoutHead = createMaskedPhoto(paintLandscape, [PERSON], [face]);

    expect(Buffer.compare(photoWithHead.image.data, photoWithoutHead.image.data)).toBe(0);
  });
});

it('cropBackground centres a landscape photo on the person', async () => {
  const person = { left: 330, top: 60, width: 40, height: 300 };
  const photo = createMaskedPhoto(paintLandscape, [person], [], { width: 512, height: 384 });

  expect((await cropBackground(photo)).feetX).toBeCloseTo(0.5, 1);
});

it('the filter continues the sky and the ground behind the person', async () => {
  const background = await cropBackground(createMaskedPhoto(paintOver(PERSON, RED)));
  const image = fillBackground(background);
  assert(image);

  const scene = filterBackground({ ...background, image });

  const [sky, ground] = [getPixel(scene, 95, 80), getPixel(scene, 95, 190)];
  expect(sky.blue).toBeGreaterThan(sky.red + 40);
  expect(ground.green).toBeGreaterThan(ground.blue + 40);
});

describe('measureSceneColors', () => {
  const getHue = (color?: string) => color && parseOklch(color).h;

  it('reads the wall, the floor and an accent', async () => {
    const postbox = { left: 20, top: 280, width: 60, height: 100 };
    const background = await cropBackground(createMaskedPhoto(paintOver(postbox, RED)));

    const { wall, floor, accent } = measureSceneColors(background);

    expect(getHue(wall)).toBeCloseTo(262, -1.5);
    expect(getHue(floor)).toBeCloseTo(141, -1.5);
    expect(getHue(accent)).toBeCloseTo(28, -1.5);
  });

  it("takes no accent from the person's clothes", async () => {
    const paint: Painter = (x, y) => (containsPixel(PERSON, x, y) ? RED : [200, 200, 200]);
    const background = await cropBackground(createMaskedPhoto(paint));

    expect(measureSceneColors(background).accent).toBeUndefined();
  });
});

it.each<[string, Painter, boolean]>([
  ['a grey wall', () => [170, 170, 170], false],
  [
    'colorful shop fronts',
    (x, y) =>
      [
        [240, 90, 60],
        [250, 240, 220],
        [40, 110, 170],
      ][((x >> 4) + (y >> 4)) % 3],
    true,
  ],
])('isDetailedAndColorful judges %s', async (_name, paint, expectedResult) => {
  expect(isDetailedAndColorful(await cropBackground(createMaskedPhoto(paint)))).toBe(
    expectedResult,
  );
});
