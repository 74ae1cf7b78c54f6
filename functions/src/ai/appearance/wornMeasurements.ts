import type { SleeveLength } from '../../../../common/sprite/schemas';
import { getBounds, type Point } from '../image/points';
import { getQuantile } from '../image/statistics';
import { PARSER_LABELS } from '../models/modelClasses';
import type { ParserType } from '../models/parserTypes';
import { THRESHOLDS } from './thresholds';

export type Neckline = 'high' | 'round' | 'vNeck';

export interface PersonParsing {
  width: number;
  height: number;
  /** Row-major index into `PARSER_LABELS`, one per pixel. */
  labels: Uint8Array;
}

/** Lengths are fractions of the wearer's full height, and positions count down from the crown. */
export interface WornMeasurements {
  /** Absent when the parser is undecided, or knows no types of this part. */
  type?: ParserType;
  topPosition: number;
  hemPosition: number;
  /** Whether the photo ends above the hem, so that the garment is longer than `hemPosition`. */
  isCropped: boolean;
  /** Fabric across the garment just above its hem; both legs together for trousers. */
  hemWidth: number;
  /** Fraction of the square of the wearer's height. */
  area: number;
  sleeveLength: SleeveLength;
  /** Skin at the height of the garment, relative to the garment's area. */
  skinRatio: number;
  /** Whether the hem is tucked into boots or ends on the shoes. */
  reachesShoes: boolean;
  /** Between the outermost points of the garment. */
  width: number;
  neckline: Neckline;
}

const MAX_GRID_SIZE = 256;
const LIMITS = THRESHOLDS.wearer;
const CHIN_POSITION = 1 / LIMITS.heightInHeads;

/** Returns the points of each class on a grid of at most `MAX_GRID_SIZE`, in row-major order. */
function collectClassPoints({ width, height, labels }: PersonParsing): Point[][] {
  const stride = Math.ceil(Math.max(width, height) / MAX_GRID_SIZE);
  const pointsByClass = PARSER_LABELS.map((): Point[] => []);
  for (let y = 0; y * stride < height; y++) {
    for (let x = 0; x * stride < width; x++) {
      const classIndex = labels[(y * width + x) * stride];
      if (classIndex > 0) pointsByClass[classIndex].push({ x, y });
    }
  }
  return pointsByClass;
}

const getRowQuantile = (points: Point[], fraction: number): number =>
  getQuantile(
    points.map(({ y }) => y),
    fraction,
  );

/** Extrapolates the rows of the whole body when the head or the feet are outside the photo. */
function estimateBodyRows(
  person: Point[],
  face: Point[],
  shoes: Point[],
): { crownY: number; bodyHeight: number } {
  const { top, height } = getBounds(person, LIMITS.outlierFraction.person);
  const hasFace = face.length > person.length * LIMITS.minShare.face;
  const hasFeet = shoes.length > person.length * LIMITS.minShare.shoes;
  if (hasFace) {
    const headHeight = getRowQuantile(face, 1 - LIMITS.outlierFraction.chin) - top;
    const bodyHeight = hasFeet ? height : Math.max(height, headHeight * LIMITS.heightInHeads);
    return { crownY: top, bodyHeight };
  }
  // Without a head, the photo is taken to start at the chin and, without feet, to end at the thigh.
  const bodyHeight = height / ((hasFeet ? 1 : LIMITS.thighPosition) - CHIN_POSITION);
  return { crownY: top - bodyHeight * CHIN_POSITION, bodyHeight };
}

/** Reads the skin below `face`: none under a roll neck, and a deep, narrowing patch in a V. */
function classifyNeckline(face: Point[], skin: Point[], bodyHeight: number): Neckline {
  if (face.length === 0) return 'round';
  const { left, top, width, height } = getBounds(face, LIMITS.outlierFraction.face);
  const getSkinWidth = (start: number, end: number): number =>
    skin.filter(({ x, y }) => {
      const depth = (y - top - height) / bodyHeight;
      return (
        Math.abs(x - left - width / 2) < LIMITS.neckline.halfWidth * bodyHeight &&
        depth >= start &&
        depth < end
      );
    }).length /
    ((end - start) * bodyHeight ** 2);
  const { neckDepths, upperDepths, lowerDepths, minNeckSkinWidth, minVSkinWidth, maxVWidthRatio } =
    LIMITS.neckline;
  if (getSkinWidth(...neckDepths) < minNeckSkinWidth) return 'high';
  const [upperWidth, lowerWidth] = [getSkinWidth(...upperDepths), getSkinWidth(...lowerDepths)];
  return lowerWidth > minVSkinWidth && lowerWidth < upperWidth * maxVWidthRatio ? 'vNeck' : 'round';
}

/** Measures the garment of parser class `label` against the body that wears it. */
export function measureWornGarment(
  parsing: PersonParsing,
  label: string,
): Omit<WornMeasurements, 'type' | 'sleeveLength'> {
  const pointsByClass = collectClassPoints(parsing);
  const getPoints = (name: string): Point[] =>
    pointsByClass[PARSER_LABELS.findIndex((parserLabel) => parserLabel === name)] ?? [];
  const person = pointsByClass.flat();
  const garment = getPoints(label);
  const shoes = getPoints('shoes');
  const skin = getPoints('skin');
  const face = getPoints('face');
  const { crownY, bodyHeight } = estimateBodyRows(person, face, shoes);

  const getPosition = (points: Point[], fraction: number): number =>
    (getRowQuantile(points, fraction) - crownY) / bodyHeight;
  const getArea = (points: Point[], start = -Infinity, end = Infinity): number =>
    points.filter(({ y }) => y >= crownY + start * bodyHeight && y < crownY + end * bodyHeight)
      .length /
    bodyHeight ** 2;

  const { outlierFraction, cropped, hemBand, skinStartQuantile, maxShoeGap } = LIMITS;
  const hemPosition = getPosition(garment, 1 - outlierFraction.hem);
  const isCropped =
    hemPosition < cropped.maxPosition && getPosition(person, 1) - hemPosition < cropped.maxGap;
  const area = getArea(garment);
  return {
    topPosition: getPosition(garment, outlierFraction.top),
    hemPosition,
    isCropped,
    hemWidth:
      getArea(garment, hemPosition - hemBand.top, hemPosition - hemBand.bottom) /
      (hemBand.top - hemBand.bottom),
    area,
    skinRatio:
      area > 0 ? getArea(skin, getPosition(garment, skinStartQuantile), hemPosition) / area : 0,
    reachesShoes:
      shoes.length > 0 && getPosition(shoes, outlierFraction.top) - hemPosition < maxShoeGap,
    width: getBounds(garment, outlierFraction.side).width / bodyHeight,
    neckline: classifyNeckline(face, skin, bodyHeight),
  };
}
