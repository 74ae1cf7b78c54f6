import React from 'react';
import { SpriteView, type SpriteViewProps } from '../../components/SpriteView';
import { useCurrentAvatar } from '../../hooks/useCurrentAvatar';
import type { Item } from '../../types/records';
import { createSketchConfig } from '../../utils/dressUp/sketchConfig';
import { DEFAULT_POSTURE, type Posture } from '../../utils/outfitKinds';

interface SketchViewProps extends Omit<SpriteViewProps, 'config' | 'isSketch'> {
  items: Item[];
  posture?: Posture;
}

/** The current avatar in `items`, as a free sketch on a transparent background. */
export const SketchView: React.FC<SketchViewProps> = ({
  items,
  posture = DEFAULT_POSTURE,
  ...spriteProps
}) => {
  const { avatarTraits, bodyShape } = useCurrentAvatar();
  const config = createSketchConfig({ avatarTraits, bodyShape, ...posture }, items);
  return <SpriteView isSketch config={config} {...spriteProps} />;
};
