import type { Category } from '../../../common/category';
import type { Silhouette } from '../../../common/sprite/schemas';
import type { Item } from '../../../types/records';
import { suitsSeason } from '../../seasons';
import { createGarmentProfile, type GarmentProfile } from './garmentProfile';
import { measureClash, measureMisreadingRisk, SEVERE_CLASH } from './measureClash';
import { getDailyFraction, scoreItem, type SuggestionInput } from './scoreItem';
import { isUnseasonalHat, scoreSeasonFit } from './scoreSeasonFit';

/** Only this many items of a category are combined, so the time grows linearly with the closet. */
const SHORTLIST_LENGTH = 20;
/** The best bases that are completed with shoes and layers before one is chosen. */
const TOP_BASE_COUNT = 12;
const REUSE_PENALTIES: Record<Category, number> = {
  top: 5,
  dress: 5,
  bottom: 2,
  outer: 1,
  shoes: 1,
  bag: 1,
  accessory: 2,
};
/** Outside summer, for short sleeves with which no outer garment goes. */
const BARE_ARMS_PENALTY = 2;
const THIN_OUTERS: Silhouette[] = ['blazer', 'cardigan', 'gilet'];
/** Outside winter, these need no outer garment. */
const SWEATSHIRTS: Silhouette[] = ['hoodie', 'sweater', 'vNeckSweater'];
/** The share of outfits that get an accessory, if one goes with them. */
const ACCESSORY_PROBABILITY = 0.5;

interface Candidate extends GarmentProfile {
  score: number;
}

interface Draft {
  garments: Candidate[];
  score: number;
  /** The worst clash of one garment with those before it. */
  maxClash: number;
}

type Shortlists = Record<Category, Candidate[]>;

const findBest = <Value extends { score: number }>(values: Value[], count: number): Value[] =>
  values.sort((first, second) => second.score - first.score).slice(0, count);

/** Items of another season stand in only where the outfit could not be completed without them. */
function createShortlists(input: SuggestionInput): Shortlists {
  const items = input.items.filter(({ isArchived }) => !isArchived);
  const seasonalItems = items.filter((item) => suitsSeason(item, input.season));
  const isWinter = input.season === 'winter';
  const listCandidates = (category: Category, sourceItems = seasonalItems): Candidate[] => {
    const scoredItems = sourceItems
      .filter((item) => item.category === category)
      .map((item) => ({ item, score: scoreItem(item, input) }));
    return findBest(scoredItems, SHORTLIST_LENGTH).map(({ item, score }) => {
      const profile = createGarmentProfile(item);
      return { ...profile, score: score + scoreSeasonFit(profile, input.season) };
    });
  };
  const hasSeasonal = (category: Category): boolean =>
    seasonalItems.some((item) => item.category === category);
  const hasSeasonalBase = hasSeasonal('dress') || (hasSeasonal('top') && hasSeasonal('bottom'));
  const listBaseCandidates = (category: Category): Candidate[] =>
    listCandidates(category, hasSeasonalBase || hasSeasonal(category) ? seasonalItems : items);
  const outers = listCandidates('outer');
  const thickOuters = outers.filter(({ silhouette }) => !THIN_OUTERS.includes(silhouette));

  return {
    top: listBaseCandidates('top'),
    bottom: listBaseCandidates('bottom'),
    dress: listBaseCandidates('dress'),
    shoes: listCandidates('shoes', hasSeasonal('shoes') ? seasonalItems : items),
    outer: isWinter && thickOuters.length > 0 ? thickOuters : outers,
    bag: listCandidates('bag'),
    accessory: listCandidates('accessory').filter(
      (accessory) => !isUnseasonalHat(accessory, input.season),
    ),
  };
}

/** Lists every dress, and every top with every bottom. */
function listBases({ top, bottom, dress }: Shortlists): Draft[] {
  const pairs = top.flatMap((upper) =>
    bottom.map((lower) => {
      const maxClash = measureClash(lower, [upper]);
      const risk = measureMisreadingRisk(lower, [upper]);
      const score = (upper.score + lower.score) / 2 - maxClash - risk;
      return { garments: [upper, lower], score, maxClash };
    }),
  );
  const dresses = dress.map((garment) => ({
    garments: [garment],
    score: garment.score,
    maxClash: 0,
  }));
  return [...pairs, ...dresses];
}

