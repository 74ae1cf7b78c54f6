import type { Box } from '../../../common/aiJobs';
import { AppError } from '../../../common/errors';
import { matchItemColor } from '../../../common/garments/garmentColors';
import { arrangeLayers } from '../../../common/sprite/layers';
import type { SpriteConfig, WornGarment } from '../../../common/sprite/schemas';
import type {
  AiProvider,
  AvatarOutput,
  AvatarRequest,
  DressUpRequest,
  ExtractedGarment,
  FilmOutput,
  FilmRequest,
  GarmentImage,
  ProviderItem,
  RenderOutput,
} from './AiProvider';
import { selectLooks } from './face/selectLooks';
import type { InferenceBackend } from './InferenceBackend';
import { renderFilm } from './render/renderFilm';
import { renderSpritePng } from './render/renderSpritePng';
import { selectOutfit } from './render/selectOutfit';

interface AiProviderOptions {
  backend: InferenceBackend;
}

function isGarmentImage(item: ProviderItem): item is GarmentImage {
  return 'image' in item;
}

function requireGarments<Garment>(garments: Garment[]): Garment[] {
  if (garments.length === 0) throw new AppError('noClothingFound', 'photo contains 0 garments');
  return garments;
}

async function renderAvatar(spriteConfig: SpriteConfig): Promise<RenderOutput> {
  return { render: await renderSpritePng(spriteConfig), spriteConfig };
}

/** `backend` reads the photos, and the sprite renderer draws every avatar. */
export function createAiProvider({ backend }: AiProviderOptions): AiProvider {
  /** Resolves to one garment per entry of `items`, in order. Only images reach `backend`. */
  async function resolveItems(items: ProviderItem[], signal: AbortSignal): Promise<WornGarment[]> {
    const images = items.filter(isGarmentImage);
    const appearances = images.length > 0 ? await backend.describeGarments(images, signal) : [];
    const garments = items.map((item) => {
      if (!isGarmentImage(item)) return item;
      const garment = { category: item.category, appearance: appearances[images.indexOf(item)] };
      return { ...garment, appearance: matchItemColor(garment, item.colour ?? null) };
    });
    return arrangeLayers(garments);
  }

  async function extractGarments(
    photo: Buffer,
    signal: AbortSignal,
    markedBox?: Box,
  ): Promise<ExtractedGarment[]> {
    if (markedBox) return [await backend.extractMarkedGarment(photo, markedBox, signal)];
    return requireGarments(await backend.extractGarments(photo, signal));
  }

  async function generateAvatar(
    request: AvatarRequest,
    signal: AbortSignal,
  ): Promise<AvatarOutput> {
    const likelyLooks = await backend.describeFace(request.photo, signal);
    if (likelyLooks.length === 0) throw new AppError('noFaceFound', 'photo contains no face');
    const looks = selectLooks(likelyLooks, request);
    const output = await renderAvatar({
      avatarTraits: looks[0],
      bodyShape: request.bodyShape,
      pose: 'wave',
      expression: 'smile',
      garments: [],
    });
    return { ...output, looks };
  }

  async function readOutfit(photo: Buffer, signal: AbortSignal): Promise<WornGarment[]> {
    const garments = await backend.detectOutfit(photo, signal);
    if (!garments) throw new AppError('noPersonFound', 'photo shows no dressed person');
    return selectOutfit(requireGarments(garments));
  }

  async function generateDressUp(
    { figure, source }: DressUpRequest,
    signal: AbortSignal,
  ): Promise<RenderOutput> {
    const garments =
      'items' in source
        ? await resolveItems(source.items, signal)
        : await readOutfit(source.photo, signal);
    return renderAvatar({ ...figure, garments });
  }

  async function generateFilm(
    { photo, figure, items, timeOfDay }: FilmRequest,
    signal: AbortSignal,
  ): Promise<FilmOutput> {
    const [reading, garments] = await Promise.all([
      backend.readPlace(photo, signal),
      items
        ? resolveItems(items, signal)
        : backend.detectOutfit(photo, signal).then((outfit) => selectOutfit(outfit ?? [])),
    ]);
    return renderFilm(reading, timeOfDay, { ...figure, garments });
  }

  return {
    cutout: extractGarments,
    avatar: generateAvatar,
    dressUp: generateDressUp,
    film: generateFilm,
  };
}
