import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../../common/sprite/defaultAvatar';
import { createAvatarStore } from '../../stores/recordStores';
import type { FilmOutfit } from '../../utils/diary/wornOutfits';
import { findCurrentAvatar } from '../../utils/findCurrentAvatar';
import { useOpenAiJob } from '../aiJobs/useOpenAiJob';
import { useAsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';

interface FilmStarter {
  /** Passes the AI gate, starts the job and opens its screen. */
  startFilm: (photoUri: string, date: string, filmOutfit: FilmOutfit) => void;
  isStarting: boolean;
}

export function useStartFilm(): FilmStarter {
  const avatarStore = useSession().getStore(createAvatarStore);
  const openJob = useOpenAiJob('navigate');

  const start = useAsyncAction(async (photoUri: string, date: string, filmOutfit: FilmOutfit) => {
    const { wornOutfit, garments, pose, expression } = filmOutfit;
    // A failed read rejects, so that no tokens are spent on a film of the default avatar.
    const avatar = findCurrentAvatar(await avatarStore.readRecords());
    const figure = {
      avatarTraits: avatar?.traits ?? DEFAULT_AVATAR_TRAITS,
      bodyShape: avatar?.bodyShape ?? DEFAULT_BODY_SHAPE,
      pose,
      expression,
    };
    openJob.run({ photoUri, context: { kind: 'film', figure, date, wornOutfit, garments } });
  });

  return { startFilm: start.run, isStarting: start.isRunning || openJob.isRunning };
}
