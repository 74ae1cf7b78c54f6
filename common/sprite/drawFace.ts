import faceGrids from './art/faceGrids.json';
import { CENTER_X } from './body';
import type { DrawContext } from './drawContext';
import { drawHeadPart } from './drawHeadPart';
import {
  EXPRESSION_PRESETS,
  EYE_PRESETS,
  FACE_PRESETS,
  LIPSTICK_MOUTHS,
  SMILES_BY_FACIAL_HAIR,
  type EyePreset,
} from './headPresets';

/** The first row of `faceGrids.cheeks` is the highlight of the nose, and the others are blush. */
const NOSE_Y = faceGrids.cheeks.y;
const BLUSH_FILTERS: Record<EyePreset['blush'], (x: number, y: number) => boolean> = {
  full: () => true,
  small: (x, y) => y !== NOSE_Y + 1 && x > 21 && x < 42,
  none: (_, y) => y === NOSE_Y,
};

/** Draws the facial hair, or the blush in its absence. */
export function drawLowerFace(context: DrawContext): void {
  const { traits, skin, hair } = context;
  const { facialHair, eyeShape, faceShape } = traits;
  if (facialHair === 'none') {
    const isVisible = BLUSH_FILTERS[EYE_PRESETS[eyeShape].blush];
    drawHeadPart(context, faceGrids.cheeks, skin, { clipMaterial: skin, isVisible });
    return;
  }
  drawHeadPart(context, faceGrids.facialHair[facialHair], hair, {
    offsetY: FACE_PRESETS[faceShape].mouthOffsetY,
    clipMaterial: facialHair === 'stubble' || facialHair === 'shortBeard' ? skin : undefined,
  });
}

export function drawSkinDetails(context: DrawContext): void {
  const { traits, skin } = context;
  const { freckles, smileLines, foreheadLines } = faceGrids.skinDetails;
  if (traits.hasFreckles) drawHeadPart(context, freckles, skin);
  if (traits.hasForeheadLines) drawHeadPart(context, foreheadLines, skin);
  if (traits.hasSmileLines) {
    const offsetY = FACE_PRESETS[traits.faceShape].mouthOffsetY;
    drawHeadPart(context, smileLines, skin, { offsetY, clipMaterial: skin });
  }
}

/** An expression replaces the brows that go with the eyes, but only moves a chosen shape. */
export function drawBrows(context: DrawContext): void {
  const { traits, hair, surface } = context;
  const { eyebrowShape, eyebrowColor } = traits;
  const eye = EYE_PRESETS[traits.eyeShape];
  const { brows = eye.brows, browOffsetY = 0 } = EXPRESSION_PRESETS[context.expression];
  const material = eyebrowColor
    ? surface.materials.addSolid({ baseColor: eyebrowColor }, 'hair')
    : hair;
  drawHeadPart(context, faceGrids.brows[eyebrowShape ?? brows], material, {
    offsetY: eye.browOffsetY + (eyebrowShape ? browOffsetY : 0),
  });
}

export function drawEyes(context: DrawContext): void {
  const { traits, skin } = context;
  const expression = context.isBlinking ? 'sleepy' : context.expression;
  const preset = {
    ...EXPRESSION_PRESETS[expression],
    ...EYE_PRESETS[traits.eyeShape].eyesByExpression?.[expression],
  };
  const { eyes = traits.eyeShape, rightEye, eyeOffsetY } = preset;
  drawHeadPart(context, faceGrids.eyes[eyes], skin, {
    offsetY: eyeOffsetY,
    isVisible: rightEye && ((x) => x < CENTER_X),
  });
  if (rightEye) drawHeadPart(context, faceGrids.eyes[rightEye], skin);
}

export function drawMouth(context: DrawContext): void {
  const { traits, skin, surface } = context;
  const face = FACE_PRESETS[traits.faceShape];
  const smile = traits.hasGrin ? 'grin' : (SMILES_BY_FACIAL_HAIR[traits.facialHair] ?? face.smile);
  const { mouth = smile } = EXPRESSION_PRESETS[context.expression];
  const options = { offsetY: face.mouthOffsetY };
  if (traits.lipstickColor) {
    const lipstick = surface.materials.addSolid({ baseColor: traits.lipstickColor });
    drawHeadPart(context, faceGrids.lipstickMouths[LIPSTICK_MOUTHS[mouth]], lipstick, options);
  } else {
    drawHeadPart(context, faceGrids.mouths[mouth], skin, options);
  }
}
