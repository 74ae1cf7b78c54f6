import sharp from 'sharp';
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
  const mask = createOutlineMask(image, 1);
  return rows.map((row, y) => [...row].map((_, x) => (mask[y * width + x] ? '#' : '.')).join(''));
}

async function rasterizeOutline(sample: RgbaImage) {
  const { image, photo, outputScale } = createPhotoArtwork(sample, 'uri');
  const size = `width="${image.width * outputScale}" height="${image.height * outputScale}"`;
  const path = `<path transform="scale(${outputScale})" d="${photo?.outlinePath}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${path}</svg>`;
  return decodePng(await sharp(Buffer.from(svg)).png().toBuffer());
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

  it('draws an outline of 2.6% of the subject around it', async () => {
    const outline = await rasterizeOutline(cutout);

    expect([getPixel(outline, 1, 90)[3], getPixel(outline, 3, 90)[3]]).toEqual([0, 255]);
  });

  it('fills the outline where its parts overlap', async () => {
    const outline = await rasterizeOutline(cutout);

    const alphas = Array.from({ length: 300 }, (_, x) => getPixel(outline, x + 5, 90)[3]);
    expect(new Set(alphas)).toEqual(new Set([255]));
  });

  it('gives an opaque photo transparent corners', async () => {
    const outline = await rasterizeOutline(createImage(100, 100, () => RED));

    expect([getPixel(outline, 3, 3)[3], getPixel(outline, 320, 320)[3]]).toEqual([0, 0]);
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
