import { joinRegions, type Mask, type Region } from '../image/masks';
import type { RgbImage } from '../image/rgbImage';
import { averagePredictions } from '../models/garmentClasses';
import { classifyRotations } from '../models/rotations';
import { predictCells } from '../models/runGarmentNetwork';
import type { VisionModels } from '../models/visionModels';
import { classifyGarment, type GarmentReading } from './classifyGarment';
import { compareColors } from './colorHistogram';
import { findForegroundRegions } from './findSubjects';
import { groupCells } from './groupCells';
import { refineForeground } from './refineForeground';
import { removeHanger } from './removeHanger';
import { traceGarments } from './traceGarments';

/** Chosen on the validation photos; see docs/models.md. */
const THRESHOLDS = {
  /** Below this probability that the photo shows several garments, the decoder's groups are one. */
  minSeveral: 0.08,
  /** The probability of no clothing, averaged over the photo and a region, that rejects it. */
  maxOther: 0.45,
  /** Two shoes are a pair when they have this ratio of areas and this overlap of colours. */
  minPairAreaRatio: 0.5,
  minPairColorOverlap: 0.5,
};

export interface FlatLayGarment extends GarmentReading {
  region: Region;
}

function isPair(image: RgbImage, larger: FlatLayGarment, smaller: FlatLayGarment): boolean {
  return (
    larger.category === 'shoes' &&
    smaller.category === 'shoes' &&
    smaller.region.length >= THRESHOLDS.minPairAreaRatio * larger.region.length &&
    compareColors(image, larger.region, smaller.region) >= THRESHOLDS.minPairColorOverlap
  );
}

/** Joins each shoe of `garments` (largest first) with at most one other. */
function mergePairs(image: RgbImage, garments: FlatLayGarment[]): FlatLayGarment[] {
  if (garments.length < 2) return garments;
  const [largest, ...others] = garments;
  const match = others.find((other) => isPair(image, largest, other));
  const item = { ...largest, region: largest.region.concat(match?.region ?? []) };
  return [
    item,
    ...mergePairs(
      image,
      others.filter((other) => other !== match),
    ),
  ];
}

/** The decoder can miss a thin item, such as a belt, which then is whatever is salient. */
export async function findGarmentRegions(
  models: VisionModels,
  image: RgbImage,
  saliency: Mask,
  canBeSeveral: boolean,
): Promise<Region[]> {
  const grid = await predictCells(models, image);
  const cellGroups = groupCells(grid);
  const garmentCells = canBeSeveral ? cellGroups : [cellGroups.flat()];
  const traced =
    cellGroups.length > 0 ? await traceGarments(image, saliency, grid, garmentCells) : [];
  const regions = traced.filter(({ length }) => length > 0);
  if (regions.length > 0) return regions.sort((first, second) => second.length - first.length);
  const salientRegion = joinRegions(findForegroundRegions(await refineForeground(image, saliency)));
  return salientRegion.length > 0 ? [salientRegion] : [];
}

/** Finds the garments that lie or hang in `image`, largest first. */
export async function findFlatLayGarments(
  models: VisionModels,
  image: RgbImage,
  saliency: Mask,
): Promise<FlatLayGarment[]> {
  const { type: photoType } = averagePredictions(await classifyRotations(models, image));
  const regions = await findGarmentRegions(
    models,
    image,
    saliency,
    photoType.several >= THRESHOLDS.minSeveral,
  );
  const garments: FlatLayGarment[] = [];
  for (const region of regions) {
    const reading = await classifyGarment(models, image, region, {
      isOnlyGarment: regions.length === 1,
    });
    if ((reading.otherProbability + photoType.other + photoType.person) / 2 > THRESHOLDS.maxOther)
      continue;
    garments.push({ ...reading, region: await removeHanger(image, region, reading) });
  }
  return mergePairs(image, garments);
}
