import { greatest } from 'd3-array';
import type { RotationDegrees } from '../../../../common/aiJobs';
import { CATEGORIES, type Category } from '../../../../common/category';
import { supportsPattern } from '../../../../common/sprite/appearanceOptions';
import { expandRectangle } from '../image/geometry';
import { getBoundingRectangle, type Region } from '../image/masks';
import { openRgbImage, readRgbImage, type RgbImage } from '../image/rgbImage';
import {
  averagePredictions,
  CLASSES_BY_HEAD,
  getCategoryProbability,
  TYPES_BY_CATEGORY,
  type GarmentTraits,
  type GarmentType,
} from '../models/garmentClasses';
import { selectBestLabel } from '../models/modelClasses';
import { classifyRotations, selectRotation } from '../models/rotations';
import { classifyView } from '../models/runGarmentNetwork';
import type { VisionModels } from '../models/visionModels';

const VIEW_MARGIN = 0.07;
const BACKDROP_LEVEL = 128;
/** The side of the close-up of fabric, as a fraction of the root of the garment's box. */
const FABRIC_CROP_RATIO = 0.55;
/** A round neck and a regular fit are the safe readings, so another must be this much likelier. */
const SAFE_READING_PRIOR = 3;

export interface GarmentReading {
  category: Category;
  traits: GarmentTraits;
  rotationDegrees: RotationDegrees;
  /** The probability of `category`. */
  confidence: number;
  /** The probability that the region, seen with its surroundings, is no garment at all. */
  otherProbability: number;
}

interface ClassificationOptions {
  /** False when the region's surroundings show other garments, which would mislead the heads. */
  isOnlyGarment: boolean;
  /** The category, if the user has chosen it. */
  category?: Category;
}

function isolateRegion(image: RgbImage, region: Region): RgbImage {
  const data = new Uint8Array(image.data.length).fill(BACKDROP_LEVEL);
  for (const index of region) {
    for (let offset = index * 3; offset < index * 3 + 3; offset++)
      data[offset] = image.data[offset];
  }
  return { ...image, data };
}

/** Reads the garment that covers `region` of `image`, from views of it in all four rotations. */
export async function classifyGarment(
  models: VisionModels,
  image: RgbImage,
  region: Region,
  options: ClassificationOptions,
): Promise<GarmentReading> {
  const bounds = getBoundingRectangle(image, region);
  const createView = (source: RgbImage): Promise<RgbImage> =>
    readRgbImage(openRgbImage(source).extract(expandRectangle(bounds, VIEW_MARGIN, image)));
  const isolatedImage = isolateRegion(image, region);
  const isolated = await classifyRotations(models, await createView(isolatedImage));
  const inContext = await classifyRotations(models, await createView(image));
  const predictions = options.isOnlyGarment ? [...isolated, ...inContext] : isolated;
  const rotationDegrees = selectRotation(predictions);
  // The heads are surest of an upright garment, so those views count as much as all views together.
  const upright = predictions.filter((_, index) => (index % 4) * 90 === rotationDegrees);
  const prediction = averagePredictions([predictions, upright].map(averagePredictions));
  const contextPrediction = averagePredictions(inContext);
  const category =
    options.category ?? greatest(CATEGORIES, (name) => getCategoryProbability(prediction, name))!;

  const side = Math.ceil(
    Math.min(
      bounds.width,
      bounds.height,
      FABRIC_CROP_RATIO * Math.sqrt(bounds.width * bounds.height),
    ),
  );
  const left = bounds.left + Math.floor((bounds.width - side) / 2);
  const top = bounds.top + Math.floor((bounds.height - side) / 2);
  const fabricView = openRgbImage(options.isOnlyGarment ? image : isolatedImage).extract({
    left,
    top,
    width: side,
    height: side,
  });
  const fabric = await classifyView(models, fabricView);
  return {
    category,
    rotationDegrees: supportsPattern(category) ? rotationDegrees : 0,
    confidence: getCategoryProbability(prediction, category) / (1 - prediction.type.several),
    otherProbability: contextPrediction.type.other + contextPrediction.type.person,
    traits: {
      type: selectBestLabel<GarmentType>(prediction.type, TYPES_BY_CATEGORY[category]),
      pattern: selectBestLabel(
        averagePredictions([prediction, fabric]).pattern,
        CLASSES_BY_HEAD.pattern,
      ),
      sleeves: selectBestLabel(prediction.sleeves, CLASSES_BY_HEAD.sleeves),
      neckline: selectBestLabel(
        { ...prediction.neckline, round: SAFE_READING_PRIOR * prediction.neckline.round },
        CLASSES_BY_HEAD.neckline,
      ),
      cut: selectBestLabel(prediction.cut, CLASSES_BY_HEAD.cut),
      shade: selectBestLabel(contextPrediction.shade, CLASSES_BY_HEAD.shade),
      fit: selectBestLabel(
        { ...prediction.fit, regular: SAFE_READING_PRIOR * prediction.fit.regular },
        CLASSES_BY_HEAD.fit,
      ),
      knit: selectBestLabel(prediction.knit, CLASSES_BY_HEAD.knit),
    },
  };
}
