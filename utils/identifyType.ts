import type { Category } from '../common/category';
import { adaptAppearance } from '../common/sprite/appearanceOptions';
import { SILHOUETTES_BY_CATEGORY, type Silhouette } from '../common/sprite/schemas';
import type { Item } from '../types/records';

/** The types that decide a season or a style, by the words that people name them with. */
const NAME_PATTERNS: [Silhouette, RegExp][] = [
  ['hoodie', /\bhood(ie|y)\b/i],
  ['turtleneck', /\b(turtle|roll)[ -]?neck\b/i],
  ['knit', /\b(jumper|sweater|pullover)\b/i],
  ['sleevelessTop', /\b(tank|cami|camisole)\b/i],
  ['tee', /\bt-?shirt\b/i],
  ['shorts', /\bshorts\b/i],
  ['jeans', /\bjeans\b/i],
  ['leggings', /\b(leggings|joggers|sweatpants|tracksuit|track pants)\b/i],
  ['puffer', /\b(puffer|parka)\b/i],
  ['coat', /\b(over)?coat\b/i],
  ['blazer', /\bblazer\b/i],
  ['cardigan', /\bcardigan\b/i],
  ['sandal', /\b(sandals?|flip[ -]?flops|slides|espadrilles)\b/i],
  ['boot', /\bboots?\b/i],
  ['heel', /\b(heels|stilettos)\b/i],
  ['sneaker', /\b(trainers|sneakers)\b/i],
  ['beanie', /\b(beanie|gloves|mittens)\b/i],
  ['scarf', /\bscarf\b/i],
  ['sunglasses', /\bsunglasses\b/i],
];

function isInCategory(silhouette: Silhouette, category: Category): boolean {
  const silhouettes: readonly Silhouette[] = SILHOUETTES_BY_CATEGORY[category];
  return silhouettes.includes(silhouette);
}

/**
 * The silhouette that the item behaves like. Its name comes first, because an item that was added
 * without AI has no appearance, and people correct a misread item by renaming it.
 */
export function identifyType({
  name,
  category,
  appearance,
}: Pick<Item, 'name' | 'category' | 'appearance'>): Silhouette | undefined {
  const namedType = NAME_PATTERNS.find(
    ([silhouette, pattern]) => isInCategory(silhouette, category) && pattern.test(name),
  );
  return (
    namedType?.[0] ?? (appearance ? adaptAppearance(appearance, category).silhouette : undefined)
  );
}
