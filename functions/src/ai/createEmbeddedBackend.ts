import type { ExtractedGarment } from './AiProvider';
import { measureAppearance } from './appearance/measureAppearance';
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
import { bindAbortSignal, type VisionModels } from './models/visionModels';

async function convertToExtractedGarment({
  image,
  category,
  label,
  worn,
  highlightLightness,
  ...source
}: DetectedGarment): Promise<ExtractedGarment> {
  const [png, appearance] = await Promise.all([
    encodePng(image),
    measureAppearance({ image, category, typeLabel: label, worn, highlightLightness }),
  ]);
  return { ...nameGarment(category, appearance), ...source, category, appearance, image: png };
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
