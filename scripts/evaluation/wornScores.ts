import sharp from 'sharp';
import type { Category } from '../../common/category';
import type { ExtractedGarment } from '../../functions/src/ai/AiProvider';
import { scaleRectangle, type Size } from '../../functions/src/ai/image/geometry';
import { getImageIndex, readMask, type Mask } from '../../functions/src/ai/image/masks';
import { CATEGORY_BY_LABEL, PARSER_LABELS } from '../../functions/src/ai/models/modelClasses';

const MIN_IOU = 0.5;

/** Each group counts as one mask per photo. The labels do not separate layers reliably. */
export const WORN_GROUPS: Record<string, Category[]> = {
  'top and outer': ['top', 'outer'],
  bottom: ['bottom'],
  dress: ['dress'],
  shoes: ['shoes'],
  bag: ['bag'],
};

export type ScoredGarment = Pick<ExtractedGarment, 'category' | 'box' | 'image'>;

export interface WornScore {
  group: string;
  isExpected: boolean;
  isPredicted: boolean;
  isMatched: boolean;
}

/** Returns the indices, in a photo of `size`, of the opaque pixels of `garment`. */
async function listGarmentPixels({ box, image }: ScoredGarment, size: Size): Promise<number[]> {
  const unitRectangle = { left: box.x, top: box.y, width: box.width, height: box.height };
  const crop = scaleRectangle(unitRectangle, { width: 1, height: 1 }, size);
  const alpha = await readMask(
    sharp(image).resize(crop.width, crop.height, { fit: 'fill' }).extractChannel('alpha'),
  );
  return [...alpha.data.keys()]
    .filter((index) => alpha.data[index] > 127)
    .map((index) => getImageIndex(size, crop, index));
}

/** Compares `garments` with `labels`, whose values are indices into `PARSER_LABELS`. */
export function scoreWornPhoto(garments: ScoredGarment[], labels: Mask): Promise<WornScore[]> {
  const categoryByLabel: Partial<Record<string, Category>> = CATEGORY_BY_LABEL;
  return Promise.all(
    Object.entries(WORN_GROUPS).map(async ([group, categories]) => {
      const isGroupLabel = PARSER_LABELS.map((label) =>
        categories.some((category) => category === categoryByLabel[label]),
      );
      const pixelLists = await Promise.all(
        garments
          .filter(({ category }) => categories.includes(category))
          .map((garment) => listGarmentPixels(garment, labels)),
      );
      const predicted = [...new Set(pixelLists.flat())];
      const expectedArea = labels.data.filter((labelIndex) => isGroupLabel[labelIndex]).length;
      const intersection = predicted.filter((index) => isGroupLabel[labels.data[index]]).length;
      const union = expectedArea + predicted.length - intersection;
      return {
        group,
        isExpected: expectedArea > 0,
        isPredicted: pixelLists.length > 0,
        isMatched: union > 0 && intersection / union >= MIN_IOU,
      };
    }),
  );
}
