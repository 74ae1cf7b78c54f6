import { createHash } from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import { SCENE_HEIGHT, SCENE_WIDTH, type PixelScene } from '../InferenceBackend';
import { DEFAULT_STANDING_POINT } from './standingPoint';

const SCENE_FILE_NAMES = ['scene-cafe.png', 'scene-park.png', 'scene-street.png'];

/** Loads a drawn scene from `assetsDirectory`. The same `photo` always selects the same scene. */
export async function loadDrawnScene(assetsDirectory: string, photo: Buffer): Promise<PixelScene> {
  const photoHash = createHash('sha256').update(photo).digest().readUInt32BE();
  const fileName = SCENE_FILE_NAMES[photoHash % SCENE_FILE_NAMES.length];
  const data = await sharp(path.join(assetsDirectory, fileName)).ensureAlpha().raw().toBuffer();
  return {
    image: { width: SCENE_WIDTH, height: SCENE_HEIGHT, data },
    standingPoint: DEFAULT_STANDING_POINT,
  };
}
