import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { renderSprite } from '../../common/sprite/renderSprite';
import { SPRITE_HEIGHT, SPRITE_WIDTH, spriteConfigSchema } from '../../common/sprite/schemas';
import { cropImage } from '../../common/sprite/spriteCrops';
import { listDifferingPixels } from '../../common/sprite/testing/spriteFixtures';
import { FORMATS, readFixture, readSpriteFixture } from '../support/formats/formatFixtures';

const SHEET_COLUMN_COUNT = 16;

describe.each(FORMATS)('a sprite stored in format %i', async (format) => {
  const sheet = await sharp(readFixture(format, 'sprites.png'))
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

  it.each(readSpriteFixture(format).map((sprite, index) => ({ ...sprite, index })))(
    'keeps its pixels: $name',
    ({ config, index }) => {
      const image = renderSprite(spriteConfigSchema.parse(config));

      expect(listDifferingPixels(image, getRecordedImage(index))).toEqual([]);
    },
  );
});
