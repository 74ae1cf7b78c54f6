import type { RgbaImage } from '../../common/rgbaImage';
import { hairStyleSchema } from '../../common/sprite/schemas';
import { SPRITE_CONFIG } from '../../tests/support/app/builders';
import { decodePng } from '../png';
import { createOutlineMask } from './outlineMask';
import {
  composeSticker,
  createPhotoArtwork,
  createSpriteArtwork,
  encodeSticker,
  traceOutlinePath,
} from './stickerArtwork';

const RED = [255, 0, 0, 255];

function createImage(width: number, height: number, getPixel: (x: number, y: number) => number[]) {
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    data.set(getPixel(index % width, Math.floor(index / width)), index * 4);
  }
  return { width, height, data };
}

function getPixel({ width, data }: RgbaImage, x: number, y: number) {
  return [...data.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];
}

function drawOutline(rows: string[]) {
  const width = rows[0].length;
  const image = createImage(width, rows.length, (x, y) => (rows[y][x] === '#' ? RED : []));
  const mask = createOutlineMask(image, { radiusPx: 1, isAntialiased: false });
  return rows.map((row, y) => [...row].map((_, x) => (mask[y * width + x] ? '#' : '.')).join(''));
}

describe('createOutlineMask', () => {
  it('dilates the subject by the radius', () => {
    expect(drawOutline(['......', '......', '..##..', '......', '......'])).toEqual([
      '......',
      '.####.',
      '.####.',
      '.####.',
      '......',
    ]);
  });

  it('fills a hole that the outline encloses', () => {
    const margin = '.........';
    const side = '..#...#..';
    const rows = [margin, margin, '..##.##..', side, side, side, '..#####..', margin, margin];

    expect(drawOutline(rows)[4]).toBe('.#######.');
  });
});

describe('photo stickers', () => {
  const cutout = createImage(200, 200, (x, y) => (x >= 50 && x < 150 && y < 50 ? RED : []));

  it('trims the transparent margin and adds room for the outline', () => {
    const { image } = createPhotoArtwork(cutout, 'uri');

    expect([image.width, image.height]).toEqual([108, 58]);
  });

  it('centres a narrow subject in an image that encodes in one pass', () => {
    const { image, photo } = createPhotoArtwork(
      createImage(50, 472, () => RED),
      'uri',
    );

    expect([image.width, image.height, photo?.rectangle.x]).toEqual([251, 500, 100]);
  });

  it('draws the outline in the chosen color around the unchanged subject', () => {
    const sticker = composeSticker(createPhotoArtwork(cutout, 'uri'), '#0000FF');

    expect(getPixel(sticker, 3, 30)).toEqual([0, 0, 255, 255]);
    expect(getPixel(sticker, 4, 30)).toEqual(RED);
  });

  it('blends a translucent pixel with the outline', () => {
    const sheerImage = createImage(10, 10, () => [255, 0, 0, 204]);

    const sticker = composeSticker(createPhotoArtwork(sheerImage, 'uri'), '#0000FF');

    expect(getPixel(sticker, 5, 5)).toEqual([204, 0, 51, 255]);
  });

  it('gives an opaque photo transparent corners', () => {
    const photo = createImage(100, 100, () => RED);

    const sticker = composeSticker(createPhotoArtwork(photo, 'uri'), '#FFFFFF');

    expect([getPixel(sticker, 0, 0)[3], getPixel(sticker, 107, 107)[3]]).toEqual([0, 0]);
  });

  it('traces the outline as one rectangle per row', () => {
    const artwork = createPhotoArtwork(
      createImage(2, 1, () => RED),
      'uri',
    );

    expect(traceOutlinePath(artwork)).toBe('M2 1h2v1h-2zM1 2h4v1h-4zM2 3h2v1h-2z');
  });

  it('refuses a fully transparent image', () => {
    const emptyImage = createImage(4, 4, () => []);

    expect(() => createPhotoArtwork(emptyImage, 'uri')).toThrow('image 4x4 is transparent');
  });
});

describe('sprite stickers', () => {
  it('repeats each sprite pixel as a block of 8 × 8', () => {
    const artwork = createSpriteArtwork(SPRITE_CONFIG, 'figure');
    const sprite = composeSticker(artwork, '#FFFFFF');
    const expectedImage = createImage(sprite.width * 8, sprite.height * 8, (x, y) =>
      getPixel(sprite, Math.floor(x / 8), Math.floor(y / 8)),
    );

    const sticker = decodePng(encodeSticker(artwork, '#FFFFFF'));

    expect(Buffer.compare(Buffer.from(sticker.data), Buffer.from(expectedImage.data))).toBe(0);
  });

  it('has no translucent pixels', () => {
    const { data } = composeSticker(createSpriteArtwork(SPRITE_CONFIG, 'figure'), '#FFFFFF');

    expect(new Set(data.filter((_, offset) => offset % 4 === 3))).toEqual(new Set([0, 255]));
  });

  it.each(hairStyleSchema.options)('shows no clothes in a face with %s hair', (hairStyle) => {
    const createFace = (baseColor: string) =>
      createSpriteArtwork(
        {
          ...SPRITE_CONFIG,
          avatarTraits: { ...SPRITE_CONFIG.avatarTraits, hairStyle },
          garments: [{ category: 'top', appearance: { silhouette: 'tee', baseColor } }],
        },
        'face',
      ).image;

    expect(createFace('#00ff00')).toEqual(createFace('#0000ff'));
  });
});
