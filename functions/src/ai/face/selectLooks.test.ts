import { expect, it } from 'vitest';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../../../../common/sprite/defaultAvatar';
import { avatarTraitsSchema, type AvatarTraits } from '../../../../common/sprite/schemas';
import {
  listDifferingPixels,
  renderAvatar,
} from '../../../../common/sprite/testing/spriteFixtures';
import { selectLooks } from './selectLooks';

const REQUEST = { bodyShape: DEFAULT_BODY_SHAPE, rejectedTraits: [] };

const buildLook = (traits: Partial<AvatarTraits>) => ({ ...DEFAULT_AVATAR_TRAITS, ...traits });
const listStyles = (looks: AvatarTraits[]) => looks.map(({ hairStyle }) => hairStyle);
const LIKELY_LOOKS = (['bob', 'afro', 'bun', 'locs', 'buzz', 'long'] as const).map((hairStyle) =>
  buildLook({ hairStyle }),
);

/** Returns the looks of a first result and of `retryCount` retries. */
function collectLooks(look: AvatarTraits, retryCount: number) {
  const rejectedTraits = selectLooks([look], REQUEST);
  const corrections = { names: [], traits: look };
  for (let index = 0; index < retryCount; index++) {
    rejectedTraits.push(...selectLooks([look], { ...REQUEST, rejectedTraits, corrections }));
  }
  return rejectedTraits;
}

it('returns the three likeliest looks', () => {
  expect(listStyles(selectLooks(LIKELY_LOOKS, REQUEST))).toEqual(['bob', 'afro', 'bun']);
});

it('returns the next three after a retry', () => {
  const rejectedTraits = LIKELY_LOOKS.slice(0, 3);

  const looks = selectLooks(LIKELY_LOOKS, { ...REQUEST, rejectedTraits });

  expect(listStyles(looks)).toEqual(['locs', 'buzz', 'long']);
});

it.each([
  [['small', 'lashed', 'soft'], 'small', []],
  [['small', 'small', 'small'], 'small', ['eyeShape']],
  [['hooded', 'hooded', 'hooded'], 'hooded', []],
] as const)(
  'offers the eyes %j for %s eyes with the corrections %j',
  (expected, eyeShape, names) => {
    const likelyLooks = LIKELY_LOOKS.map((look) => ({ ...look, eyeShape }));
    const corrections = { names: [...names], traits: likelyLooks[0] };

    const looks = selectLooks(likelyLooks, { ...REQUEST, corrections });

    expect(looks.map((look) => look.eyeShape)).toEqual(expected);
  },
);

it('skips a look that differs from the first only in its eyes', () => {
  const [first, ...others] = LIKELY_LOOKS;

  const looks = selectLooks([first, { ...first, eyeShape: 'almond' }, ...others], REQUEST);

  expect(listStyles(looks)).toEqual(['bob', 'afro', 'bun']);
});

it("offers a new photo's likeliest look when only its glasses differ from an earlier result", () => {
  const rejectedTraits = [buildLook({ glasses: 'round' })];

  expect(selectLooks(LIKELY_LOOKS, { ...REQUEST, rejectedTraits })[0].hairStyle).toBe('bob');
});

it('gives every look the corrected traits, a removed one included', () => {
  const likelyLooks = LIKELY_LOOKS.map((look) => ({ ...look, lipstickColor: '#c62c3c' }));
  const traits = buildLook({ hairStyle: 'twists', skinColor: '#51352b' });

  const looks = selectLooks(likelyLooks, {
    ...REQUEST,
    corrections: { names: ['hairStyle', 'skinColor', 'lipstickColor'], traits },
  });

  expect(looks.map((look) => [look.hairStyle, look.skinColor, 'lipstickColor' in look])).toEqual(
    Array(3).fill(['twists', '#51352b', false]),
  );
});

it('varies the face when the hair style and its colour are both corrected', () => {
  const looks = selectLooks(LIKELY_LOOKS, {
    ...REQUEST,
    rejectedTraits: [DEFAULT_AVATAR_TRAITS],
    corrections: { names: ['hairStyle', 'hairColor'], traits: DEFAULT_AVATAR_TRAITS },
  });

  expect(new Set(looks.map((look) => JSON.stringify(look))).size).toBe(3);
});

it('fails, so that the job is refunded, when every trait is corrected', () => {
  const corrections = { names: avatarTraitsSchema.keyof().options, traits: DEFAULT_AVATAR_TRAITS };

  expect(() => selectLooks(LIKELY_LOOKS, { ...REQUEST, corrections })).toThrow(
    expect.objectContaining({ code: 'aiFailed' }),
  );
});

it('varies a single long look into other long styles of the same colour', () => {
  const looks = selectLooks([buildLook({ hairStyle: 'long' })], REQUEST);

  expect(looks.map(({ hairStyle, hairColor }) => [hairStyle.slice(0, 4), hairColor])).toEqual(
    Array(3).fill(['long', DEFAULT_AVATAR_TRAITS.hairColor]),
  );
});

it.each(['bob', 'bald', 'headscarf'] as const)(
  'keeps the looks of %s and three retries apart at a glance',
  (hairStyle) => {
    const sprites = collectLooks(buildLook({ hairStyle }), 3).map((avatarTraits) =>
      renderAvatar({ avatarTraits }),
    );

    const pixelCounts = sprites.flatMap((sprite, index) =>
      sprites.slice(0, index).map((other) => listDifferingPixels(sprite, other).length),
    );
    expect(Math.min(...pixelCounts)).toBeGreaterThanOrEqual(190);
  },
);

it('never takes off a headscarf or changes skin and glasses in ten retries', () => {
  const look = buildLook({ hairStyle: 'headscarf', glasses: 'sun' });

  const summaries = collectLooks(look, 10).map(
    ({ hairStyle, skinColor, glasses }) => `${hairStyle} ${skinColor} ${glasses}`,
  );

  expect(new Set(summaries)).toEqual(new Set(['headscarf #fbd2b2 sun']));
});
