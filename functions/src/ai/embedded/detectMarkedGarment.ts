import { range } from 'd3-array';
import { UPLOAD_PHOTO_SIZE_PX, type Box } from '../../../../common/aiJobs';
import {
  convertToRectangle,
  expandRectangle,
  measureOverlap,
  type Rectangle,
  type Size,
} from '../image/geometry';
import { getImageIndex, type Region } from '../image/masks';
import {
  decodePhoto,
  limitSize,
  openRgbImage,
  readRgbImage,
  type RgbImage,
} from '../image/rgbImage';
import { CATEGORY_BY_LABEL } from '../models/modelClasses';
import { predictForeground } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { createCutout } from './cutouts';
import { detectGarments, measureHighlightLightness, type DetectedGarment } from './detectGarments';
import { selectLabel } from './findFlatLayGarments';
import { ANALYSIS_SIZE_PX, classifyRegion, findForegroundRegions } from './findSubjects';
import { refineForeground } from './refineForeground';

/** A worn garment whose box overlaps the marked one this much is the one that the user means. */
const MIN_WORN_OVERLAP = 0.45;
/** The models need some background around the item. */
const CONTEXT_MARGIN = 0.12;
/** A finger places an edge inexactly, so the item may extend this far beyond it. */
const BOX_TOLERANCE = 0.02;
/** A smaller share of the box is a detail of the item, which then keeps its background. */
const MIN_COVERAGE = 0.08;

function convertToFractions({ left, top, width, height }: Rectangle, size: Size): Box {
  return {
    x: left / size.width,
    y: top / size.height,
    width: width / size.width,
    height: height / size.height,
  };
}

async function findMarkedRegion(models: VisionModels, image: RgbImage, box: Box): Promise<Region> {
  const bounds = expandRectangle(convertToRectangle(box, image), BOX_TOLERANCE, image);
  const boxRegion = range(bounds.width * bounds.height).map((index) =>
    getImageIndex(image, bounds, index),
  );
  const foreground = await refineForeground(image, await predictForeground(models, image));
  const data = new Uint8Array(foreground.data.length);
  for (const index of boxRegion) data[index] = foreground.data[index];
  const region = findForegroundRegions({ ...foreground, data }).flat();
  return region.length < MIN_COVERAGE * boxRegion.length ? boxRegion : region;
}

/** Cuts out whatever `markedBox` of `photo` holds. It never rejects or doubts the item. */
export async function detectMarkedGarment(
  models: VisionModels,
  photo: Buffer,
  markedBox: Box,
): Promise<DetectedGarment> {
  const wornGarment = (await detectGarments(models, photo)).find(
    ({ worn, box }) => worn && measureOverlap(box, markedBox) >= MIN_WORN_OVERLAP,
  );
  if (wornGarment) return { ...wornGarment, doubt: undefined };

  const fullImage = await decodePhoto(photo, UPLOAD_PHOTO_SIZE_PX);
  const marked = convertToRectangle(markedBox, fullImage);
  const crop = expandRectangle(marked, CONTEXT_MARGIN, fullImage);
  const fullCrop = await readRgbImage(openRgbImage(fullImage).extract(crop));
  const image = await readRgbImage(limitSize(openRgbImage(fullCrop), ANALYSIS_SIZE_PX));
  const markedInCrop = { ...marked, left: marked.left - crop.left, top: marked.top - crop.top };
  const region = await findMarkedRegion(models, image, convertToFractions(markedInCrop, crop));
  const label = selectLabel((await classifyRegion(models, image, region)).probabilities);
  const { box, image: cutout } = await createCutout(fullCrop, image, region);
  const cutoutBounds = {
    left: crop.left + box.x * crop.width,
    top: crop.top + box.y * crop.height,
    width: box.width * crop.width,
    height: box.height * crop.height,
  };
  return {
    label,
    category: CATEGORY_BY_LABEL[label],
    rotationDegrees: 0,
    highlightLightness: measureHighlightLightness(fullImage),
    box: convertToFractions(cutoutBounds, fullImage),
    image: cutout,
  };
}
