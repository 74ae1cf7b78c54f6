import type { Category } from '../../../../common/category';

/** The parser's output planes, in order. 'pants' includes shorts. */
export const PARSER_LABELS = [
  'background',
  'skin',
  'face',
  'hair',
  'top',
  'outer',
  'pants',
  'skirt',
  'dress',
  'shoes',
  'bag',
  'hat',
  'glasses',
  'accessory',
  'legwear',
] as const;
export type ParserLabel = (typeof PARSER_LABELS)[number];

export const CATEGORY_BY_LABEL = {
  top: 'top',
  outer: 'outer',
  pants: 'bottom',
  skirt: 'bottom',
  dress: 'dress',
  shoes: 'shoes',
  bag: 'bag',
  hat: 'accessory',
} as const satisfies Partial<Record<ParserLabel, Category>>;

/** Returns the one of `labels` with the highest score. */
export function selectBestLabel<Label extends string>(
  scores: Record<NoInfer<Label>, number>,
  labels: readonly Label[],
): Label {
  return labels.reduce((best, label) => (scores[label] > scores[best] ? label : best));
}
