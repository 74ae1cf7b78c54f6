import type { RgbaImage } from '../../../../common/rgbaImage';
import type { PeopleSegmentation } from '../embedded/segmentPeople';
import { cropScene, type CroppedScene } from './cropScene';
import { dilateMask } from './dilateMask';
import { fillMaskedPixels } from './fillMaskedPixels';
import type { Point } from './standingPoint';

/** In working pixels. A face has the wider margin because its mask can miss hair and ears. */
const PERSON_MARGIN = 6;
const FACE_MARGIN = 14;

/** Above this share of the frame, too little background remains to fill the people's area. */
const MAX_REMOVED_FRACTION = 0.55;
/** A face above this share of the frame is a close-up, whose outline the masks follow poorly. */
const MAX_FACE_FRACTION = 0.04;

/** `image` is `WORKING_WIDTH` by `WORKING_HEIGHT`; `standingPoint` is in scene pixels. */
export interface SceneBackground {
  image: RgbaImage;
  standingPoint: Point;
}

function getSetFraction(mask: Uint8Array): number {
  return mask.reduce((pixelCount, value) => pixelCount + Math.sign(value), 0) / mask.length;
}

function createRemovalMask({ image, personMask, faceMask }: CroppedScene): Uint8Array {
  const dilatedFaceMask = dilateMask(faceMask, image.width, FACE_MARGIN);
  return dilateMask(personMask, image.width, PERSON_MARGIN).map(
    (value, index) => value | dilatedFaceMask[index],
  );
}

/**
 * Crops `photo` to the scene's frame and replaces its people with background. Resolves to null when
 * people fill the frame or a recognisable face could remain.
 */
export async function removePeople(
  photo: Buffer,
  segmentation: PeopleSegmentation,
): Promise<SceneBackground | null> {
  const scene = await cropScene(photo, segmentation);
  const removalMask = createRemovalMask(scene);
  if (getSetFraction(scene.faceMask) > MAX_FACE_FRACTION) return null;
  if (getSetFraction(removalMask) > MAX_REMOVED_FRACTION) return null;
  const image = fillMaskedPixels(scene.image, removalMask);
  return image && { image, standingPoint: scene.standingPoint };
}
