import { z } from 'zod';

export const SCENE_WIDTH = 120;
export const SCENE_HEIGHT = 160;
/** The scene pixel between the avatar's soles. A sprite pixel has the size of a scene pixel. */
export const STANDING_POINT = { x: 60, y: 149 };

export const INDOOR_SCENE_NAMES = [
  'bedroom',
  'living-room',
  'hallway',
  'fitting-room',
  'bathroom',
  'wardrobe',
  'office',
  'bar',
  'library',
] as const;
const OUTDOOR_SCENE_NAMES = [
  'campus',
  'green-park',
  'crossing',
  'townhouse',
  'platform',
  'beach',
  'snow-street',
  'autumn-path',
] as const;

/** In the order of the place classifier's outputs. */
export const SCENE_NAMES = [...INDOOR_SCENE_NAMES, ...OUTDOOR_SCENE_NAMES] as const;
export const sceneNameSchema = z.enum(SCENE_NAMES);
export type SceneName = z.infer<typeof sceneNameSchema>;

export const timeOfDaySchema = z.enum(['day', 'golden', 'night']);
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

const colorSchema = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i)
  .optional();

/** The colors measured in a photo. Where one is absent, a scene keeps its own. */
export const sceneColorsSchema = z.object({
  wall: colorSchema,
  floor: colorSchema,
  accent: colorSchema,
  fabric: colorSchema,
});
export type SceneColors = z.infer<typeof sceneColorsSchema>;

export interface SceneConfig {
  name: SceneName;
  timeOfDay: TimeOfDay;
  colors?: SceneColors;
}

export function isIndoorScene(name: SceneName): boolean {
  return INDOOR_SCENE_NAMES.some((indoorName) => indoorName === name);
}

/** `hour` is local, from 0 to 23. */
export function getTimeOfDay(hour: number): TimeOfDay {
  if (hour < 6 || hour >= 20) return 'night';
  return hour < 7 || hour >= 17 ? 'golden' : 'day';
}
