import { OWN_SCENE_SPRITE_SCALE, OWN_SCENE_WIDTH } from '../../../../common/film/filmPlace';
import { isIndoorScene } from '../../../../common/scenes/sceneConfig';
import { clampValue } from '../../../../common/sprite/interpolation';
import type { VisionModels } from '../models/visionModels';
import type { Background } from './cropBackground';
import { isDetailedAndColorful } from './isDetailedAndColorful';
import { convertToRgbaImage, type LabImage } from './labImage';
import { measureSceneColors } from './measureSceneColors';
import type { PlaceReading } from './PlaceReading';
import { rankScenes } from './rankScenes';
import { removePeople } from './removePeople';

/** In sprite pixels: the avatar stays near the centre. */
const STANDING_X_RANGE = [42, 54] as const;

/** Turns a background without people into pixel art. Null means that the result may show a face. */
type Stylizer = (background: Background) => LabImage | Promise<LabImage | null>;

/** Ranks the drawn scenes for `photo`, measures its colors, and makes its own scene where it can. */
export async function readPlace(
  models: VisionModels,
  photo: Buffer,
  stylizeBackground: Stylizer,
): Promise<PlaceReading> {
  const { maskedPhoto, background, result } = await removePeople(models, photo);
  const sceneNames = await rankScenes(models, maskedPhoto);
  const drawnScenes = { sceneNames, colors: measureSceneColors(background) };
  if ('refusal' in result) return { ...drawnScenes, ownScene: result };

  const image = await stylizeBackground(result);
  if (!image) return { ...drawnScenes, ownScene: { refusal: 'possibleFace' } };
  const feetColumn = Math.round((result.feetX * OWN_SCENE_WIDTH) / OWN_SCENE_SPRITE_SCALE);
  const ownScene = {
    image: convertToRgbaImage(image),
    standingX: clampValue(feetColumn, ...STANDING_X_RANGE),
    isPreferred: !isIndoorScene(sceneNames[0]) && isDetailedAndColorful(result),
  };
  return { ...drawnScenes, ownScene };
}
