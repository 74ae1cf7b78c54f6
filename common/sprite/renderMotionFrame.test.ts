import { describe, expect, it } from 'vitest';
import type { RgbaImage } from '../rgbaImage';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from './defaultAvatar';
import { renderMotionFrame } from './renderMotionFrame';
import { renderSprite } from './renderSprite';
import type { SpriteConfig } from './schemas';
import { cropImage } from './spriteCrops';

const CONFIG: SpriteConfig = {
  avatarTraits: DEFAULT_AVATAR_TRAITS,
  bodyShape: DEFAULT_BODY_SHAPE,
  pose: 'hips',
  expression: 'smile',
  garments: [{ category: 'bag', appearance: { silhouette: 'handbag', baseColor: '#8a5a2c' } }],
};

const QUADRANTS = {
  upperLeft: { x: 0, y: 0 },
  upperRight: { x: 32, y: 0 },
  lowerLeft: { x: 0, y: 48 },
  lowerRight: { x: 32, y: 48 },
};

function listChangedQuadrants(frame: RgbaImage): string[] {
  const still = renderSprite(CONFIG);
  return Object.entries(QUADRANTS).flatMap(([name, corner]) => {
    const [first, second] = [still, frame].map((image) =>
      cropImage(image, { ...corner, width: 32, height: 48 }).data.join(),
    );
    return first === second ? [] : name;
  });
}

describe('renderMotionFrame', () => {
  it('changes only the face in a blink', () => {
    expect(listChangedQuadrants(renderMotionFrame(CONFIG, { isBlinking: true }))).toEqual([
      'upperLeft',
      'upperRight',
    ]);
  });

  it('leaves the other arm and its bag in place in a wave', () => {
    expect(listChangedQuadrants(renderMotionFrame(CONFIG, { waveOffsetX: -3 }))).toEqual([
      'upperLeft',
      'lowerLeft',
    ]);
  });
});