function getReusePenalty({ item }: Candidate, usedItems: Item[]): number {
  return usedItems.filter((usedItem) => usedItem === item).length * REUSE_PENALTIES[item.category];
}

/** Adds the best of `candidates` whose clash with `draft` is below `clashLimit`, if there is one. */
function addGarment(
  draft: Draft,
  candidates: Candidate[],
  usedItems: Item[],
  clashLimit: number,
): Draft {
  const options = candidates
    .map((garment) => {
      const clash = measureClash(garment, draft.garments);
      const penalty = clash + measureMisreadingRisk(garment, draft.garments);
      // What goes with the outfit matters more here than the time since the last wear.
      return {
        garment,
        clash,
        penalty,
        score: garment.score / 2 - getReusePenalty(garment, usedItems) - penalty,
      };
    })
    .filter(({ clash }) => clash < clashLimit);
  const best = findBest(options, 1).at(0);
  if (!best) return draft;
  return {
    garments: [...draft.garments, best.garment],
    score: draft.score - best.penalty,
    maxClash: Math.max(draft.maxClash, best.clash),
  };
}

function completeDraft(
  base: Draft,
  shortlists: Shortlists,
  usedItems: Item[],
  { season, date }: SuggestionInput,
): Draft {
  const [upper] = base.garments;
  const isWarmTop = upper.warmth === 'warm' || SWEATSHIRTS.includes(upper.silhouette);
  const isWarmEnough = season === 'summer' || (season !== 'winter' && isWarmTop);
  const hasAccessory = getDailyFraction(`accessory/${upper.item.id}`, date) < ACCESSORY_PROBABILITY;
  const outerClashLimit = season === 'winter' ? Infinity : 1;

  let draft = addGarment(base, shortlists.shoes, usedItems, Infinity);
  if (!isWarmEnough) draft = addGarment(draft, shortlists.outer, usedItems, outerClashLimit);
  const hasOuter = draft.garments.some(({ item }) => item.category === 'outer');
  if (!isWarmEnough && !hasOuter && upper.sleeveLength !== 'long') {
    draft = { ...draft, score: draft.score - BARE_ARMS_PENALTY };
  }
  draft = addGarment(draft, shortlists.bag, usedItems, 1);
  const accessories = shortlists.accessory.filter(({ item }) => !usedItems.includes(item));
  return hasAccessory ? addGarment(draft, accessories, usedItems, 1) : draft;
}

/**
 * Composes up to `count` different outfits that avoid `excludedItems`. Only the first may have a
 * severe clash, and only when the closet has nothing better.
 */
export function composeOutfits(
  input: SuggestionInput,
  count: number,
  excludedItems: Item[],
): GarmentProfile[][] {
  const shortlists = createShortlists(input);
  const usedItems = [...excludedItems];
  const outfits: GarmentProfile[][] = [];
  const bases = listBases(shortlists);

  while (outfits.length < count) {
    const unusedBases = bases.filter(({ garments }) =>
      garments.some(({ item }) => !usedItems.includes(item)),
    );
    const rescoredBases = unusedBases.map((base) => ({
      ...base,
      score: base.garments.reduce(
        (score, garment) => score - getReusePenalty(garment, usedItems),
        base.score,
      ),
    }));
    const drafts = findBest(rescoredBases, TOP_BASE_COUNT).map((base) =>
      completeDraft(base, shortlists, usedItems, input),
    );
    const wearableDrafts = drafts.filter(({ maxClash }) => maxClash < SEVERE_CLASH);
    const isFallback = wearableDrafts.length === 0 && usedItems.length === 0;
    const best = findBest(isFallback ? drafts : wearableDrafts, 1).at(0);
    if (!best) break;
    outfits.push(best.garments);
    usedItems.push(...best.garments.map(({ item }) => item));
  }
  return outfits;
}
