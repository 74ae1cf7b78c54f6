import { toByteArray } from 'base64-js';
import { useMemo, useState } from 'react';
import type { AiJobResultOf } from '../../common/aiJobs';
import { arrangeLayers } from '../../common/sprite/layers';
import type { SpriteConfig } from '../../common/sprite/schemas';
import { getErrorMessage } from '../../constants/errorMessages';
import { saveFilmChoices } from '../../stores/diary/saveFilmChoices';
import type { AiJobRecord, FilmChoices, FilmContext } from '../../types/aiJobRecords';
import type { WornOutfit } from '../../types/records';
import {
  encodeFilm,
  findFilmScene,
  listFilmScenes,
  type FilmScene,
} from '../../utils/diary/filmPictures';
import type { FilmOutfit } from '../../utils/diary/wornOutfits';
import { convertToGarment } from '../../utils/dressUp/outfitSlots';
import { useItemLookup } from '../useRecords';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

export interface FilmReviewState {
  choices: FilmChoices;
  /** Applies `changes` at once, and stores them with the job. */
  changeChoices: (changes: Partial<FilmChoices>) => void;
  /** Null returns to the outfit that the server drew. */
  changeOutfit: (filmOutfit: FilmOutfit | null) => void;
  /** Resolves once `choices` are stored. */
  storeChoices: () => Promise<void>;
  /** Empty for a film of format 1, which is only its render. */
  scenes: FilmScene[];
  scene: FilmScene | null;
  spriteConfig: SpriteConfig;
  wornOutfit: WornOutfit;
  isOutfitFromPhoto: boolean;
  encodePng: () => Uint8Array;
}

/** The choices of a finished film, which survive a restart, and the picture that they make. */
export function useFilmReview(
  job: AiJobRecord,
  context: FilmContext,
  { render, place, spriteConfig: renderedConfig }: AiJobResultOf<'film'>,
): FilmReviewState {
  const session = useSession();
  const showToast = useToast();
  const findItems = useItemLookup();
  const { date, timeOfDay = 'day' } = context;
  const [choices, setChoices] = useState<FilmChoices>(
    job.filmChoices ?? { date, visibility: 'friends', scene: null, timeOfDay, outfit: null },
  );
  const { outfit } = choices;
  const scenes = useMemo(
    () => (place ? listFilmScenes(place, choices.timeOfDay) : []),
    [place, choices.timeOfDay],
  );
  const scene = place ? findFilmScene(scenes, choices.scene ?? place.preselectedScene) : null;
  const spriteConfig = useMemo(() => {
    if (!outfit) return renderedConfig;
    const { pose, expression, garments } = outfit;
    return { ...renderedConfig, pose, expression, garments };
  }, [renderedConfig, outfit]);
  const isAsRendered =
    scene?.name === place?.preselectedScene && choices.timeOfDay === timeOfDay && !outfit;

  const changeChoices = (changes: Partial<FilmChoices>): void => {
    const newChoices = { ...choices, ...changes };
    setChoices(newChoices);
    saveFilmChoices(session, job.id, newChoices).catch((error: unknown) =>
      showToast({ message: getErrorMessage(error), tone: 'error' }),
    );
  };
  const changeOutfit = (filmOutfit: FilmOutfit | null): void => {
    if (!filmOutfit) return changeChoices({ outfit: null });
    const items = findItems(filmOutfit.wornOutfit.itemIds);
    const garments = filmOutfit.garments ?? arrangeLayers(items.map(convertToGarment));
    changeChoices({ outfit: { ...filmOutfit, garments } });
  };

  return {
    choices,
    changeChoices,
    changeOutfit,
    storeChoices: () => saveFilmChoices(session, job.id, choices),
    scenes,
    scene,
    spriteConfig,
    wornOutfit: outfit?.wornOutfit ?? context.wornOutfit,
    isOutfitFromPhoto: !outfit && context.isOutfitFromPhoto === true,
    encodePng: () =>
      scene && !isAsRendered ? encodeFilm(scene, spriteConfig) : toByteArray(render),
  };
}
