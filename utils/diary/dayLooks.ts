import type { SpriteConfig } from '../../common/sprite/schemas';
import type { DayOutfit } from '../../types/plannerRecords';
import type { Item, Outfit, Snap, WornOutfit } from '../../types/records';
import { addDays, DAYS_PER_WEEK, listDates } from '../calendarDates';
import { formatCount } from '../format';
import { hasSameItems } from '../outfitKinds';
import { createWornOutfit, isSameWornOutfit, isWornOutfitEmpty } from './wornOutfits';

/** A `WornOutfit` with the records that it names, as far as they still exist. */
export interface Look {
  wornOutfit: WornOutfit;
  outfit: Outfit | null;
  items: Item[];
}

export interface DayLook extends Look {
  status: DayOutfit['status'];
  /** True if one of the day's snaps shows this look. */
  hasSnap: boolean;
}

export type DayLooks = ReadonlyMap<string, DayLook>;
export type LookResolver = (wornOutfit: WornOutfit) => Look;

/** The resolved look has its outfit's current name. */
export function createLookResolver(outfits: Outfit[], items: Item[]): LookResolver {
  const outfitsById = new Map<string | null, Outfit>(outfits.map((outfit) => [outfit.id, outfit]));
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return ({ outfitId, outfitName, itemIds }) => {
    const outfit = outfitsById.get(outfitId) ?? null;
    return {
      wornOutfit: { outfitId, outfitName: outfit?.name ?? outfitName, itemIds },
      outfit,
      items: itemIds.flatMap((id) => itemsById.get(id) ?? []),
    };
  };
}

/**
 * Gives each day the outfit that was logged or snapped last, or else its plan. A plan follows the
 * edits of its outfit, whereas a wear keeps the items that were worn.
 */
export function buildDayLooks(
  dayOutfits: DayOutfit[],
  snaps: Snap[],
  resolveLook: LookResolver,
): DayLooks {
  const looksByDate = new Map<string, DayLook>();
  for (const plan of dayOutfits.filter(({ status }) => status === 'planned')) {
    const { outfit } = resolveLook(plan);
    const look = resolveLook(outfit ? createWornOutfit(outfit) : plan);
    looksByDate.set(plan.id, { ...look, status: 'planned', hasSnap: false });
  }

  const wears = [
    ...snaps.map((snap) => ({ date: snap.date, record: snap, isSnap: true })),
    ...dayOutfits
      .filter(({ status }) => status === 'worn')
      .map((dayOutfit) => ({ date: dayOutfit.id, record: dayOutfit, isSnap: false })),
  ]
    .filter(({ record }) => !isWornOutfitEmpty(record))
    .sort((first, second) => first.record.createdAt - second.record.createdAt);
  for (const { date, record, isSnap } of wears) {
    const earlierLook = looksByDate.get(date);
    const hasSnap =
      isSnap || (earlierLook?.hasSnap === true && isSameWornOutfit(earlierLook.wornOutfit, record));
    looksByDate.set(date, { ...resolveLook(record), status: 'worn', hasSnap });
  }
  return looksByDate;
}

/** Collects the items of the plans that are less than a week from `date`, its own included. */
export function collectPlannedItemIds(dayLooks: DayLooks, date: string): Set<string> {
  const dates = listDates(addDays(date, 1 - DAYS_PER_WEEK), addDays(date, DAYS_PER_WEEK - 1));
  const plans = dates
    .flatMap((nearDate) => dayLooks.get(nearDate) ?? [])
    .filter(({ status }) => status === 'planned');
  return new Set(plans.flatMap(({ wornOutfit }) => wornOutfit.itemIds));
}

/** The picture of the look's outfit, unless an edit since the wear gave that outfit other items. */
export function getLookSpriteConfig({ outfit, items }: Look): SpriteConfig | null {
  const itemIds = items.map(({ id }) => id);
  return outfit && (itemIds.length === 0 || hasSameItems(outfit, itemIds))
    ? outfit.spriteConfig
    : null;
}

/** The outfit's name, or else "Red knit look" after its dress or top. */
export function getLookName({ wornOutfit, items }: Look): string {
  if (wornOutfit.outfitName !== null) return wornOutfit.outfitName;
  if (items.length === 0) return formatCount(wornOutfit.itemIds.length, 'deleted item');
  const { name } = items.find(({ category }) => ['dress', 'top'].includes(category)) ?? items[0];
  return items.length === 1 ? name : `${name} look`;
}
