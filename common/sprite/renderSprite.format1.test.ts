import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { renderSprite } from './renderSprite';
import { SPRITE_HEIGHT, SPRITE_WIDTH, spriteConfigSchema } from './schemas';
import { cropImage } from './spriteCrops';
import { listDifferingPixels } from './testing/spriteFixtures';

const SHEET_COLUMN_COUNT = 16;

const storedSprites: { name: string; config: unknown }[] = JSON.parse(
  readFileSync('tests/fixtures/format-1/sprites.json', 'utf8'),
);
const sheet = await sharp('tests/fixtures/format-1/sprites.png')
  .raw()
  .toBuffer({ resolveWithObject: true });

function getRecordedImage(index: number) {
  return cropImage(
    { ...sheet.info, data: sheet.data },
    {
      x: (index % SHEET_COLUMN_COUNT) * SPRITE_WIDTH,
      y: Math.floor(index / SHEET_COLUMN_COUNT) * SPRITE_HEIGHT,
      width: SPRITE_WIDTH,
      height: SPRITE_HEIGHT,
    },
  );
}

describe('a sprite stored in format 1', () => {
  it.each(storedSprites.map((sprite, index) => ({ ...sprite, index })))(
    'keeps its pixels: $name',
    ({ config, index }) => {
      const image = renderSprite(spriteConfigSchema.parse(config));

      expect(listDifferingPixels(image, getRecordedImage(index))).toEqual([]);
    },
  );
});
