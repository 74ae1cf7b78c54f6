import { DEMO_OUTFITS, type DemoOutfit } from './demoOutfits';

export interface DemoSnap {
  id: string;
  ageInDays: number;
  hour: number;
  outfit: DemoOutfit;
  caption?: string;
  /** A pixel film of the outfit; otherwise a photo of its garments laid flat. */
  isFilm: boolean;
  mediaPath: string;
  thumbnailPath: string;
}

/** Today is left for the user. Day 2 has two snaps, and some days were missed. */
const AGES_IN_DAYS = [
  1, 2, 2, 3, 4, 5, 7, 8, 9, 11, 12, 13, 14, 16, 17, 19, 20, 21, 23, 24, 26, 27, 29, 30,
];
/** Indexes into `DEMO_OUTFITS`. Favourites repeat, so that the statistics have a ranking. */
const OUTFIT_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 0, 2, 6, 1, 0];
const PHOTO_INTERVAL = 5;
const FILM_HOURS = [13, 11, 18, 15, 21, 12, 18];
/** The captions of the newest snaps. */
const CAPTIONS = [
  'Matisse, then cake',
  'Market before the rain',
  'Ears still ringing',
  'Pancakes won',
];

export const DEMO_SNAPS: DemoSnap[] = AGES_IN_DAYS.map((ageInDays, index) => {
  const id = `demo-snap-${index + 1}`;
  const isFilm = index % PHOTO_INTERVAL !== 1;
  const extension = isFilm ? 'png' : 'jpg';
  return {
    id,
    ageInDays,
    hour: isFilm ? FILM_HOURS[index % FILM_HOURS.length] : 9,
    outfit: DEMO_OUTFITS[OUTFIT_INDEXES[index % OUTFIT_INDEXES.length]],
    caption: CAPTIONS.at(index),
    isFilm,
    mediaPath: `snaps/${id}.${extension}`,
    thumbnailPath: `snaps/${id}-thumbnail.${extension}`,
  };
});
