import { describe, expect, it } from 'vitest';
import { hairStyleSchema } from '../../../../common/sprite/schemas';
import { SKIN_COLORS } from '../../../../common/sprite/palettes';
import { nameColor } from '../../../../common/garments/nameColor';
import { CANVAS_SIZE_PX } from './faceCanvas';
import { HAIR_STYLE_PROFILES } from './hairStyleProfiles';
import { listLikelyLooks } from './listLikelyLooks';
import { parseTraitOutput, type TraitProbabilities } from './traitProbabilities';

type PartialProbabilities = {
  [Trait in keyof TraitProbabilities]?: Partial<TraitProbabilities[Trait]>;
};

const PLAIN_FACE: PartialProbabilities = {
  hairLength: { short: 1 },
  hairTexture: { straight: 1 },
  fringe: { no: 1 },
  facialHair: { none: 1 },
};

/** A class that is not given has probability 0. The whole canvas has the colour `rgb`. */
function listLooks(given: PartialProbabilities, rgb = [40, 30, 30]) {
  const probabilities = parseTraitOutput(new Float32Array(100));
  for (const [trait, classes] of Object.entries({ ...PLAIN_FACE, ...given })) {
    Object.assign(probabilities[trait as keyof TraitProbabilities], classes);
  }
  const data = Buffer.alloc(CANVAS_SIZE_PX ** 2 * 3, Buffer.from(rgb));
  const canvas = { data, width: CANVAS_SIZE_PX, height: CANVAS_SIZE_PX };
  return listLikelyLooks({ probabilities, canvas });
}

const listStyles = (given: PartialProbabilities) =>
  listLooks(given).map(({ hairStyle }) => hairStyle);

describe('hair', () => {
  it.each<[string, PartialProbabilities]>([
    ['boxBraids', { hairLength: { long: 1 }, hairTexture: { braids: 1 } }],
    ['locs', { hairLength: { shoulder: 1 }, hairTexture: { braids: 1 } }],
    ['shortCoils', { hairTexture: { coily: 1 } }],
    ['afroPuff', { hairLength: { tied: 1 }, hairTexture: { coily: 1 } }],
    ['longFringe', { hairLength: { long: 1 }, fringe: { yes: 1 } }],
    ['sidePart', { hairFront: { side: 1 } }],
    ['slickedBack', { hairFront: { back: 1 } }],
    ['lowPonytail', { hairLength: { tied: 0.9, short: 0.1 } }],
  ])('draws %s first for %j', (hairStyle, given) => {
    expect(listStyles(given)[0]).toBe(hairStyle);
  });

  it('offers the second likeliest length in the second look', () => {
    const styles = listStyles({
      hairLength: { long: 0.7, shoulder: 0.3 },
      hairFront: { center: 1 },
    });

    expect(styles.slice(0, 2)).toEqual(['longStraight', 'shoulderStraight']);
  });

  it('offers short hair before a ponytail when both are plausible', () => {
    const styles = listStyles({ hairLength: { tied: 0.7, short: 0.3 }, hairFront: { back: 1 } });

    expect(styles.slice(0, 2)).toEqual(['slickedBack', 'lowPonytail']);
  });

  it('offers braids in the third look when they are only possible', () => {
    const styles = listStyles({
      hairLength: { long: 1 },
      hairTexture: { straight: 0.5, wavy: 0.3, braids: 0.2 },
    });

    expect(styles.indexOf('boxBraids')).toBe(2);
  });

  it('has a profile for every style but the coverings', () => {
    const unprofiledStyles = hairStyleSchema.options.filter(
      (name) => !(name in HAIR_STYLE_PROFILES),
    );

    expect(unprofiledStyles).toEqual(['headscarf', 'turban']);
  });

  it('keeps black hair black in front of a pale wall', () => {
    const [look] = listLooks({ hairColor: { black: 1 } }, [200, 200, 200]);

    expect(nameColor(look.hairColor)).toBe('Black');
  });

  it('gives dyed hair its measured colour', () => {
    const [look] = listLooks({ hairColor: { dyed: 1 } }, [40, 150, 70]);

    expect(nameColor(look.hairColor)).toBe('Green');
  });
});

describe('a headscarf', () => {
  it('has its measured colour', () => {
    const [look] = listLooks({ headCovering: { headscarf: 1 } }, [200, 40, 50]);

    expect(nameColor(look.hairAccessoryColor)).toBe('Red');
  });

  it.each([
    ['White', [185, 194, 215]],
    ['White', [190, 190, 188]],
    ['Blue', [140, 185, 230]],
    ['Beige', [215, 195, 170]],
    ['Grey', [130, 130, 132]],
  ])('is %s when it measures %j', (colorName, rgb) => {
    const [look] = listLooks({ headCovering: { headscarf: 1 } }, rgb);

    expect(nameColor(look.hairAccessoryColor)).toBe(colorName);
  });

  it('is in every look when it is certain', () => {
    const given = { headCovering: { headscarf: 0.9 }, scarf: { draped: 0.3, wrap: 0.7 } };

    expect(listStyles(given)).toEqual(['turban', 'headscarf']);
  });

  it('is the third look when it is only possible', () => {
    expect(listStyles({ headCovering: { headscarf: 0.2 } }).indexOf('headscarf')).toBe(2);
  });
});

it.each([
  [{ 1: 1 }, [235, 195, 175], '#ffe3d0'],
  [{ 5: 1 }, [70, 45, 35], '#51352b'],
])('draws the skin tone %j, measured %j, as %s in every look', (skinTone, rgb, skinColor) => {
  expect(new Set(listLooks({ skinTone }, rgb).map((look) => look.skinColor))).toEqual(
    new Set([skinColor]),
  );
});

it.each([
  ['Sienna', { 2: 0.7, 3: 0.3 }, [95, 65, 50]],
  ['Honey', { 2: 0.7, 3: 0.3 }, [205, 160, 130]],
  ['Peach', { 1: 1 }, [95, 65, 50]],
])('draws %s skin for the tone %j, measured %j', (colorName, skinTone, rgb) => {
  const [look] = listLooks({ skinTone }, rgb);

  expect(SKIN_COLORS.find(({ color }) => color === look.skinColor)?.name).toBe(colorName);
});

it.each<PartialProbabilities>([
  { hairLength: { long: 1 }, lipstick: { yes: 1 }, earrings: { yes: 1 } },
  { facialHair: { beard: 1 }, wrinkles: { yes: 1 } },
])('infers neither eyes nor face shape from %j', (given) => {
  expect(listLooks(given)[0]).toMatchObject({ eyeShape: 'small', faceShape: 'oval' });
});

it('draws the kind of beard and of frame', () => {
  const [look] = listLooks({
    facialHair: { beard: 1 },
    beard: { goatee: 1 },
    glasses: { clear: 1 },
    frame: { thick: 1 },
  });

  expect(look).toMatchObject({ facialHair: 'goatee', glasses: 'thick' });
});
