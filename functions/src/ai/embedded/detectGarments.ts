import { MAX_CANDIDATE_COUNT, UPLOAD_PHOTO_SIZE_PX } from '../../../../common/aiJobs';
import type { Category } from '../../../../common/category';
import { measureWornGarment, type WornMeasurements } from '../appearance/wornMeasurements';
import { createCutout, type Cutout } from './cutouts';
import { ANALYSIS_SIZE_PX, findSubjects, isPerson } from './findSubjects';
import type { Size } from './geometry';
import { CATEGORY_BY_LABEL, PARSER_LABELS, type GarmentLabel } from './modelClasses';
import { parsePerson, type PersonParts } from './parsePerson';
import { decodePhoto, limitSize, openRgbImage, readRgbImage } from './rgbImage';
import { predictForeground } from './runModels';
import { selectFlatLayGarments, type GarmentRegion } from './selectFlatLayGarments';
import type { VisionModels } from './visionModels';

/** The garments that the parser reports, each with its minimum share of the person's area. */
const WORN_GARMENTS = [
  { label: 'top', minFraction: 0.03 },
  { label: 'outer', minFraction: 0.06 },
  { label: 'dress', minFraction: 0.05 },
  { label: 'pants', minFraction: 0.03 },
  { label: 'skirt', minFraction: 0.03 },
  { label: 'shoes', minFraction: 0.005 },
  { label: 'bag', minFraction: 0.015 },
  { label: 'hat', minFraction: 0.01 },
] as const;

export interface DetectedGarment extends Cutout {
  label: GarmentLabel;
  category: Category;
  /** Present when the photo shows the garment on a person. */
  worn?: WornMeasurements;
}

type WornGarmentRegion = GarmentRegion & { worn: WornMeasurements };

function selectWornGarments({ width, height }: Size, parts: PersonParts): WornGarmentRegion[] {
  const labels = new Uint8Array(width * height);
  PARSER_LABELS.forEach((label, labelIndex) => {
    for (const index of parts[label]) labels[index] = labelIndex;
  });
  const personArea = Object.values(parts).reduce((sum, region) => sum + region.length, 0);
  return WORN_GARMENTS.filter(
    ({ label, minFraction }) => parts[label].length > minFraction * personArea,
  ).map(({ label }) => ({
    label,
    region: parts[label],
    worn: measureWornGarment({ width, height, labels }, label),
  }));
}

/** Cuts out the garments that lie, hang or are worn in `photo`. Empty when it shows none. */
export async function detectGarments(
  models: VisionModels,
  photo: Buffer,
): Promise<DetectedGarment[]> {
  const fullImage = await decodePhoto(photo, UPLOAD_PHOTO_SIZE_PX);
  const image = await readRgbImage(limitSize(openRgbImage(fullImage), ANALYSIS_SIZE_PX));
  const subjects = await findSubjects(models, image, await predictForeground(models, image));
  const [mainSubject] = subjects;
  const garments =
    mainSubject && isPerson(mainSubject)
      ? selectWornGarments(image, await parsePerson(models, image, mainSubject.region))
      : selectFlatLayGarments(subjects);
  return Promise.all(
    garments.slice(0, MAX_CANDIDATE_COUNT).map(async ({ region, ...garment }) => ({
      ...garment,
      category: CATEGORY_BY_LABEL[garment.label],
      ...(await createCutout(fullImage, image, region)),
    })),
  );
}
