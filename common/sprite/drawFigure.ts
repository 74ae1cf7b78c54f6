import poseGrids from './art/poseGrids.json';
import {
  drawBackpack,
  drawBelt,
  drawCrossbodyBag,
  drawHeldBag,
  drawNeckwear,
  drawScarf,
} from './drawAccessories';
import { drawBareArm, drawCuff, drawHand, drawSleeve } from './drawArms';
import { drawBody, drawShoes } from './drawBody';
import { drawBib, drawSkirt, drawTrousers } from './drawBottoms';
import type { DrawContext } from './drawContext';
import { drawGrid } from './drawGrid';
import { drawBackHair, drawHead } from './drawHead';
import { drawCollar, drawLining, drawNeckline, drawTorso } from './drawTorso';
import type { UpperGarment } from './fittedGarments';
import { EXPRESSION_PRESETS } from './headPresets';
import { SIDES } from './poses';
import { SLEEVE_ARC_LENGTHS } from './presets/garmentLengths';

/** Returns the garments whose sleeves show, innermost first. */
function listSleevedGarments({ undershirt, top, outer }: DrawContext): UpperGarment[] {
  const garments: UpperGarment[] = [];
  let coveredLength = 0;
  for (const garment of [outer, top, undershirt]) {
    if (!garment || SLEEVE_ARC_LENGTHS[garment.sleeveLength] <= coveredLength) continue;
    coveredLength = SLEEVE_ARC_LENGTHS[garment.sleeveLength];
    garments.unshift(garment);
  }
  return garments;
}

function drawLowerBody(context: DrawContext): void {
  const { top, bottom, outfit } = context;
  drawBody(context);
  drawShoes(context);
  if (top.skirt) drawSkirt(context, top, top.skirt);
  if (top.fit) drawTrousers(context, top, top.fit);
  if (bottom?.skirt) drawSkirt(context, bottom, bottom.skirt);
  if (bottom?.fit) {
    drawTrousers(context, bottom, bottom.fit);
    // Narrow trousers are tucked into boots.
    const hasBoots = ['boot', 'kneeBoot'].includes(outfit.shoes.silhouette);
    if (hasBoots && bottom.fit !== 'wide') drawShoes(context);
  }
}

function drawUpperBody(context: DrawContext, sleevedGarments: UpperGarment[]): void {
  const { undershirt, top, outer, pose } = context;
  if (sleevedGarments[0]?.sleeveLength !== 'long') {
    for (const side of SIDES) drawBareArm(context, side);
  }
  if (undershirt) drawTorso(context, undershirt);
  drawTorso(context, top);
  drawBib(context);
  drawBelt(context);
  if (outer) {
    drawNeckline(context);
    drawNeckwear(context);
    drawTorso(context, outer);
  }
  drawHeldBag(context);
  for (const side of SIDES) {
    if (!pose.arms[side].isFront) drawHand(context, side);
    for (const garment of sleevedGarments) drawSleeve(context, side, garment);
  }
  if (outer) {
    drawCollar(context, outer);
    if (top.collar === 'hood') drawCollar(context, top);
  } else {
    drawNeckline(context);
    drawNeckwear(context);
  }
  drawBackpack(context, 'strap');
  drawCrossbodyBag(context);
  drawScarf(context);
}

function drawFrontHands(context: DrawContext, longestSleeved?: UpperGarment): void {
  const { pose, skin } = context;
  if (pose.joinedHands) {
    drawGrid(context, poseGrids.hands[pose.joinedHands], skin, { hasShadow: true });
    return;
  }
  for (const side of SIDES) {
    if (!pose.arms[side].isFront) continue;
    drawHand(context, side);
    if (longestSleeved?.sleeveLength === 'long') drawCuff(context, side, longestSleeved);
  }
}

function drawEffects(context: DrawContext): void {
  const effects = context.pose.effects ?? EXPRESSION_PRESETS[context.expression].effects ?? [];
  for (const { name, x, y } of effects) {
    drawGrid(context, poseGrids.effects[name], context.skin, { offsetX: x, offsetY: y });
  }
}

/** Draws all layers onto `context.surface`, from back to front. */
export function drawFigure(context: DrawContext): void {
  const sleevedGarments = listSleevedGarments(context);
  drawBackpack(context, 'body');
  drawBackHair(context);
  if (context.outer?.flare) drawLining(context, context.outer);
  drawLowerBody(context);
  drawUpperBody(context, sleevedGarments);
  drawHead(context);
  drawFrontHands(context, sleevedGarments[0]);
  drawEffects(context);
}
