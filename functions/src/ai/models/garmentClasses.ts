import { sum } from 'd3-array';
import { CATEGORIES, type Category } from '../../../../common/category';

// Every order in this file matches functions/models/training/garments/classes.py.

export const TYPES_BY_CATEGORY = {
  top: ['tee', 'polo', 'sleevelessTop', 'shirt', 'sweater', 'hoodie'],
  bottom: ['jeans', 'trousers', 'leggings', 'shorts', 'skirt', 'dungarees'],
  outer: ['cardigan', 'zipTop', 'jacket', 'bomber', 'puffer', 'coat', 'vest', 'blazer'],
  dress: ['dress', 'jumpsuit'],
  shoes: ['sneaker', 'boot', 'kneeBoot', 'loafer', 'flat', 'sandal', 'heel'],
  bag: ['backpack', 'tote', 'handbag', 'crossbody'],
  accessory: [
    'cap',
    'beanie',
    'brimmedHat',
    'bucketHat',
    'beret',
    'scarf',
    'belt',
    'glasses',
    'sunglasses',
    'gloves',
    'tie',
    'bowTie',
    'necklace',
    'beads',
    'jewellery',
  ],
} as const satisfies Record<Category, readonly string[]>;
export type GarmentType = (typeof TYPES_BY_CATEGORY)[Category][number];

/** The classifier's output is the probabilities of these classes, one head after another. */
export const CLASSES_BY_HEAD = {
  type: [...Object.values(TYPES_BY_CATEGORY).flat(), 'person', 'other', 'several'],
  pattern: ['solid', 'stripes', 'checks', 'print', 'graphic'],
  sleeves: ['none', 'short', 'long'],
  neckline: ['round', 'v', 'roll'],
  cut: ['straight', 'flared'],
  /** Meaningful only for light fabric with little colour. */
  shade: ['white', 'grey', 'tinted'],
  /** Meaningful only for tees and sleeveless tops. */
  fit: ['regular', 'loose', 'cropped'],
  /** Meaningful only for sweaters and cardigans. */
  knit: ['smooth', 'textured'],
  /** The clockwise turn that stands the view upright. */
  rotationDegrees: [0, 90, 180, 270],
} as const;
export type Head = keyof typeof CLASSES_BY_HEAD;
export type ClassOf<Name extends Head> = (typeof CLASSES_BY_HEAD)[Name][number];

/** The probability of each class of each head. */
export type Prediction = { [Name in Head]: Record<ClassOf<Name>, number> };

/** What the heads say about a garment's make. */
export type GarmentTraits = { type: GarmentType } & {
  [Name in Exclude<Head, 'type' | 'rotationDegrees'>]: ClassOf<Name>;
};

/** Builds a prediction from `getProbability`, which receives each class with its head. */
export function createPrediction(
  getProbability: <Name extends Head>(head: Name, label: ClassOf<Name>) => number,
): Prediction {
  const entries = (Object.keys(CLASSES_BY_HEAD) as Head[]).map((head) => [
    head,
    Object.fromEntries(CLASSES_BY_HEAD[head].map((label) => [label, getProbability(head, label)])),
  ]);
  return Object.fromEntries(entries) as Prediction;
}

export function averagePredictions(predictions: Prediction[]): Prediction {
  return createPrediction(
    (head, label) => sum(predictions, (prediction) => prediction[head][label]) / predictions.length,
  );
}

export function getCategoryProbability({ type }: Prediction, category: Category): number {
  return sum(TYPES_BY_CATEGORY[category], (label: GarmentType) => type[label]);
}

export function getCategory(type: GarmentType): Category {
  return CATEGORIES.find((category) =>
    TYPES_BY_CATEGORY[category].some((label) => label === type),
  )!;
}

/** `shade` describes the garment's colour only when no repeat covers it. */
export function hasPlainGround({ pattern }: GarmentTraits): boolean {
  return pattern === 'solid' || pattern === 'graphic';
}
