import { greatest, range, sum } from 'd3-array';
import type { SleeveLength } from '../../../../common/sprite/schemas';
import type { Rectangle, Size } from '../image/geometry';
import type { Region } from '../image/masks';
import { PARSER_LABELS, type ParserLabel } from './modelClasses';
import { PARSER_OUTPUT_SIZE, type ParserOutput } from './runModels';

/** The garment types of each part. In this order, their planes follow those of `PARSER_LABELS`. */
export const TYPES_BY_PART = {
  top: ['tee', 'blouse', 'shirt', 'sweater', 'vest'],
  outer: ['blazer', 'cardigan', 'coat', 'jacket'],
  pants: ['jeans', 'leggings', 'trousers', 'shorts'],
  dress: ['dress', 'romper'],
  shoes: ['boots', 'heels', 'flats', 'sandals', 'sneakers'],
  accessory: ['belt', 'necklace', 'scarf', 'tie', 'otherAccessory'],
  glasses: ['glasses', 'sunglasses'],
} as const satisfies Partial<Record<ParserLabel, readonly string[]>>;

const PARSER_TYPES = Object.values(TYPES_BY_PART).flat();
export type ParserType = (typeof PARSER_TYPES)[number];

/** In this order, their planes follow those of the types. */
const SLEEVE_LENGTHS: SleeveLength[] = ['none', 'short', 'elbow', 'long'];

const MIN_TYPE_SHARE = 0.55;

/** Mean probabilities within a region, from 0 to 1. */
export interface RegionScores {
  parts: Record<ParserLabel, number>;
  types: Record<ParserType, number>;
  /** Mean log-probabilities, as in training, of the visible sleeves of any layer. */
  sleeves: Record<SleeveLength, number>;
}

/** Averages `output`, the result for `crop` of an image of `imageSize`, over `region` of it. */
export function measureRegionScores(
  { planes }: ParserOutput,
  imageSize: Size,
  crop: Rectangle,
  region: Region,
): RegionScores {
  const { width, height } = PARSER_OUTPUT_SIZE;
  const scale = Math.min(width / crop.width, height / crop.height);
  const cellWeights = new Float32Array(width * height);
  for (const index of region) {
    const x = (index % imageSize.width) + 0.5 - crop.left - crop.width / 2;
    const y = Math.floor(index / imageSize.width) + 0.5 - crop.top - crop.height / 2;
    const cellIndex =
      Math.floor(height / 2 + y * scale) * width + Math.floor(width / 2 + x * scale);
    cellWeights[cellIndex] += 1 / region.length;
  }
  const coveredCells = range(cellWeights.length).filter((cell) => cellWeights[cell] > 0);
  const readMeans = <Name extends string>(
    names: readonly Name[],
    firstPlaneIndex: number,
    mapProbability = (probability: number): number => probability,
  ) => {
    const entries = names.map((name, nameIndex) => {
      const plane = planes.subarray((firstPlaneIndex + nameIndex) * cellWeights.length);
      return [name, sum(coveredCells, (cell) => cellWeights[cell] * mapProbability(plane[cell]))];
    });
    return Object.fromEntries(entries) as Record<Name, number>;
  };
  return {
    parts: readMeans(PARSER_LABELS, 0),
    types: readMeans(PARSER_TYPES, PARSER_LABELS.length),
    sleeves: readMeans(SLEEVE_LENGTHS, PARSER_LABELS.length + PARSER_TYPES.length, Math.log),
  };
}

/** Returns the type of `part` that is likelier than its others together, if there is one. */
export function selectPartType(part: ParserLabel, { types }: RegionScores): ParserType | undefined {
  const typesByPart: Partial<Record<ParserLabel, readonly ParserType[]>> = TYPES_BY_PART;
  const partTypes = typesByPart[part] ?? [];
  const minScore = MIN_TYPE_SHARE * sum(partTypes, (type) => types[type]);
  return partTypes.find((type) => types[type] > minScore);
}

export function selectSleeveLength({ sleeves }: RegionScores): SleeveLength {
  return greatest(SLEEVE_LENGTHS, (sleeveLength) => sleeves[sleeveLength])!;
}
