import type garmentGrids from './art/garmentGrids.json';
import type { Keyframes } from './interpolation';
import type { HemLength, SILHOUETTES_BY_CATEGORY, SleeveLength } from './schemas';

type SilhouettesByCategory = typeof SILHOUETTES_BY_CATEGORY;
export type UpperSilhouette = SilhouettesByCategory['top' | 'outer' | 'dress'][number];
export type BottomSilhouette = SilhouettesByCategory['bottom'][number];
export type LegFit = 'skin' | 'slim' | 'wide';

export interface SkirtPreset {
  /** Reference row of the waistband. */
  topY: number;
  /** Columns added to the half-width of the hip at the hem. */
  flare: number;
  /** 0 for a straight skirt. */
  foldCount: number;
}

export interface BottomPreset {
  hemLength: HemLength;
  accentColor?: string;
  hasCuff?: boolean;
  /** The leg profile of trousers. */
  fit?: LegFit;
  skirt?: SkirtPreset;
  /** Has a bib and straps, which are drawn over the top. */
  hasBib?: boolean;
}

export interface UpperPreset extends Omit<BottomPreset, 'hasBib'> {
  sleeveLength: SleeveLength;
  /** Columns added to the half-width of the body. */
  ease: number;
  /** Pixels added to the radius of the arm. */
  sleeveEase: number;
  collar: keyof typeof garmentGrids.collars;
  details: (keyof typeof garmentGrids.details)[];
  /** Hangs straight from the chest instead of following the waist. */
  isLoose?: boolean;
  hasRibbing?: boolean;
  isQuilted?: boolean;
  /** Columns added to the half-width of a coat at the knee. */
  flare?: number;
  /** Half-width of the front opening by row. */
  openingByRow?: Keyframes;
}

/** The last reference row of a garment. */
export const HEM_ROWS: Record<HemLength, number> = {
  crop: 51,
  waist: 55,
  hip: 59,
  thigh: 63,
  mini: 68,
  knee: 74,
  midi: 80,
  ankle: 85,
};

/** Sleeve length in pixels along the arm. */
export const SLEEVE_ARC_LENGTHS: Record<SleeveLength, number> = {
  none: 0,
  short: 5,
  elbow: 9.5,
  long: Infinity,
};

