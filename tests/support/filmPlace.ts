import type { FilmPlace } from '../../common/film/filmPlace';

export const FILM_PLACE: FilmPlace = {
  sceneNames: ['bedroom', 'hallway', 'beach'],
  colors: {},
  ownScene: { refusal: 'tooClose' },
  preselectedScene: 'bedroom',
};
