import accessoryGrids from './art/accessoryGrids.json';
import faceGrids from './art/faceGrids.json';
import hairGrids from './art/hairGrids.json';
import { CENTER_X } from './body';
import { drawAccessory } from './drawAccessories';
import type { DrawContext } from './drawContext';
import { drawGrid, type GridOptions } from './drawGrid';
import type { Grid } from './grids';
import {
  EXPRESSION_PRESETS,
  FACE_PRESETS,
  HAIR_PRESETS,
  SMILES_BY_FACIAL_HAIR,
  type HairPreset,
} from './headPresets';
import type { Material } from './materials';

const HAT_BAND_HALF_WIDTH = 14;

function getHeadOffset({ pose, traits }: DrawContext, extraOffsetY = 0): GridOptions {
  const [offsetX, offsetY] = pose.headOffset;
  return { offsetX, offsetY: offsetY + FACE_PRESETS[traits.faceShape].headOffsetY + extraOffsetY };
}

/** Draws `grid` relative to the head; `options.offsetY` is added to the head's offset. */
function drawHeadPart(
  context: DrawContext,
  grid: Grid,
  material: Material,
  options: GridOptions = {},
): void {
  drawGrid(context, grid, material, { ...options, ...getHeadOffset(context, options.offsetY) });
}

function getHairPreset({ traits, outfit }: DrawContext): HairPreset {
  const preset = HAIR_PRESETS[traits.hairStyle];
  return (outfit.hat && preset.underHat) ?? preset;
}

function addHairAccessoryMaterial({ surface, traits }: DrawContext): Material {
  return surface.materials.addSolid({ baseColor: traits.hairAccessoryColor });
}

/** Under a hat, hair is clipped at the band and widens below it. */
function drawHairGrid(context: DrawContext, grid: Grid, hasShadow: boolean): void {
  const { hat } = context.outfit;
  const bandY = hat && accessoryGrids.hats[hat.silhouette].hairClipY;
  const isVisible =
    bandY === undefined
      ? undefined
      : (x: number, y: number): boolean =>
          y >= bandY &&
          Math.abs(x + 0.5 - CENTER_X) < HAT_BAND_HALF_WIDTH + 2.6 * Math.sqrt(y - bandY);
  const { isFabric } = getHairPreset(context);
  const material = isFabric ? addHairAccessoryMaterial(context) : context.hair;
  drawHeadPart(context, grid, material, { hasShadow, isVisible });
}

export function drawBackHair(context: DrawContext): void {
  const { back } = getHairPreset(context);
  if (back) drawHairGrid(context, hairGrids.back[back], false);
}

function drawFrontHair(context: DrawContext): void {
  const { front, tie } = getHairPreset(context);
  if (front) drawHairGrid(context, hairGrids.front[front], true);
  else drawHeadPart(context, faceGrids.scalpHighlight, context.skin);
  if (tie) drawHeadPart(context, hairGrids.ties[tie], addHairAccessoryMaterial(context));
}

/** Draws the facial hair, or the blush in its absence. */
function drawLowerFace(context: DrawContext): void {
  const { traits, skin, hair } = context;
  if (traits.facialHair === 'none') {
    // Soft eyes take a smaller blush.
    const isVisible = (x: number, y: number): boolean =>
      traits.eyeShape !== 'soft' || (y !== 31 && x > 21 && x < 42);
    drawHeadPart(context, faceGrids.cheeks, skin, { clipMaterial: skin, isVisible });
    return;
  }
  drawHeadPart(context, faceGrids.facialHair[traits.facialHair], hair, {
    offsetY: FACE_PRESETS[traits.faceShape].mouthOffsetY,
    clipMaterial: traits.facialHair === 'stubble' ? skin : undefined,
  });
}

function drawBrows(context: DrawContext): void {
  const restingBrows = context.traits.eyeShape === 'soft' ? 'straight' : 'neutral';
  const { brows = restingBrows } = EXPRESSION_PRESETS[context.expression];
  drawHeadPart(context, faceGrids.brows[brows], context.hair);
}

function drawEyes(context: DrawContext): void {
  const { traits, skin } = context;
  const { eyes = traits.eyeShape, rightEye, eyeOffsetY } = EXPRESSION_PRESETS[context.expression];
  drawHeadPart(context, faceGrids.eyes[eyes], skin, {
    offsetY: eyeOffsetY,
    isVisible: rightEye && ((x) => x < CENTER_X),
  });
  if (rightEye) drawHeadPart(context, faceGrids.eyes[rightEye], skin);
}

function drawMouth(context: DrawContext): void {
  const { traits, skin } = context;
  const face = FACE_PRESETS[traits.faceShape];
  const smile = SMILES_BY_FACIAL_HAIR[traits.facialHair] ?? face.smile;
  const { mouth = smile } = EXPRESSION_PRESETS[context.expression];
  drawHeadPart(context, faceGrids.mouths[mouth], skin, { offsetY: face.mouthOffsetY });
}

/** Glasses of the outfit replace those of the traits. */
function drawGlasses(context: DrawContext): void {
  const { traits, outfit, surface } = context;
  const wornStyle = outfit.glasses?.silhouette === 'sunglasses' ? 'sun' : 'round';
  const style = outfit.glasses ? wornStyle : traits.glasses;
  if (style === 'none') return;
  const baseColor = outfit.glasses?.baseColor ?? traits.glassesColor;
  drawHeadPart(context, accessoryGrids.glasses[style], surface.materials.addSolid({ baseColor }));
}

function drawHat(context: DrawContext): void {
  const { hat } = context.outfit;
  if (!hat) return;
  const offset = getHeadOffset(context, getHairPreset(context).hatOffsetY);
  drawAccessory(context, accessoryGrids.hats[hat.silhouette], hat, offset);
}

/** Draws everything on the head except the back hair. */
export function drawHead(context: DrawContext): void {
  const { traits, skin } = context;
  drawHeadPart(context, faceGrids.heads[traits.faceShape], skin, { hasShadow: true });
  drawLowerFace(context);
  drawBrows(context);
  drawFrontHair(context);
  drawEyes(context);
  drawMouth(context);
  if (traits.hasEarrings) drawHeadPart(context, faceGrids.earrings, skin);
  drawGlasses(context);
  drawHat(context);
}
