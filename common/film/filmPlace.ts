import { z } from 'zod';
import { sceneColorsSchema, sceneNameSchema } from '../scenes/sceneConfig';

export const FILM_WIDTH_PX = 960;
/** "Your scene" has twice the avatar's resolution, so the avatar hides most of the filled area. */
export const OWN_SCENE_WIDTH = 192;
export const OWN_SCENE_HEIGHT = 256;
export const OWN_SCENE_SPRITE_SCALE = 2;

/** A drawn scene, or 'own' for the photo's own background. */
export const filmSceneNameSchema = z.enum([...sceneNameSchema.options, 'own']);
export type FilmSceneName = z.infer<typeof filmSceneNameSchema>;

/** Why a film lacks "Your scene". */
const sceneRefusalSchema = z.enum(['tooClose', 'notUpright', 'possibleFace']);
export type SceneRefusal = z.infer<typeof sceneRefusalSchema>;

const ownSceneSchema = z.object({
  /** Base64 of a PNG of `OWN_SCENE_WIDTH` by `OWN_SCENE_HEIGHT`, without people. */
  image: z.string(),
  /** The column where the person stood, in sprite pixels. */
  standingX: z.number().int(),
});
export type OwnScene = z.infer<typeof ownSceneSchema>;

/** What the server read from a film's photo. With it, the app can draw each of the film's scenes. */
export const filmPlaceSchema = z.object({
  /** Every drawn scene, the nearest to the photo first. */
  sceneNames: z.array(sceneNameSchema),
  colors: sceneColorsSchema,
  ownScene: z.union([ownSceneSchema, z.object({ refusal: sceneRefusalSchema })]),
  /** The scene of the film's render. */
  preselectedScene: filmSceneNameSchema,
});
export type FilmPlace = z.infer<typeof filmPlaceSchema>;
