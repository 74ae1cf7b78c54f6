import { getTimeOfDay } from '../../common/scenes/sceneConfig';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../../common/sprite/defaultAvatar';
import { createAvatarStore } from '../../stores/recordStores';
import type { FilmContext } from '../../types/aiJobRecords';
import { NO_WORN_OUTFIT, type FilmOutfit } from '../../utils/diary/wornOutfits';
import { findCurrentAvatar } from '../../utils/findCurrentAvatar';
import { useOpenAiJob } from '../aiJobs/useOpenAiJob';
import { useAsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';

const PHOTO_OUTFIT: FilmOutfit = {
  wornOutfit: NO_WORN_OUTFIT,
  pose: 'wave',
  expression: 'smile',
  garments: null,
};

interface FilmStarter {
  /** Passes the AI gate, starts the job and opens its screen. Null wears the photo's clothes. */
  startFilm: (photoUri: string, date: string, outfit: FilmOutfit | null) => void;
  isStarting: boolean;
}

export function useStartFilm(): FilmStarter {
  const avatarStore = useSession().getStore(createAvatarStore);
  const openJob = useOpenAiJob('navigate');

  const start = useAsyncAction(
    async (photoUri: string, date: string, outfit: FilmOutfit | null) => {
      const { wornOutfit, garments, pose, expression } = outfit ?? PHOTO_OUTFIT;
      // A failed read rejects, so that no tokens are spent on a film of the default avatar.
      const avatar = findCurrentAvatar(await avatarStore.readRecords());
      const figure = {
        avatarTraits: avatar?.traits ?? DEFAULT_AVATAR_TRAITS,
        bodyShape: avatar?.bodyShape ?? DEFAULT_BODY_SHAPE,
        pose,
        expression,
      };
      const context: FilmContext = {
        kind: 'film',
        figure,
        date,
        wornOutfit,
        garments,
        isOutfitFromPhoto: outfit === null,
        timeOfDay: getTimeOfDay(new Date().getHours()),
      };
      openJob.runAction({ photoUri, context });
    },
  );

  return { startFilm: start.runAction, isStarting: start.isRunning || openJob.isRunning };
}
