import { HAIR_STYLES_BY_GROUP, type HairStyle } from '../../../../common/sprite/schemas';
import type { TraitClass } from './traitProbabilities';

export type HeadCovering = (typeof HAIR_STYLES_BY_GROUP.covered)[number];
export type UncoveredHairStyle = Exclude<HairStyle, HeadCovering>;

/** The hair that a style resembles. An absent property matches any value. */
export interface HairStyleProfile {
  /** The style's own length, then any other for which it can stand in. */
  lengths: TraitClass<'hairLength'>[];
  textures?: TraitClass<'hairTexture'>[];
  fronts?: TraitClass<'hairFront'>[];
  fringe?: TraitClass<'fringe'>;
  /** Ranks styles that match equally well. The default is 1. */
  weight?: number;
}

const SMOOTH: HairStyleProfile['textures'] = ['straight', 'wavy'];
const CURLED: HairStyleProfile['textures'] = ['curly', 'coily'];

// prettier-ignore
export const HAIR_STYLE_PROFILES: Record<UncoveredHairStyle, HairStyleProfile> = {
  bald: { lengths: ['bald'] },
  baldTop: { lengths: ['receding', 'bald'], weight: 0.8 },
  thinning: { lengths: ['receding'], textures: SMOOTH },
  receding: { lengths: ['receding', 'buzz'], textures: SMOOTH, weight: 0.7 },
  recedingPart: { lengths: ['receding', 'short'], textures: SMOOTH, fronts: ['side', 'back'], weight: 0.6 },
  recedingCoils: { lengths: ['receding', 'buzz'], textures: CURLED, weight: 1.2 },
  buzz: { lengths: ['buzz'] },
  crewCut: { lengths: ['short', 'buzz'], textures: SMOOTH, fronts: ['up', 'forward'], weight: 0.95 },
  fade: { lengths: ['short', 'buzz'], textures: SMOOTH, fronts: ['forward'], weight: 0.8 },
  short: { lengths: ['short'], textures: SMOOTH, fronts: ['forward'], weight: 0.95 },
  parted: { lengths: ['short'], textures: SMOOTH, fronts: ['center'], weight: 0.85 },
  sidePart: { lengths: ['short'], textures: SMOOTH, fronts: ['side'] },
  slickedBack: { lengths: ['short', 'tied'], textures: SMOOTH, fronts: ['back'] },
  quiff: { lengths: ['short'], textures: SMOOTH, fronts: ['up'], weight: 1.15 },
  spiky: { lengths: ['short'], textures: ['straight'], fronts: ['up'], weight: 0.8 },
  pixie: { lengths: ['short'], textures: SMOOTH, fronts: ['side', 'forward', 'center'], weight: 0.8 },
  bouffant: { lengths: ['short', 'chin'], textures: [...SMOOTH, 'curly'], fronts: ['back', 'up'], weight: 0.7 },
  shortCoils: { lengths: ['short', 'buzz'], textures: ['coily'] },
  taperedAfro: { lengths: ['short'], textures: ['coily'], fronts: ['up'], weight: 0.95 },
  curlyCrop: { lengths: ['short'], textures: ['curly'] },
  curls: { lengths: ['short'], textures: CURLED, weight: 0.7 },
  twists: { lengths: ['short', 'chin'], textures: ['braids'] },
  bob: { lengths: ['chin', 'shoulder'], textures: SMOOTH, fringe: 'yes' },
  sideBob: { lengths: ['chin'], textures: ['straight'], fronts: ['center', 'side', 'back'], fringe: 'no' },
  layeredBob: { lengths: ['chin'], textures: SMOOTH, fronts: ['side'], fringe: 'no' },
  curlyBob: { lengths: ['chin'], textures: ['curly'] },
  afro: { lengths: ['chin', 'short', 'shoulder'], textures: ['coily'] },
  locs: { lengths: ['shoulder', 'chin', 'long'], textures: ['braids'], weight: 1.1 },
  shoulderStraight: { lengths: ['shoulder'], textures: ['straight'], fringe: 'no' },
  wavyLob: { lengths: ['shoulder', 'chin'], textures: ['wavy'] },
  shoulderCurls: { lengths: ['shoulder'], textures: CURLED },
  longStraight: { lengths: ['long'], textures: ['straight'], fronts: ['center', 'back'], fringe: 'no' },
  longSideSwept: { lengths: ['long'], textures: ['straight'], fronts: ['side'], fringe: 'no' },
  long: { lengths: ['long'], textures: SMOOTH, fringe: 'no', weight: 0.6 },
  longFringe: { lengths: ['long', 'shoulder'], textures: SMOOTH, fringe: 'yes' },
  longWavy: { lengths: ['long'], textures: ['wavy'] },
  longCurls: { lengths: ['long'], textures: CURLED },
  boxBraids: { lengths: ['long', 'shoulder'], textures: ['braids'] },
  braids: { lengths: ['long'], textures: ['braids'], weight: 0.8 },
  cornrows: { lengths: ['tied', 'shoulder', 'short'], textures: ['braids'] },
  lowPonytail: { lengths: ['tied'], textures: SMOOTH, fringe: 'no' },
  bun: { lengths: ['tied'], weight: 0.8 },
  ponytail: { lengths: ['tied'], textures: SMOOTH, weight: 0.8 },
  afroPuff: { lengths: ['tied'], textures: CURLED, weight: 1.2 },
  pigtails: { lengths: ['tied'], textures: SMOOTH, weight: 0.2 },
  spaceBuns: { lengths: ['tied'], weight: 0.2 },
};

export const UNCOVERED_HAIR_STYLES = Object.keys(HAIR_STYLE_PROFILES) as UncoveredHairStyle[];

export function isHeadCovering(hairStyle: HairStyle): hairStyle is HeadCovering {
  return !(hairStyle in HAIR_STYLE_PROFILES);
}

export function isBraided(hairStyle: HairStyle): boolean {
  return !isHeadCovering(hairStyle) && HAIR_STYLE_PROFILES[hairStyle].textures?.[0] === 'braids';
}
