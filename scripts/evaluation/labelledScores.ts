import { greatest, groups } from 'd3-array';
import { z } from 'zod';
import { boxSchema, rotationDegreesSchema } from '../../common/aiJobs';
import { supportsPattern } from '../../common/sprite/appearanceOptions';
import type { ExtractedGarment } from '../../functions/src/ai/AiProvider';
import { SILHOUETTES_BY_TYPE } from '../../functions/src/ai/appearance/flatShape';
import { measureOverlap } from '../../functions/src/ai/image/geometry';
import { getCategory, TYPES_BY_CATEGORY } from '../../functions/src/ai/models/garmentClasses';
import { formatRate } from './formatRate';

const MIN_BOX_OVERLAP = 0.5;

/** Each list holds every answer that counts as correct. */
const itemSchema = z.object({
  types: z.array(z.enum(Object.values(TYPES_BY_CATEGORY).flat())),
  patterns: z.array(z.string()).nullish(),
  colors: z.array(z.string()).nullish(),
  rotationDegrees: rotationDegreesSchema.default(0),
  /** Present when the photo shows several items. */
  box: boxSchema.optional(),
});
type LabelledItem = z.infer<typeof itemSchema>;

export const labelledPhotosSchema = z.array(
  z.object({ file: z.string(), group: z.string(), items: z.array(itemSchema) }),
);
export type LabelledPhoto = z.infer<typeof labelledPhotosSchema>[number];

type ScoredGarment = Omit<ExtractedGarment, 'image'>;

export interface Score {
  group: string;
  measure: string;
  isCounted: boolean;
}

function findMatch({ box }: LabelledItem, garments: ScoredGarment[]): ScoredGarment | undefined {
  if (!box) return greatest(garments, (garment) => garment.box.width * garment.box.height);
  const nearest = greatest(garments, (garment) => measureOverlap(garment.box, box));
  return nearest && measureOverlap(nearest.box, box) >= MIN_BOX_OVERLAP ? nearest : undefined;
}

/** An item without a match is wrong in every measure. Colour blocks count as plain fabric. */
function scoreItem(
  item: LabelledItem,
  garment: ScoredGarment | undefined,
): Record<string, boolean> {
  const { types, patterns, colors, rotationDegrees, box } = item;
  const categories = types.map(getCategory);
  const silhouettes = types.flatMap((type) => Object.values(SILHOUETTES_BY_TYPE[type]));
  const patternKind = garment?.appearance.pattern?.kind.replace('blocks', 'solid') ?? 'solid';
  const isFound = garment !== undefined;
  return {
    ...(box && { 'found separately': isFound }),
    category: isFound && categories.includes(garment.category),
    type: isFound && silhouettes.includes(garment.appearance.silhouette),
    ...(supportsPattern(categories[0]) && {
      upright: garment?.rotationDegrees === rotationDegrees,
    }),
    ...(patterns && { pattern: isFound && patterns.includes(patternKind) }),
    ...(colors && { 'colour name': isFound && colors.includes(garment.colour) }),
  };
}

export function scoreLabelledPhoto(
  { group, items }: LabelledPhoto,
  garments: ScoredGarment[],
): Score[] {
  const photoScores = {
    rejected: garments.length === 0,
    ...(items.length > 0 && { 'extra candidates': garments.length > items.length }),
  };
  return [...items.map((item) => scoreItem(item, findMatch(item, garments))), photoScores]
    .flatMap((scores) => Object.entries(scores))
    .map(([measure, isCounted]) => ({ group, measure, isCounted }));
}

export function formatScores(scores: Score[]): string[] {
  return groups(
    scores,
    ({ group }) => group,
    ({ measure }) => measure,
  ).flatMap(([group, measures]) => [
    group,
    ...measures.map(
      ([measure, rows]) => `  ${measure}: ${formatRate(rows, (row) => row.isCounted)}`,
    ),
  ]);
}
