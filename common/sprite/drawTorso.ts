import garmentGrids from './art/garmentGrids.json';
import { CENTER_X, CHEST_Y, SHOULDER_Y, type Body } from './body';
import { Tone } from './colorRamps';
import type { DrawContext } from './drawContext';
import { drawGrid } from './drawGrid';
import type { UpperGarment } from './fittedGarments';
import type { Grid } from './grids';
import { clampValue, interpolateKeyframes, interpolateLinear } from './interpolation';
import { sampleMaterial } from './materials';
import type { Surface } from './surface';

const UPPER_CHEST_Y = 44;
const REFERENCE_WAIST_Y = 52;
const REFERENCE_BODICE_HEM_Y = 53;
const REFERENCE_LINING_TOP_Y = 56;
const REFERENCE_FULL_FLARE_Y = 76;
const LINING_HALF_WIDTH = 8;
const RAISED_COLLARS: UpperGarment['collar'][] = ['shirt', 'polo', 'turtle', 'rollNeck', 'hood'];

/** Returns the half-width of each row from the shoulders to `hemY`. */
function computeHalfWidths(body: Body, garment: UpperGarment, hemY: number): number[] {
  const { ease, flare, isLoose, hasRibbing, sleeveLength } = garment;
  const waistY = body.mapRow(REFERENCE_WAIST_Y);
  const flareRowCount = body.mapRow(REFERENCE_FULL_FLARE_Y) - waistY;
  const halfWidths: number[] = [];
  let maxBodyHalfWidth = 0;
  for (let y = SHOULDER_Y; y <= hemY; y++) {
    const bodyHalfWidth = body.getHalfWidth(y);
    maxBodyHalfWidth = Math.max(maxBodyHalfWidth, bodyHalfWidth);
    let halfWidth = isLoose
      ? Math.max(body.getHalfWidth(Math.min(y, CHEST_Y)) + ease, maxBodyHalfWidth)
      : bodyHalfWidth + ease;
    if (y === SHOULDER_Y) halfWidth = bodyHalfWidth + 1;
    if (flare && y > waistY) {
      const flaredHalfWidth = interpolateLinear(
        body.getHalfWidth(CHEST_Y) + 1,
        maxBodyHalfWidth + 1 + flare,
        clampValue((Math.min(y, hemY - 2) - waistY) / flareRowCount, 0, 1),
      );
      halfWidth = Math.max(bodyHalfWidth + 1, Math.round(flaredHalfWidth));
    }
    if (sleeveLength === 'none' && y <= UPPER_CHEST_Y + 1) {
      const armholeInset = y <= UPPER_CHEST_Y ? 1 : 0;
      halfWidth = Math.min(halfWidth, body.getHalfWidth(UPPER_CHEST_Y) - armholeInset);
    }
    if (hasRibbing && y > hemY - 2 && halfWidth > bodyHalfWidth) halfWidth--;
    halfWidths.push(halfWidth);
  }
  return halfWidths;
}

/** Adds ribbing, the waist seam of a dress and quilting to row `y`. */
function shadeTorsoRow(
  surface: Surface,
  { hasRibbing, isQuilted, skirt }: UpperGarment,
  y: number,
  halfWidth: number,
  hemDistance: number,
): void {
  const right = CENTER_X + halfWidth - 1;
  const shadeRow = (getTone: (x: number) => number, lastX = right): void => {
    for (let x = CENTER_X - halfWidth; x <= lastX; x++) surface.setTone(x, y, getTone(x));
  };
  if (hasRibbing && hemDistance < 2) shadeRow((x) => (x % 2 ? Tone.shade : Tone.base));
  if (hasRibbing && hemDistance === 2) shadeRow(() => Tone.shade);
  if (skirt?.foldCount && hemDistance === 0) shadeRow(() => Tone.shade);
  if (isQuilted && y % 4 === 3) shadeRow(() => Tone.deep);
  if (isQuilted && y % 4 === 0) {
    shadeRow((x) => (x % 8 > 1 && x % 8 < 5 ? Tone.shine : Tone.light), right - 3);
  }
}

function eraseOpening(surface: Surface, y: number, halfWidth: number): void {
  for (let offset = 0; offset + 0.5 < halfWidth; offset++) {
    surface.eraseCell(CENTER_X - 1 - offset, y);
    surface.eraseCell(CENTER_X + offset, y);
  }
}

function drawDetails(context: DrawContext, { details, material }: UpperGarment): void {
  for (const name of details) {
    const grid: Grid & { isSolidOnly?: boolean } = garmentGrids.details[name];
    if (grid.isSolidOnly && material.samplePattern) continue;
    drawGrid(context, grid, material, {
      clipMaterial: material,
      offsetY: grid.y > CHEST_Y + 1 ? context.body.torsoDelta : 0,
    });
  }
}

/** The bodice of a jumpsuit and a top under dungarees end at the waistband. */
function getTorsoHemY({ body, outer, bottom }: DrawContext, garment: UpperGarment): number {
  if (garment.skirt) return body.mapRow(REFERENCE_BODICE_HEM_Y);
  const isTucked = garment.fit || (garment !== outer && bottom?.hasBib);
  return isTucked ? Math.min(garment.hemY, body.waistbandY) : garment.hemY;
}

/** Draws a top, an outer garment or the bodice of a dress, without sleeves and collar. */
export function drawTorso(context: DrawContext, garment: UpperGarment): void {
  const { surface, body } = context;
  const { material, openingByRow } = garment;
  const hemY = getTorsoHemY(context, garment);
  const waistY = body.mapRow(REFERENCE_WAIST_Y);
  computeHalfWidths(body, garment, hemY).forEach((halfWidth, rowIndex) => {
    const y = SHOULDER_Y + rowIndex;
    surface.fillCenteredSpan(material, y, halfWidth, y > UPPER_CHEST_Y ? 3 : 1);
    if (y < waistY || garment.flare) surface.setTone(CENTER_X - halfWidth + 1, y, Tone.light);
    shadeTorsoRow(surface, garment, y, halfWidth, hemY - y);
    if (openingByRow) eraseOpening(surface, y, interpolateKeyframes(openingByRow, y));
  });
  surface.commitOutlinedLayer({
    innerTone: openingByRow ? Tone.outline : Tone.innerOutline,
    isSeam: (materialId) => materialId === material.id,
  });
  drawDetails(context, garment);
}

export function drawCollar(context: DrawContext, { collar, material }: UpperGarment): void {
  drawGrid(context, garmentGrids.collars[collar], material);
}

/** Draws the top's collar. An undershirt fills its opening, and a raised collar lies over it. */
export function drawNeckline(context: DrawContext): void {
  const { top, undershirt } = context;
  if (!undershirt) return drawCollar(context, top);
  const { collar, material } = undershirt;
  drawCollar({ ...context, skin: material }, top);
  drawGrid(context, garmentGrids.collars[collar], material, {
    clipMaterial: RAISED_COLLARS.includes(collar) ? undefined : material,
  });
}

/** Draws the inside of a coat's back, which shows between the legs. */
export function drawLining({ surface, body }: DrawContext, { material, hemY }: UpperGarment): void {
  for (let y = body.mapRow(REFERENCE_LINING_TOP_Y); y < hemY; y++) {
    for (let x = CENTER_X - LINING_HALF_WIDTH; x < CENTER_X + LINING_HALF_WIDTH; x++) {
      surface.setCell(x, y, sampleMaterial(material, x, y) | Tone.deep);
    }
  }
  surface.commitOutlinedLayer();
}
