import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import accessoryGrids from './art/accessoryGrids.json';
import { createBody } from './body';
import { createDrawContext } from './drawContext';
import { drawFigure } from './drawFigure';
import { getCellIndex } from './cells';
import { FACE_PRESETS } from './headPresets';
import { resolveOutfit } from './outfit';
import { POSE_RIGS } from './poses';
import { renderSprite } from './renderSprite';
import {
  SPRITE_HEIGHT,
  SPRITE_WIDTH,
  spriteConfigSchema,
  type Figure,
  type WornGarment,
} from './schemas';
import { cropImage } from './spriteCrops';
import { figureArbitrary, garmentsArbitrary } from './testing/arbitraries';
import { countOpaquePixels, createGarment, listDifferingPixels } from './testing/spriteFixtures';

const SEED = 20_270_110;

/** Head coordinates of the brows, eyes, cheeks and mouth. */
const FACE = { left: 20, right: 43, top: 20, bottom: 36 };
/** The first row of the eyes, which no hat covers. */
const EYE_TOP_Y = 24;

/** Returns the head coordinates of the pixels that wearing `garments` changes. */
function listChangedPixels(figure: Figure, garments: WornGarment[]) {
  const [offsetX, poseOffsetY] = POSE_RIGS[figure.pose].headOffset;
  const offsetY =
    poseOffsetY +
    FACE_PRESETS[figure.avatarTraits.faceShape].headOffsetY +
    createBody(figure.bodyShape).spriteOffsetY;
  return listDifferingPixels(
    renderSprite({ ...figure, garments: [] }),
    renderSprite({ ...figure, garments }),
  ).map(({ x, y }) => ({ x: x - offsetX, y: y - offsetY }));
}

function isInRegion({ x, y }: { x: number; y: number }, region: typeof FACE) {
  return x >= region.left && x <= region.right && y >= region.top && y <= region.bottom;
}

function isHeadwear(garment: WornGarment) {
  const { hat, glasses } = resolveOutfit([garment]);
  return Boolean(hat ?? glasses);
}

describe('renderSprite for any valid config', () => {
  it('draws no cell outside the sprite', () => {
    fc.assert(
      fc.property(figureArbitrary, garmentsArbitrary, (figure, garments) => {
        const context = createDrawContext(spriteConfigSchema.parse({ ...figure, garments }));
        drawFigure(context);
        const { cells } = context.surface;
        for (let y = 0; y < SPRITE_HEIGHT; y++) {
          const rowIndex = getCellIndex(0, y - context.body.spriteOffsetY);
          cells.fill(0, rowIndex, rowIndex + SPRITE_WIDTH);
        }
        expect(cells.findIndex(Boolean)).toBe(-1);
      }),
      { seed: SEED, numRuns: 500 },
    );
  });

  it('returns a 64×96 image with the soles on its last row', () => {
    fc.assert(
      fc.property(figureArbitrary, garmentsArbitrary, (figure, garments) => {
        const sprite = renderSprite({ ...figure, garments });
        const lastRow = cropImage(sprite, { x: 0, y: 95, width: 64, height: 1 });
        expect([sprite.width, sprite.height, sprite.data.length]).toEqual([64, 96, 64 * 96 * 4]);
        expect(countOpaquePixels(lastRow)).toBeGreaterThan(0);
      }),
      { seed: SEED, numRuns: 150 },
    );
  });

  it('covers the chest and the hips with a garment', () => {
    fc.assert(
      fc.property(figureArbitrary, garmentsArbitrary, (figure, garments) => {
        // The joined hands of the heart pose are skin in front of the chest.
        fc.pre(figure.pose !== 'heart');
        const [lightSprite, darkSprite] = ['#ffe3d0', '#51352b'].map((skinColor) =>
          renderSprite({
            ...figure,
            avatarTraits: { ...figure.avatarTraits, skinColor },
            garments,
          }),
        );
        const { spriteOffsetY, hipY } = createBody(figure.bodyShape);
        const coveredRows = [47, hipY - 1, hipY].map((y) => y + spriteOffsetY);
        const skinPixels = listDifferingPixels(lightSprite, darkSprite);
        expect(
          skinPixels.filter(({ x, y }) => x >= 28 && x <= 35 && coveredRows.includes(y)),
        ).toEqual([]);
      }),
      { seed: SEED, numRuns: 150 },
    );
  });

  it('keeps every face pixel under clothes, shoes, bags and scarves', () => {
    fc.assert(
      fc.property(figureArbitrary, garmentsArbitrary, (figure, garments) => {
        const clothes = garments.filter((garment) => !isHeadwear(garment));
        expect(
          listChangedPixels(figure, clothes).filter((pixel) => isInRegion(pixel, FACE)),
        ).toEqual([]);
      }),
      { seed: SEED, numRuns: 150 },
    );
  });

  it('keeps the face from the eyes down under a hat', () => {
    const hatArbitrary = fc.constantFrom(...(['cap', 'beret', 'beanie'] as const));
    fc.assert(
      fc.property(figureArbitrary, hatArbitrary, (figure, hat) => {
        const changedPixels = listChangedPixels(figure, [createGarment(hat)]);
        // A hat reshapes an afro, which frames the outer two columns of the face on each side.
        const inset = figure.avatarTraits.hairStyle === 'afro' ? 2 : 0;
        const region = {
          ...FACE,
          left: FACE.left + inset,
          right: FACE.right - inset,
          top: EYE_TOP_Y,
        };
        expect(changedPixels.filter((pixel) => isInRegion(pixel, region))).toEqual([]);
      }),
      { seed: SEED, numRuns: 150 },
    );
  });

  it.each([
    ['roundGlasses', accessoryGrids.glasses.round],
    ['sunglasses', accessoryGrids.glasses.sun],
  ] as const)('changes only the pixels that %s cover', (silhouette, grid) => {
    const isCovered = ({ x, y }: { x: number; y: number }) =>
      (grid.rows[y - grid.y]?.[x - grid.x] ?? '.') !== '.';
    fc.assert(
      fc.property(figureArbitrary, (figure) => {
        const avatarTraits = { ...figure.avatarTraits, glasses: 'none' as const };
        const changedPixels = listChangedPixels({ ...figure, avatarTraits }, [
          createGarment(silhouette),
        ]);
        expect(changedPixels.filter((pixel) => !isCovered(pixel))).toEqual([]);
      }),
      { seed: SEED, numRuns: 100 },
    );
  });
});
