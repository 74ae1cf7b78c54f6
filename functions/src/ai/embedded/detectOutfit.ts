import { UPLOAD_PHOTO_SIZE_PX } from '../../../../common/aiJobs';
import type { WornGarment } from '../../../../common/sprite/schemas';
import { measureAppearance } from '../appearance/measureAppearance';
import { decodePhoto, limitSize, openRgbImage, readRgbImage } from '../image/rgbImage';
import { CATEGORY_BY_LABEL } from '../models/modelClasses';
import type { VisionModels } from '../models/visionModels';
import { createCutout } from './cutouts';
import { ANALYSIS_SIZE_PX } from './findSubjects';
import { findDressedPerson } from './findDressedPerson';
import { findWornAccessories } from './findWornAccessories';
import { listWornGarments } from './findWornGarments';

/** Reads what the main person of `photo` wears. Resolves to null if there is none. */
export async function detectOutfit(
  models: VisionModels,
  photo: Buffer,
): Promise<WornGarment[] | null> {
  const fullImage = await decodePhoto(photo, UPLOAD_PHOTO_SIZE_PX);
  const image = await readRgbImage(limitSize(openRgbImage(fullImage), ANALYSIS_SIZE_PX));
  const person = await findDressedPerson(models, image);
  if (!person) return null;

  const garments = listWornGarments(image, person).map(async ({ label, region, worn }) => {
    const category = CATEGORY_BY_LABEL[label];
    const cutout = await createCutout(fullImage, image, region);
    const request = { image: cutout.image, category, typeLabel: label, worn };
    return { category, appearance: await measureAppearance(request) };
  });
  return [...(await Promise.all(garments)), ...findWornAccessories(image, person)];
}