export const UPPER_PRESETS: Record<UpperSilhouette, UpperPreset> = {
  tee: {
    hemLength: 'waist',
    sleeveLength: 'short',
    ease: 0,
    sleeveEase: 0.6,
    collar: 'crew',
    details: ['foldsTucked'],
    isLoose: true,
  },
  looseTee: {
    hemLength: 'hip',
    sleeveLength: 'short',
    ease: 1,
    sleeveEase: 1,
    collar: 'crew',
    details: ['foldsLoose'],
    isLoose: true,
  },
  cropTop: {
    hemLength: 'crop',
    sleeveLength: 'short',
    ease: 0,
    sleeveEase: 0.6,
    collar: 'scoop',
    details: [],
  },
  sleevelessTop: {
    hemLength: 'waist',
    sleeveLength: 'none',
    ease: 0,
    sleeveEase: 0.6,
    collar: 'scoop',
    details: ['foldsTucked'],
  },
  shirt: {
    hemLength: 'waist',
    sleeveLength: 'long',
    ease: 0,
    sleeveEase: 0.6,
    collar: 'shirt',
    details: ['placket'],
    isLoose: true,
    hasCuff: true,
  },
  hoodie: {
    hemLength: 'hip',
    sleeveLength: 'long',
    ease: 1,
    sleeveEase: 0.9,
    collar: 'hood',
    details: ['kangarooPocket'],
    isLoose: true,
    hasRibbing: true,
    hasCuff: true,
  },
  knit: {
    hemLength: 'hip',
    sleeveLength: 'long',
    ease: 1,
    sleeveEase: 0.9,
    collar: 'turtle',
    details: ['cable'],
    isLoose: true,
    hasRibbing: true,
    hasCuff: true,
  },
  sweater: {
    hemLength: 'hip',
    sleeveLength: 'long',
    ease: 1,
    sleeveEase: 0.7,
    collar: 'crew',
    details: [],
    isLoose: true,
    hasRibbing: true,
    hasCuff: true,
  },
  vNeckTee: {
    hemLength: 'waist',
    sleeveLength: 'short',
    ease: 0,
    sleeveEase: 0.6,
    collar: 'vNeck',
    details: ['foldsTucked'],
    isLoose: true,
  },
  vNeckSweater: {
    hemLength: 'hip',
    sleeveLength: 'long',
    ease: 1,
    sleeveEase: 0.7,
    collar: 'vNeck',
    details: [],
    isLoose: true,
    hasRibbing: true,
    hasCuff: true,
  },
  turtleneck: {
    hemLength: 'waist',
    sleeveLength: 'long',
    ease: 0,
    sleeveEase: 0.4,
    collar: 'rollNeck',
    details: ['foldsTucked'],
  },
  polo: {
    hemLength: 'hip',
    sleeveLength: 'short',
    ease: 0,
    sleeveEase: 0.6,
    collar: 'polo',
    details: ['foldsLoose'],
    isLoose: true,
  },
  jumpsuit: {
    hemLength: 'ankle',
    sleeveLength: 'short',
    ease: 0,
    sleeveEase: 0.6,
    collar: 'vNeck',
    details: [],
    fit: 'wide',
    accentColor: '#c8b088',
  },
  gilet: {
    hemLength: 'hip',
    sleeveLength: 'none',
    ease: 2,
    sleeveEase: 0.9,
    collar: 'funnel',
    details: ['zip'],
    isLoose: true,
    isQuilted: true,
  },
  dress: {
    hemLength: 'knee',
    sleeveLength: 'short',
    ease: 0,
    sleeveEase: 0.7,
    collar: 'scoop',
    details: [],
    skirt: { topY: 54, flare: 5, foldCount: 5 },
  },
  straightDress: {
    hemLength: 'knee',
    sleeveLength: 'short',
    ease: 0,
    sleeveEase: 0.6,
    collar: 'crew',
    details: [],
    skirt: { topY: 54, flare: 1, foldCount: 0 },
  },
  jacket: {
    hemLength: 'hip',
    sleeveLength: 'long',
    ease: 1,
    sleeveEase: 0.8,
    collar: 'jacket',
    details: ['chestPockets'],
    isLoose: true,
    hasRibbing: true,
    hasCuff: true,
    openingByRow: [
      [40, 4],
      [60, 4],
    ],
  },
  bomber: {
    hemLength: 'hip',
    sleeveLength: 'long',
    ease: 2,
    sleeveEase: 0.9,
    collar: 'rib',
    details: [],
    isLoose: true,
    hasRibbing: true,
    hasCuff: true,
    openingByRow: [
      [40, 4],
      [60, 4],
    ],
  },
  zipJacket: {
    hemLength: 'hip',
    sleeveLength: 'long',
    ease: 1,
    sleeveEase: 0.9,
    collar: 'funnel',
    details: ['zip', 'weltPockets'],
    isLoose: true,
    hasCuff: true,
  },
  cardigan: {
    hemLength: 'thigh',
    sleeveLength: 'long',
    ease: 1,
    sleeveEase: 0.8,
    collar: 'band',
    details: ['cardiganButtons'],
    isLoose: true,
    hasRibbing: true,
    hasCuff: true,
    openingByRow: [
      [40, 5],
      [46, 3],
    ],
  },
  blazer: {
    hemLength: 'hip',
    sleeveLength: 'long',
    ease: 1,
    sleeveEase: 0.6,
    collar: 'notch',
    details: ['weltPockets'],
    isLoose: true,
    openingByRow: [
      [43, 4],
      [50, 3],
      [56, 3],
      [60, 5],
    ],
  },
  puffer: {
    hemLength: 'hip',
    sleeveLength: 'long',
    ease: 2,
    sleeveEase: 1.4,
    collar: 'funnel',
    details: ['zip'],
    isLoose: true,
    isQuilted: true,
  },
  coat: {
    hemLength: 'knee',
    sleeveLength: 'long',
    ease: 1,
    sleeveEase: 0.8,
    collar: 'lapel',
    details: ['coatPockets'],
    isLoose: true,
    hasCuff: true,
    flare: 3,
    openingByRow: [
      [62, 4],
      [72, 5],
    ],
    accentColor: '#c8b088',
  },
};

/** Replaces the front of an outer garment without `openingByRow` when it is worn open. */
export const UNZIPPED_FRONT: Pick<UpperPreset, 'collar' | 'details' | 'openingByRow'> = {
  collar: 'jacket',
  details: [],
  openingByRow: [
    [40, 4],
    [60, 4],
  ],
};

export const BOTTOM_PRESETS: Record<BottomSilhouette, BottomPreset> = {
  jeans: { hemLength: 'ankle', fit: 'slim', hasCuff: true, accentColor: '#c8b088' },
  slimTrousers: { hemLength: 'ankle', fit: 'slim', accentColor: '#c8b088' },
  wideTrousers: { hemLength: 'ankle', fit: 'wide', accentColor: '#c8b088' },
  dungarees: {
    hemLength: 'ankle',
    fit: 'slim',
    hasCuff: true,
    hasBib: true,
    accentColor: '#e8c060',
  },
  leggings: { hemLength: 'ankle', fit: 'skin' },
  shorts: { hemLength: 'mini', fit: 'wide', hasCuff: true, accentColor: '#c8b088' },
  skirt: { hemLength: 'mini', skirt: { topY: 56, flare: 4, foldCount: 7 } },
  straightSkirt: { hemLength: 'knee', skirt: { topY: 56, flare: 1, foldCount: 0 } },
};
