import type { FilmOutfit } from '../../utils/diary/wornOutfits';
import { useCurrentAvatar } from '../useCurrentAvatar';
import { useOpenAiJob } from '../useOpenAiJob';

interface FilmStarter {
  /** Passes the AI gate, starts the job and opens its screen. */
  startFilm: (photoUri: string, date: string, filmOutfit: FilmOutfit) => void;
  isStarting: boolean;
}

export function useStartFilm(): FilmStarter {
  const { avatarTraits, bodyShape } = useCurrentAvatar();
  const openJob = useOpenAiJob('navigate');

  return {
    isStarting: openJob.isRunning,
    startFilm(photoUri, date, { wornOutfit, garments, pose, expression }) {
      const figure = { avatarTraits, bodyShape, pose, expression };
      openJob.run({ photoUri, context: { kind: 'film', figure, date, wornOutfit, garments } });
    },
  };
}
