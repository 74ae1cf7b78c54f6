import type garmentGrids from '../art/garmentGrids.json';
import type { Keyframes } from '../interpolation';
import type { HemLength, SILHOUETTES_BY_CATEGORY, SleeveLength } from '../schemas';

type SilhouettesByCategory = typeof SILHOUETTES_BY_CATEGORY;
export type SilhouetteOf<Category extends keyof SilhouettesByCategory> =
  SilhouettesByCategory[Category][number];
export type UpperSilhouette = SilhouetteOf<'top' | 'outer' | 'dress'>;
export type BottomSilhouette = SilhouetteOf<'bottom'>;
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
