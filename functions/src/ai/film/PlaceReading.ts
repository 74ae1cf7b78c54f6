import type { FilmPlace, SceneRefusal } from '../../../../common/film/filmPlace';
import type { RgbaImage } from '../../../../common/rgbaImage';

/** "Your scene": the photo's background as pixel art. */
export interface StylizedScene {
  /** Opaque, `OWN_SCENE_WIDTH` by `OWN_SCENE_HEIGHT`, without people. */
  image: RgbaImage;
  /** The column where the person stood, in sprite pixels. */
  standingX: number;
  /** True when it makes a better picture than the nearest drawn scene. */
  isPreferred: boolean;
}

/** What a backend reads from the photo of a film. */
export interface PlaceReading extends Pick<FilmPlace, 'sceneNames' | 'colors'> {
  ownScene: StylizedScene | { refusal: SceneRefusal };
}
