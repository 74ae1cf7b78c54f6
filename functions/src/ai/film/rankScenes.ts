import { sort, sum } from 'd3-array';
import { isIndoorScene, SCENE_NAMES, type SceneName } from '../../../../common/scenes/sceneConfig';
import { openRgbImage } from '../image/rgbImage';
import { runLetterboxed } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import type { MaskedPhoto } from './maskPeople';

const INPUT_SIZE = { width: 128, height: 160 };

/**
 * Resolves to every drawn scene, the nearest to `photo` first. Indoors or outdoors is decided
 * first, by the summed probabilities, because it is right more often than any single scene.
 */
export async function rankScenes(models: VisionModels, photo: MaskedPhoto): Promise<SceneName[]> {
  const pixels = await openRgbImage(photo.image)
    .resize({ ...INPUT_SIZE, fit: 'fill' })
    .raw()
    .toBuffer();
  const view = openRgbImage({ ...INPUT_SIZE, data: pixels });
  const outputs = [
    await runLetterboxed(models.placeClassifier, view.clone(), INPUT_SIZE),
    await runLetterboxed(models.placeClassifier, view.flop(), INPUT_SIZE),
  ];
  const getScore = (name: SceneName): number =>
    sum(outputs, (output) => output[SCENE_NAMES.indexOf(name)]);
  const indoorScore = sum(SCENE_NAMES.filter(isIndoorScene), getScore);
  const isIndoor = indoorScore > outputs.length / 2;
  return sort(
    SCENE_NAMES,
    (name) => Number(isIndoorScene(name) !== isIndoor),
    (name) => -getScore(name),
  );
}
