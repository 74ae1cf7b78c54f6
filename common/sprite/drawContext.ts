import { createBody, type Body } from './body';
import { getFeatureRamps } from './featureColors';
import {
  fitBottomGarment,
  fitUndershirt,
  fitUpperGarment,
  type BottomGarment,
  type UpperGarment,
} from './fittedGarments';
import type { Material } from './materials';
import { resolveOutfit, type Outfit } from './outfit';
import { POSE_RIGS, type PoseRig } from './poses';
import type { AvatarTraits, Expression, SpriteConfig } from './schemas';
import { Surface } from './surface';

/** The surface of one sprite and everything that the drawing functions derive from its config. */
export interface DrawContext {
  surface: Surface;
  traits: AvatarTraits;
  expression: Expression;
  /** Closes the eyes, for one frame of an animation. */
  isBlinking?: boolean;
  body: Body;
  pose: PoseRig;
  outfit: Outfit;
  top: UpperGarment;
  undershirt?: UpperGarment;
  outer?: UpperGarment;
  bottom?: BottomGarment;
  skin: Material;
  hair: Material;
  /** The unshaded colours of eyes, lips, jewellery and effects. */
  features: Material;
}

const MAX_STRAIGHT_SKIRT_ANKLE_OFFSET = 1;

function limitStance(pose: PoseRig): PoseRig {
  const ankleOffsets = pose.ankleOffsets.map((offset) =>
    Math.min(MAX_STRAIGHT_SKIRT_ANKLE_OFFSET, offset),
  );
  return { ...pose, ankleOffsets };
}

export function createDrawContext(config: SpriteConfig): DrawContext {
  const { skinColor, hairColor, eyeColor } = config.avatarTraits;
  const surface = new Surface();
  const { materials } = surface;
  const body = createBody(config.bodyShape);
  const outfit = resolveOutfit(config.garments);
  const top = fitUpperGarment(materials, body, outfit.top);
  const bottom = outfit.bottom && fitBottomGarment(materials, body, outfit.bottom);
  const hasStraightSkirt = (top.skirt ?? bottom?.skirt)?.foldCount === 0;
  const pose = POSE_RIGS[config.pose];
  return {
    surface,
    traits: config.avatarTraits,
    expression: config.expression,
    body,
    pose: hasStraightSkirt ? limitStance(pose) : pose,
    outfit,
    top,
    undershirt: outfit.undershirt && fitUndershirt(materials, body, outfit.undershirt, top),
    outer: outfit.outer && fitUpperGarment(materials, body, outfit.outer),
    bottom,
    skin: materials.addSolid({ baseColor: skinColor }, 'skin'),
    hair: materials.addSolid({ baseColor: hairColor }, 'hair'),
    features: materials.addRamps(getFeatureRamps(skinColor, hairColor, eyeColor)),
  };
}
