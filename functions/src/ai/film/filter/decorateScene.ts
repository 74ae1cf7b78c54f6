import { OWN_SCENE_SPRITE_SCALE as CELL_SIZE } from '../../../../../common/film/filmPlace';
import { getColorDistance, type Oklab } from '../../image/oklab';
import { blurPlane, createLabImage, getColor, setColor, type LabImage } from '../labImage';
import { shiftTone } from './shiftTone';

const MAX_PLAIN_DETAIL = 0.004;
/** As fractions of the height: a plain area above the first is wall, and below the second ground. */
const WALL_END = 0.35;
const GROUND_START = 0.8;
const MAX_WALL_DISTANCE = 0.055;
/** The grid of the dots, in cells of the avatar's pixel size. */
const DOT_SPACING = { x: 10, y: 9 };
/** Each spans two positions along the top edge, as fractions of the width. */
const LIGHT_SHAFTS = [
  [-0.08, 0.12],
  [0.18, 0.25],
];
const FLAG_WIDTH = 8;
const FLAG_COLORS: Oklab[] = [
  [0.8, 0.1, 0.01],
  [0.89, 0, 0.12],
  [0.8, -0.09, -0.005],
  [0.76, 0.05, -0.09],
];
const CORD_COLOR: Oklab = [0.45, 0.02, -0.05];

/** Returns the mean change of lightness around each pixel. */
export function measureDetail({ width, planes: [l] }: LabImage): Float32Array {
  const gradients = new Float32Array(l.length);
  for (let index = 0; index < l.length - width; index++) {
    gradients[index] = Math.abs(l[index + 1] - l[index]) + Math.abs(l[index + width] - l[index]);
  }
  return blurPlane(gradients, width, 2.5);
}

/** Between the two limits, a pixel is wall when its column has the same color further up. */
function isWall(scene: LabImage, x: number, y: number): boolean {
  const { width, height } = scene;
  if (y < height * WALL_END || y >= height * GROUND_START) return y < height * WALL_END;
  const wallColor = getColor(scene, Math.floor(height * WALL_END * 0.8) * width + x);
  return getColorDistance(getColor(scene, y * width + x), wallColor) < MAX_WALL_DISTANCE;
}

/** A plain wall gets small diamonds, and plain ground short dashes. */
function getPatternTone(scene: LabImage, details: Float32Array, x: number, y: number): number {
  const [cellX, cellY] = [Math.floor(x / CELL_SIZE), Math.floor(y / CELL_SIZE)];
  const rowShift = (Math.floor(cellY / DOT_SPACING.y) % 2) * (DOT_SPACING.x / 2);
  const offsetX = ((cellX + rowShift) % DOT_SPACING.x) - 4;
  const offsetY = (cellY % DOT_SPACING.y) - 4;
  if (Math.abs(offsetX) + Math.abs(offsetY) > 1) return 0;
  const index = y * scene.width + x;
  const isPlain = details[index - (offsetY * scene.width + offsetX) * CELL_SIZE] < MAX_PLAIN_DETAIL;
  if (!isPlain) return 0;
  if (y >= scene.height * GROUND_START) return offsetY === 0 ? -0.04 : 0;
  if ((offsetX === 0 && offsetY === 0) || !isWall(scene, x, y)) return 0;
  return scene.planes[0][index] > 0.9 ? -0.04 : 0.05;
}

/** The shafts fade downwards in three dithered steps. */
function getShaftTone({ width, height }: LabImage, x: number, y: number): number {
  const position = (x - y / 2) / width;
  if (!LIGHT_SHAFTS.some(([start, end]) => position > start && position < end)) return 0;
  const ditheredY = y + ((x + y) % 2) * 6;
  return 0.015 * Math.max(Math.ceil(3 - (4.5 * ditheredY) / height), 0);
}

/** Returns the color of the bunting, which hangs in two arcs, or null beside it. */
function getBuntingColor(width: number, x: number, y: number): Oklab | null {
  const [cellX, cellY] = [Math.floor(x / CELL_SIZE), Math.floor(y / CELL_SIZE)];
  const arcWidth = width / CELL_SIZE / 2;
  const depth = cellY - Math.round(1 + 6 * Math.sin((Math.PI * (cellX % arcWidth)) / arcWidth));
  if (depth === 0) return CORD_COLOR;
  const edgeDistance = 3.25 - depth / 2.4 - Math.abs((cellX % FLAG_WIDTH) - 3);
  if (depth < 0 || edgeDistance < 0.4) return null;
  const color = FLAG_COLORS[Math.floor(cellX / FLAG_WIDTH) % FLAG_COLORS.length];
  return edgeDistance < 1.2 ? shiftTone(color, -0.14) : color;
}

/** Adds patterns where `details`, from `measureDetail`, is low, two shafts of light, and bunting. */
export function decorateScene(scene: LabImage, details: Float32Array): LabImage {
  const result = createLabImage(scene);
  for (let y = 0, index = 0; y < scene.height; y++) {
    for (let x = 0; x < scene.width; x++, index++) {
      const tone = getPatternTone(scene, details, x, y) + getShaftTone(scene, x, y);
      const color = getBuntingColor(scene.width, x, y) ?? shiftTone(getColor(scene, index), tone);
      setColor(result, index, color);
    }
  }
  return result;
}
