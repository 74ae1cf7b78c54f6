import type { Category } from '../../../../common/category';

/** The outputs of both classifiers, in order. */
export const CLASSIFIER_LABELS = [
  'dress',
  'hat',
  'longsleeve',
  'outwear',
  'pants',
  'shirt',
  'shoes',
  'shorts',
  'skirt',
  't-shirt',
  'bag',
  'person',
  'other',
] as const;
export type ClassifierLabel = (typeof CLASSIFIER_LABELS)[number];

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
  't-shirt': 'top',
  shirt: 'top',
  longsleeve: 'top',
  top: 'top',
  outwear: 'outer',
  outer: 'outer',
  pants: 'bottom',
  shorts: 'bottom',
  skirt: 'bottom',
  dress: 'dress',
  shoes: 'shoes',
  bag: 'bag',
  hat: 'accessory',
} as const satisfies Partial<Record<ClassifierLabel | ParserLabel, Category>>;
export type GarmentLabel = keyof typeof CATEGORY_BY_LABEL;

export type FlatLayLabel = GarmentLabel & ClassifierLabel;

export const FLAT_LAY_LABELS = CLASSIFIER_LABELS.filter(
  (label): label is FlatLayLabel => label in CATEGORY_BY_LABEL,
);

export function listClassifierLabels(category: Category): FlatLayLabel[] {
  return FLAT_LAY_LABELS.filter((label) => CATEGORY_BY_LABEL[label] === category);
}

/** Returns the one of `labels` with the highest score. */
export function selectBestLabel<Label extends string>(
  scores: Record<NoInfer<Label>, number>,
  labels: readonly Label[],
): Label {
  return labels.reduce((best, label) => (scores[label] > scores[best] ? label : best));
}
