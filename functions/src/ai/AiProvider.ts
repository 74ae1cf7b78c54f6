import type { Box, CutoutSource, Doubt } from '../../../common/aiJobs';
import type { Category } from '../../../common/category';
import type { FilmPlace } from '../../../common/film/filmPlace';
import type { ItemColorName } from '../../../common/itemColors';
import type { TimeOfDay } from '../../../common/scenes/sceneConfig';
import type {
  AvatarTraits,
  BodyShape,
  Figure,
  GarmentAppearance,
  SpriteConfig,
  WornGarment,
} from '../../../common/sprite/schemas';
import type { TraitCorrections } from '../../../common/traitCorrections';

export interface ExtractedGarment extends CutoutSource {
  name: string;
  category: Category;
  colour: ItemColorName;
  appearance: GarmentAppearance;
  doubt?: Doubt;
  /** PNG with transparency that covers exactly `box` as photographed, so it is not yet turned. */
  image: Buffer;
}

export interface GarmentImage {
  category: Category;
  /** The colour name that its owner chose, which overrides the image's. */
  colour?: string | null;
  image: Buffer;
}

export type ProviderItem = WornGarment | GarmentImage;

export interface RenderOutput {
  /** PNG, enlarged nearest-neighbour. */
  render: Buffer;
  spriteConfig: SpriteConfig;
}

export interface AvatarRequest {
  photo: Buffer;
  bodyShape: BodyShape;
  rejectedTraits: AvatarTraits[];
  corrections?: TraitCorrections;
}

/** The render shows the first of `looks`. */
export interface AvatarOutput extends RenderOutput {
  looks: AvatarTraits[];
}

export interface DressUpRequest {
  figure: Figure;
  source: { items: ProviderItem[] } | { photo: Buffer };
}

export interface FilmRequest {
  photo: Buffer;
  figure: Figure;
  /** Null to wear the clothes of `photo`, or none when it shows none. */
  items: ProviderItem[] | null;
  timeOfDay: TimeOfDay;
}

export interface FilmOutput extends RenderOutput {
  place: FilmPlace;
}

/**
 * Produces the paid images. Every input image has passed `validatePhoto`. `signal` aborts at the
 * job's deadline. Expected failures are `AppError`s, such as 'noClothingFound' and 'noFaceFound'.
 */
export interface AiProvider {
  /** With `markedBox`, resolves to exactly one garment: whatever that box holds. */
  cutout(photo: Buffer, signal: AbortSignal, markedBox?: Box): Promise<ExtractedGarment[]>;
  avatar(request: AvatarRequest, signal: AbortSignal): Promise<AvatarOutput>;
  dressUp(request: DressUpRequest, signal: AbortSignal): Promise<RenderOutput>;
  film(request: FilmRequest, signal: AbortSignal): Promise<FilmOutput>;
}
