import { describe, expect, it } from 'vitest';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from './defaultAvatar';
import type { AvatarTraits } from './schemas';
import { listDifferingPixels, renderAvatar } from './testing/spriteFixtures';
import { listTraitVariations } from './traitVariations';
import { varyTraits } from './varyTraits';

const TRAITS = DEFAULT_AVATAR_TRAITS;

function countChangedPixels(first: AvatarTraits, second: AvatarTraits) {
  const sprites = [first, second].map((avatarTraits) => renderAvatar({ avatarTraits }));
  return listDifferingPixels(sprites[0], sprites[1]).length;
}

describe('varyTraits', () => {
  it('returns traits whose picture was not rejected', () => {
    expect(varyTraits(TRAITS, DEFAULT_BODY_SHAPE, [{ ...TRAITS, hairStyle: 'afro' }])).toBe(TRAITS);
  });

  it.each([
    ['an undrawn trait', { glassesColor: '#000000' }],
    ['an imperceptible colour difference', { hairColor: '#7b4531' }],
  ])('varies traits that differ from a rejected entry only by %s', (_, change) => {
    const variation = varyTraits(TRAITS, DEFAULT_BODY_SHAPE, [{ ...TRAITS, ...change }]);
    expect(countChangedPixels(variation, TRAITS)).toBeGreaterThanOrEqual(24);
  });

  it('returns the same variation for the same arguments', () => {
    const computeVariation = () => varyTraits(TRAITS, DEFAULT_BODY_SHAPE, [TRAITS]);
    expect(computeVariation()).toEqual(computeVariation());
  });

  it('keeps long hair long and in its colour over the first retries', () => {
    const traits: AvatarTraits = { ...TRAITS, hairStyle: 'long' };
    const rejectedTraits = [traits];
    while (rejectedTraits.length < 5) {
      const variation = varyTraits(traits, DEFAULT_BODY_SHAPE, rejectedTraits);
      expect(['long', 'longFringe']).toContain(variation.hairStyle);
      expect(variation.hairColor).toBe(traits.hairColor);
      rejectedTraits.push(variation);
    }
  });

  it.each(['bob', 'bald', 'headscarf'] as const)(
    'finds a new picture for %s with sunglasses after 200 rejections',
    (hairStyle) => {
      const traits: AvatarTraits = { ...TRAITS, hairStyle, glasses: 'sun' };
      const rejectedTraits = listTraitVariations(traits).slice(0, 200);
      const variation = varyTraits(traits, DEFAULT_BODY_SHAPE, rejectedTraits);
      const sprite = renderAvatar({ avatarTraits: variation });
      const counts = rejectedTraits.map(
        (avatarTraits) => listDifferingPixels(sprite, renderAvatar({ avatarTraits })).length,
      );
      expect(Math.min(...counts)).toBeGreaterThanOrEqual(24);
    },
  );
});

describe('listTraitVariations', () => {
  it.each(['bob', 'bald', 'headscarf'] as const)(
    'never changes skin, glasses, facial hair or the wearing of a headscarf for %s',
    (hairStyle) => {
      const traits: AvatarTraits = { ...TRAITS, hairStyle, glasses: 'round', facialHair: 'beard' };
      const getIdentity = ({
        skinColor,
        glasses,
        glassesColor,
        facialHair,
        hairStyle,
      }: AvatarTraits) =>
        [skinColor, glasses, glassesColor, facialHair, hairStyle === 'headscarf'].join();
      expect(new Set(listTraitVariations(traits).map(getIdentity))).toEqual(
        new Set([getIdentity(traits)]),
      );
    },
  );
});
