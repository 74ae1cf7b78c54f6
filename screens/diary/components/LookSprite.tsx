import React from 'react';
import { SpriteView, type SpriteViewProps } from '../../../components/SpriteView';
import { getLookSpriteConfig, type Look } from '../../../utils/diary/dayLooks';
import { getPosture } from '../../../utils/outfitKinds';
import { SketchView } from '../../components/SketchView';

interface LookSpriteProps extends Omit<SpriteViewProps, 'config' | 'isSketch'> {
  look: Look;
}

/** The sprite of a generated outfit, or else a sketch of the look's items. */
export const LookSprite: React.FC<LookSpriteProps> = ({ look, ...props }) => {
  const { outfit, items } = look;
  const spriteConfig = getLookSpriteConfig(look);
  return spriteConfig ? (
    <SpriteView config={spriteConfig} {...props} />
  ) : (
    <SketchView items={items} posture={outfit ? getPosture(outfit) : undefined} {...props} />
  );
};
