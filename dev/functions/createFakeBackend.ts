import path from 'node:path';
import sharp from 'sharp';
import { ITEM_COLORS } from '../../common/itemColors';
import { SCENE_NAMES } from '../../common/scenes/sceneConfig';
import { DEFAULT_AVATAR_TRAITS } from '../../common/sprite/defaultAvatar';
import { SILHOUETTES_BY_CATEGORY } from '../../common/sprite/schemas';
import type { ExtractedGarment } from '../../functions/src/ai/AiProvider';
import type { InferenceBackend } from '../../functions/src/ai/InferenceBackend';

type FakeGarment = Omit<ExtractedGarment, 'image' | 'rotationDegrees'> & { fileName: string };

const FAKE_GARMENTS: FakeGarment[] = [
  {
    fileName: 'striped-tee.webp',
    name: 'Navy striped tee',
    category: 'top',
    colour: 'Navy',
    box: { x: 0.2, y: 0.08, width: 0.6, height: 0.38 },
    appearance: {
      silhouette: 'tee',
      baseColor: ITEM_COLORS.Navy,
      pattern: { kind: 'stripes', colors: [ITEM_COLORS.White], texture: 'stripes' },
    },
  },
  {
    fileName: 'blue-jeans.webp',
    name: 'Blue jeans',
    category: 'bottom',
    colour: 'Blue',
    box: { x: 0.32, y: 0.45, width: 0.36, height: 0.5 },
    appearance: { silhouette: 'jeans', baseColor: ITEM_COLORS.Blue },
  },
];

/** Finds the same top, bottom, face and place in every photo. The images are in `garmentsDirectory`. */
export function createFakeBackend(garmentsDirectory: string): InferenceBackend {
  async function loadGarment({ fileName, ...garment }: FakeGarment): Promise<ExtractedGarment> {
    const image = await sharp(path.join(garmentsDirectory, fileName)).trim().png().toBuffer();
    return { ...garment, rotationDegrees: 0, image };
  }

  return {
    extractGarments: () => Promise.all(FAKE_GARMENTS.map(loadGarment)),
    extractMarkedGarment: (_photo, box) => loadGarment({ ...FAKE_GARMENTS[0], box }),
    detectOutfit: () =>
      Promise.resolve(FAKE_GARMENTS.map(({ category, appearance }) => ({ category, appearance }))),
    describeGarments: (garments) =>
      Promise.resolve(
        garments.map(({ category }) => ({
          silhouette: SILHOUETTES_BY_CATEGORY[category][0],
          baseColor: ITEM_COLORS.Teal,
        })),
      ),
    describeFace: () =>
      Promise.resolve([{ ...DEFAULT_AVATAR_TRAITS, skinColor: '#c68a5e', hairStyle: 'curls' }]),
    readPlace: () =>
      Promise.resolve({
        sceneNames: [...SCENE_NAMES],
        colors: {},
        ownScene: { refusal: 'tooClose' },
      }),
  };
}
