import { greatest, sum } from 'd3-array';
import type { RotationDegrees } from '../../../../common/aiJobs';
import { limitSize, openRgbImage, readRgbImage, type RgbImage } from '../image/rgbImage';
import { CLASSES_BY_HEAD, type Prediction } from './garmentClasses';
import { classifyView, VIEW_SIZE } from './runGarmentNetwork';
import type { VisionModels } from './visionModels';

/** Most photos are upright, so another rotation must be this much more likely. */
const UPRIGHT_PRIOR = 3;
const ROTATIONS = CLASSES_BY_HEAD.rotationDegrees;

/** Resolves to one prediction per entry of `ROTATIONS`. */
export async function classifyRotations(
  models: VisionModels,
  view: RgbImage,
): Promise<Prediction[]> {
  const smallView = await readRgbImage(limitSize(openRgbImage(view), VIEW_SIZE.width));
  const predictions: Prediction[] = [];
  for (const degrees of ROTATIONS) {
    predictions.push(await classifyView(models, openRgbImage(smallView).rotate(degrees)));
  }
  return predictions;
}

/** Each result of `classifyRotations` votes for the rotation that remains after its own. */
export function selectRotation(predictions: Prediction[]): RotationDegrees {
  return greatest(ROTATIONS, (degrees) => {
    const logProbability = sum(predictions, ({ rotationDegrees }, index) => {
      const remainingDegrees = ((degrees - ROTATIONS[index % ROTATIONS.length] + 360) %
        360) as RotationDegrees;
      return Math.log(rotationDegrees[remainingDegrees]);
    });
    return logProbability / predictions.length + (degrees === 0 ? Math.log(UPRIGHT_PRIOR) : 0);
  })!;
}
