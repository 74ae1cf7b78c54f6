import { expect, it } from 'vitest';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from './defaultAvatar';
import { renderMotionFrame } from './renderMotionFrame';
import type { AvatarTraits, SpriteConfig } from './schemas';
import { listDifferingPixels, renderAvatar } from './testing/spriteFixtures';

const BALD_TRAITS: AvatarTraits = { ...DEFAULT_AVATAR_TRAITS, hairStyle: 'bald' };

const renderTraits = (traits: object) =>
  renderAvatar({ avatarTraits: { ...BALD_TRAITS, ...traits } });

it.each<Partial<AvatarTraits>>([
  { eyebrowShape: 'bushy' },
  { eyebrowColor: '#e6e1da' },
  { lipstickColor: '#c62c3c' },
  { hasGrin: true },
  { hasFreckles: true },
  { hasSmileLines: true },
  { hasForeheadLines: true },
])('draws the optional trait %j', (traits) => {
  expect(listDifferingPixels(renderTraits({}), renderTraits(traits))).not.toEqual([]);
});

it('closes the eyes in a blink', () => {
  const config: SpriteConfig = {
    avatarTraits: BALD_TRAITS,
    bodyShape: DEFAULT_BODY_SHAPE,
    pose: 'stand',
    expression: 'smile',
    garments: [],
  };

  const frames = [false, true].map((isBlinking) => renderMotionFrame(config, { isBlinking }));

  expect(listDifferingPixels(frames[0], frames[1]).length).toBeGreaterThan(20);
});
