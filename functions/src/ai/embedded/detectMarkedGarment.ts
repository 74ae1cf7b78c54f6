import { greatest, range } from 'd3-array';
import { UPLOAD_PHOTO_SIZE_PX, type Box } from '../../../../common/aiJobs';
import {
  convertToBox,
  convertToRectangle,
  expandRectangle,
  measureOverlap,
} from '../image/geometry';
import {
  createMask,
  getBoundingRectangle,
  getImageIndex,
  joinRegions,
  type Region,
} from '../image/masks';
import { decodePhoto, openRgbImage, readRgbImage, type RgbImage } from '../image/rgbImage';
import type { VisionModels } from '../models/visionModels';
import { classifyGarment } from './classifyGarment';
import {
  cutOutFlatLayGarment,
  cutOutWornGarments,
  findWearer,
  preparePhoto,
  type DetectedGarment,
  type PreparedPhoto,
} from './detectGarments';
import { findGarmentRegions } from './findFlatLayGarments';
import { findForegroundRegions } from './findSubjects';
import { refineForeground } from './refineForeground';
import { removeHanger } from './removeHanger';

/** A worn garment whose box overlaps the marked one this much is the one that the user means. */
const MIN_WORN_OVERLAP = 0.45;
/** The models need some background around the item. */
const CONTEXT_MARGIN = 0.12;
/** A finger places an edge inexactly, so the item may extend this far beyond it. */
const BOX_TOLERANCE = 0.03;
/** A region whose bounds overlap the box less is a detail, and the item keeps its background. */
const MIN_REGION_OVERLAP = 0.15;
/** How much more overlap the salient region needs to replace a garment that the decoder found. */
const DECODER_SCORE_BONUS = 0.15;

async function findMarkedWornGarment(
  models: VisionModels,
  fullImage: RgbImage,
  markedBox: Box,
): Promise<DetectedGarment | undefined> {
  const prepared = await preparePhoto(models, fullImage);
  const wearer = await findWearer(models, prepared);
  const garments = wearer ? await cutOutWornGarments(models, prepared, wearer) : [];
  const nearest = greatest(garments, ({ box }) => measureOverlap(box, markedBox));
  return nearest && measureOverlap(nearest.box, markedBox) >= MIN_WORN_OVERLAP
    ? nearest
    : undefined;
}

/** Resolves to the garment or salient object that best fills `box`, or else to the whole box. */
async function findMarkedRegion(
  models: VisionModels,
  { image, saliency }: PreparedPhoto,
  box: Box,
): Promise<Region> {
  const bounds = expandRectangle(convertToRectangle(box, image), BOX_TOLERANCE, image);
  const boxRegion = range(bounds.width * bounds.height).map((index) =>
    getImageIndex(image, bounds, index),
  );
  const boxMask = createMask(image, boxRegion);
  const scoreRegion = (
    region: Region,
    advantage: number,
  ): { region: Region; overlap: number; score: number } => {
    const overlap =
      region.length > 0
        ? measureOverlap(convertToBox(getBoundingRectangle(image, region), image), box)
        : 0;
    return {
      region: region.filter((index) => boxMask.data[index] > 0),
      overlap,
      score: overlap + advantage,
    };
  };
  const garmentRegions = await findGarmentRegions(models, image, saliency, true);
  const salientRegion = joinRegions(findForegroundRegions(await refineForeground(image, saliency)));
  const options = [
    ...garmentRegions.map((region) => scoreRegion(region, DECODER_SCORE_BONUS)),
    scoreRegion(salientRegion, 0),
  ].filter(({ region, overlap }) => region.length > 0 && overlap >= MIN_REGION_OVERLAP);
  return greatest(options, ({ score }) => score)?.region ?? boxRegion;
}

/** Cuts out whatever `markedBox` of `photo` holds. It never rejects or doubts the item. */
export async function detectMarkedGarment(
  models: VisionModels,
  photo: Buffer,
  markedBox: Box,
): Promise<DetectedGarment> {
  const fullImage = await decodePhoto(photo, UPLOAD_PHOTO_SIZE_PX);
  const wornGarment = await findMarkedWornGarment(models, fullImage, markedBox);
  if (wornGarment) return { ...wornGarment, doubt: undefined };

  const marked = convertToRectangle(markedBox, fullImage);
  const crop = expandRectangle(marked, CONTEXT_MARGIN, fullImage);
  const prepared = await preparePhoto(
    models,
    await readRgbImage(openRgbImage(fullImage).extract(crop)),
  );
  const markedInCrop = { ...marked, left: marked.left - crop.left, top: marked.top - crop.top };
  const region = await findMarkedRegion(models, prepared, convertToBox(markedInCrop, crop));
  const reading = await classifyGarment(models, prepared.image, region, { isOnlyGarment: true });
  const garment = await cutOutFlatLayGarment(prepared, {
    ...reading,
    region: await removeHanger(prepared.image, region, reading),
  });
  const { x, y, width, height } = garment.box;
  const bounds = {
    left: crop.left + x * crop.width,
    top: crop.top + y * crop.height,
    width: width * crop.width,
    height: height * crop.height,
  };
  return { ...garment, box: convertToBox(bounds, fullImage) };
}
