import accessoryGrids from './art/accessoryGrids.json';
import faceGrids from './art/faceGrids.json';
import hairGrids from './art/hairGrids.json';
import { CENTER_X } from './body';
import { drawAccessory } from './drawAccessories';
import type { DrawContext } from './drawContext';
import { drawBrows, drawEyes, drawLowerFace, drawMouth, drawSkinDetails } from './drawFace';
import { drawHeadPart, getHeadOffset } from './drawHeadPart';
import type { Grid } from './grids';
import { HAIR_PRESETS, type HairPreset } from './headPresets';
import type { Material } from './materials';

const HAT_BAND_HALF_WIDTH = 14;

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
  const { front, tie, hasBareScalp } = getHairPreset(context);
  if (front) drawHairGrid(context, hairGrids.front[front], true);
  if (!front || hasBareScalp) drawHeadPart(context, faceGrids.scalpHighlight, context.skin);
  if (tie) drawHeadPart(context, hairGrids.ties[tie], addHairAccessoryMaterial(context));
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
  drawSkinDetails(context);
  drawBrows(context);
  drawFrontHair(context);
  drawEyes(context);
  drawMouth(context);
  if (traits.hasEarrings) drawHeadPart(context, faceGrids.earrings, skin);
  drawGlasses(context);
  drawHat(context);
}
