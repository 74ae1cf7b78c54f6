import { SPRITE_HEIGHT, SPRITE_WIDTH } from '../../../../common/sprite/schemas';
import { SCENE_HEIGHT, SCENE_WIDTH, type PixelScene } from '../InferenceBackend';
import { clampValue } from '../../../../common/sprite/interpolation';

export type Point = PixelScene['standingPoint'];

export const DEFAULT_STANDING_POINT: Point = { x: SCENE_WIDTH / 2, y: 149 };

/** Rows kept below the soles for the contact shadow. */
const BOTTOM_MARGIN = 8;

/** Returns the scene pixel nearest to `point` at which the whole sprite is inside the scene. */
export function clampStandingPoint(point: Point): Point {
  return {
    x: clampValue(Math.round(point.x), SPRITE_WIDTH / 2, SCENE_WIDTH - SPRITE_WIDTH / 2),
    y: clampValue(Math.round(point.y), SPRITE_HEIGHT, SCENE_HEIGHT - BOTTOM_MARGIN),
  };
}
