import garmentGrids from './art/garmentGrids.json';
import { CENTER_X } from './body';
import { Tone } from './colorRamps';
import { getLegSpan, type Span } from './drawBody';
import type { DrawContext } from './drawContext';
import { drawGrid } from './drawGrid';
import type { BottomGarment } from './fittedGarments';
import { SIDES } from './poses';
import type { LegFit, SkirtPreset } from './presets/presetTypes';
import type { Surface } from './surface';

const BIB_HALF_WIDTH = 6;
const UNOUTLINED_BIB = { ...garmentGrids.details.bib, autoOutline: false };

/** `progress` runs from 0 at the waistband to 1 at the hem. Odd folds start lower. */
function shadeSkirtFolds(
  surface: Surface,
  y: number,
  halfWidth: number,
  foldCount: number,
  progress: number,
): void {
  for (let foldIndex = 1; foldIndex < foldCount; foldIndex++) {
    if (foldIndex % 2 === 1 && progress < 0.35) continue;
    const x = Math.floor(CENTER_X + ((foldIndex / foldCount) * 2 - 1) * halfWidth);
    surface.setTone(x, y, progress > 0.8 ? Tone.deep : Tone.shade);
    if (progress > 0.55 && surface.getTone(x + 1, y) === Tone.base) {
      surface.setTone(x + 1, y, foldCount < 6 ? Tone.shade : Tone.light);
    }
  }
}

/** Draws a skirt, or the lower part of a dress. */
export function drawSkirt(
  { surface, body }: DrawContext,
  { material, hemY }: BottomGarment,
  skirt: SkirtPreset,
): void {
  const topY = body.mapRow(skirt.topY);
  const waistHalfWidth = body.getHalfWidth(topY);
  const flare = body.getHalfWidth(body.hipY) - waistHalfWidth + skirt.flare;
  for (let y = topY; y <= hemY; y++) {
    const progress = (y - topY) / (hemY - topY);
    const bellHalfWidth = Math.round(waistHalfWidth + flare * Math.min(1, progress * 1.15) ** 0.72);
    const hemInset = y === hemY && skirt.foldCount > 0 ? 2 : 0;
    const halfWidth = Math.max(bellHalfWidth, body.getHalfWidth(y)) - hemInset;
    surface.fillCenteredSpan(material, y, halfWidth, 3);
    if (y > topY + 2 && !material.samplePattern) {
      shadeSkirtFolds(surface, y, waistHalfWidth + 1 + flare * progress, skirt.foldCount, progress);
    }
  }
  surface.commitOutlinedLayer();
}

/** Adds the crease, the thigh highlight, the knee folds and the cuff to row `y` of one leg. */
function shadeTrouserRow(
  { surface, body }: DrawContext,
  { fit, hasCuff, hemY }: BottomGarment,
  y: number,
  { left, right }: Span,
): void {
  const cuffTopY = hemY - 2;
  if (fit === 'wide' && !hasCuff) {
    const creaseX = (left + right) >> 1;
    if (y < cuffTopY) surface.setTone(creaseX - 1, y, Tone.light);
    if (y < cuffTopY && y > body.crotchY + 2) surface.setTone(creaseX, y, Tone.shade);
  } else if (y < body.kneeY - 2) {
    surface.setTone(left + 2, y, Tone.light);
  } else if (fit === 'slim' && (y === body.kneeY || y === body.kneeY + 6)) {
    surface.setTone(right - 1, y, Tone.shade);
    surface.setTone(right - 2, y, Tone.shade);
  }
  if (!hasCuff || y < cuffTopY) return;
  for (let x = left; x <= right; x++) {
    const cuffTone = x === right ? Tone.base : Tone.light;
    surface.setTone(x, y, y === cuffTopY ? Tone.shade : cuffTone);
  }
}

export function drawTrousers(context: DrawContext, garment: BottomGarment, fit: LegFit): void {
  const { surface, body } = context;
  const { material } = garment;
  const hemY = Math.max(body.crotchY + 3, garment.hemY + (fit === 'wide' ? 1 : 0));
  const trousers = { ...garment, hemY };
  for (let y = body.waistbandY; y < body.crotchY; y++) {
    surface.fillCenteredSpan(material, y, body.getHalfWidth(y), 2);
  }
  for (const side of SIDES) {
    for (let y = body.crotchY; y <= hemY; y++) {
      // The last four rows are equal, which keeps the hem square.
      const span = getLegSpan(context, side, Math.min(y, hemY - 3), fit);
      surface.fillSpan(material, y, span.left, span.right, span.right - span.left > 5 ? 2 : 1);
      if (!material.samplePattern) shadeTrouserRow(context, trousers, y, span);
    }
  }
  surface.commitOutlinedLayer();
  if (fit === 'skin') return;
  drawGrid(context, garmentGrids.details.trouserFront, material, {
    clipMaterial: material,
    offsetY: 1 + body.torsoDelta,
  });
}

/** Draws the bib and the straps of dungarees, down to the waistband. */
export function drawBib(context: DrawContext): void {
  const { surface, body, bottom } = context;
  if (!bottom?.hasBib) return;
  drawGrid(context, garmentGrids.details.bib, bottom.material, {
    isVisible: (_, y) => y <= body.waistbandY,
  });
  if (bottom.material.samplePattern) {
    // Only a clipped grid follows the pattern.
    drawGrid(context, UNOUTLINED_BIB, bottom.material, { clipMaterial: bottom.material });
  }
  // Replaces the outline between the bib and the trousers.
  surface.fillCenteredSpan(bottom.material, body.waistbandY + 1, BIB_HALF_WIDTH, 2);
  surface.commitLayer(false);
}
