import React from 'react';
import { DEFAULT_BODY_SHAPE } from '../../../common/sprite/defaultAvatar';
import type { AvatarTraits } from '../../../common/sprite/schemas';
import { SpriteView } from '../../../components/SpriteView';

const SCALES = { head: 1, face: 2 };

interface HeadViewProps {
  traits: AvatarTraits;
  crop: keyof typeof SCALES;
}

/** The thumbnail of a look or of a touch-up option. */
export const HeadView: React.FC<HeadViewProps> = ({ traits, crop }) => (
  <SpriteView
    isDeferred
    crop={crop}
    scale={SCALES[crop]}
    config={{
      avatarTraits: traits,
      bodyShape: DEFAULT_BODY_SHAPE,
      pose: 'stand',
      expression: 'smile',
      garments: [],
    }}
  />
);
