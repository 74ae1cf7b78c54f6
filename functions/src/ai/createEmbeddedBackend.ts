import type { ExtractedGarment } from './AiProvider';
import { nameGarment } from '../../../common/garments/nameGarment';
import { encodePng } from './embedded/cutouts';
import { describeGarment } from './embedded/describeGarment';
import { detectGarments, type DetectedGarment } from './embedded/detectGarments';
import { detectMarkedGarment } from './embedded/detectMarkedGarment';
import { detectOutfit } from './embedded/detectOutfit';
import { listLikelyLooks } from './face/listLikelyLooks';
import { readFace } from './face/readFace';
import { filterBackground } from './film/filter/filterBackground';
import { readPlace } from './film/readPlace';
import type { InferenceBackend } from './InferenceBackend';
import type { GarmentType } from './models/garmentClasses';
import { bindAbortSignal, type VisionModels } from './models/visionModels';

/** These types borrow another's silhouette, whose name would be wrong. */
const NOUNS_BY_TYPE: Partial<Record<GarmentType, string>> = {
  flat: 'flats',
  gloves: 'gloves',
  jewellery: 'jewellery',
};

async function convertToExtractedGarment({
  image,
  type,
  ...garment
}: DetectedGarment): Promise<ExtractedGarment> {
  const { name, colour } = nameGarment(garment.category, garment.appearance);
  const noun = type && NOUNS_BY_TYPE[type];
  return {
    name: noun ? `${colour} ${noun}` : name,
    colour,
    ...garment,
    image: await encodePng(image),
  };
}

/** The backend that runs `models` in this process. No image leaves it. */
export function createEmbeddedBackend(models: VisionModels): InferenceBackend {
  return {
    async extractGarments(photo, signal) {
      const garments = await detectGarments(bindAbortSignal(models, signal), photo);
      return Promise.all(garments.map(convertToExtractedGarment));
    },

    async extractMarkedGarment(photo, box, signal) {
      return convertToExtractedGarment(
        await detectMarkedGarment(bindAbortSignal(models, signal), photo, box),
      );
    },

    detectOutfit(photo, signal) {
      return detectOutfit(bindAbortSignal(models, signal), photo);
    },

    async describeGarments(garments, signal) {
      const appearances = [];
      // In sequence, because each concurrent model run holds its own working memory.
      for (const garment of garments) {
        appearances.push(await describeGarment(bindAbortSignal(models, signal), garment));
      }
      return appearances;
    },

    async describeFace(photo, signal) {
      const reading = await readFace(bindAbortSignal(models, signal), photo);
      return reading ? listLikelyLooks(reading) : [];
    },

    readPlace(photo, signal) {
      return readPlace(bindAbortSignal(models, signal), photo, filterBackground);
    },
  };
}
