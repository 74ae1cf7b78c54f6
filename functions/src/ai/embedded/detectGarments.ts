import { MAX_CANDIDATE_COUNT, UPLOAD_PHOTO_SIZE_PX } from '../../../../common/aiJobs';
import type { RgbaImage } from '../../../../common/rgbaImage';
import type { ExtractedGarment } from '../AiProvider';
import { measureAppearance } from '../appearance/measureAppearance';
import type { Mask, Region } from '../image/masks';
import {
  decodePhoto,
  limitSize,
  openRgbImage,
  readRgbImage,
  type RgbImage,
} from '../image/rgbImage';
import type { GarmentType } from '../models/garmentClasses';
import { CATEGORY_BY_LABEL } from '../models/modelClasses';
import { predictForeground } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { assessDoubt } from './assessDoubt';
import { createCutout } from './cutouts';
import { findFlatLayGarments, type FlatLayGarment } from './findFlatLayGarments';
import { ANALYSIS_SIZE_PX, findSubjects, isPerson } from './findSubjects';
import { findWornGarments } from './findWornGarments';
import { finishFlatLayCutout } from './finishFlatLayCutout';

/** A subject that is more likely furniture or a plant does not decide the kind of photo. */
const MAX_OTHER_PROBABILITY = 0.5;

export interface DetectedGarment extends Omit<ExtractedGarment, 'name' | 'colour' | 'image'> {
  image: RgbaImage;
  /** Absent when the photo shows the garment on a person. */
  type?: GarmentType;
}

/** A photo in the forms that cutting it needs. */
export interface PreparedPhoto {
  fullImage: RgbImage;
  /** `fullImage` at the size on which masks are computed. */
  image: RgbImage;
  /** U2-Netp's foreground of `image`. */
  saliency: Mask;
}

export async function preparePhoto(
  models: VisionModels,
  fullImage: RgbImage,
): Promise<PreparedPhoto> {
  const image = await readRgbImage(limitSize(openRgbImage(fullImage), ANALYSIS_SIZE_PX));
  return { fullImage, image, saliency: await predictForeground(models, image) };
}

/** Resolves to the region of the photo's main subject, if that is a person. */
export async function findWearer(
  models: VisionModels,
  { image, saliency }: PreparedPhoto,
): Promise<Region | undefined> {
  const subjects = await findSubjects(models, image, saliency);
  const mainSubject = subjects.find(
    ({ probabilities }) => probabilities.other < MAX_OTHER_PROBABILITY,
  );
  return mainSubject && isPerson(mainSubject) ? mainSubject.region : undefined;
}

export async function cutOutWornGarments(
  models: VisionModels,
  { fullImage, image }: PreparedPhoto,
  wearer: Region,
): Promise<DetectedGarment[]> {
  const garments = (await findWornGarments(models, image, wearer)).map((garment) => ({
    ...garment,
    category: CATEGORY_BY_LABEL[garment.label],
  }));
  return Promise.all(
    garments.map(async (garment) => {
      const { category, label, worn, region } = garment;
      const cutout = await createCutout(fullImage, image, region);
      return {
        ...cutout,
        category,
        rotationDegrees: 0,
        doubt: assessDoubt(image, garment, garments),
        appearance: await measureAppearance({
          image: cutout.image,
          category,
          typeLabel: label,
          worn,
        }),
      };
    }),
  );
}

export async function cutOutFlatLayGarment(
  { fullImage, image }: PreparedPhoto,
  garment: FlatLayGarment,
): Promise<DetectedGarment> {
  const { category, rotationDegrees, traits, region } = garment;
  const { box, image: cutout } = await createCutout(fullImage, image, region);
  const finishedCutout = await finishFlatLayCutout(cutout, garment);
  return { ...finishedCutout, box, category, rotationDegrees, type: traits.type };
}

/** Cuts out the garments that lie, hang or are worn in `photo`. Empty when it shows none. */
export async function detectGarments(
  models: VisionModels,
  photo: Buffer,
): Promise<DetectedGarment[]> {
  const prepared = await preparePhoto(models, await decodePhoto(photo, UPLOAD_PHOTO_SIZE_PX));
  const wearer = await findWearer(models, prepared);
  if (wearer) return cutOutWornGarments(models, prepared, wearer);
  const garments = await findFlatLayGarments(models, prepared.image, prepared.saliency);
  return Promise.all(
    garments.slice(0, MAX_CANDIDATE_COUNT).map(async (garment) => ({
      ...(await cutOutFlatLayGarment(prepared, garment)),
      doubt: assessDoubt(prepared.image, garment, garments),
    })),
  );
}
