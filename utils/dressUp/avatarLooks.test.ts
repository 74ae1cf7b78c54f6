import { DEFAULT_AVATAR_TRAITS } from '../../common/sprite/defaultAvatar';
import { collectCorrections, touchUpLook } from './avatarLooks';

const LOOKS = (['bob', 'afro', 'bun'] as const).map((hairStyle) => ({
  ...DEFAULT_AVATAR_TRAITS,
  hairStyle,
}));
const UNTOUCHED = { looks: LOOKS, lookIndex: 1 };

describe('touchUpLook', () => {
  it('changes a trait that the looks share in all of them', () => {
    const { looks } = touchUpLook(LOOKS, UNTOUCHED, { ...LOOKS[1], skinColor: '#51352b' });

    expect(looks.map(({ skinColor }) => skinColor)).toEqual(['#51352b', '#51352b', '#51352b']);
  });

  it('changes a trait in which the looks differ only in the selected one', () => {
    const { looks } = touchUpLook(LOOKS, UNTOUCHED, { ...LOOKS[1], hairStyle: 'locs' });

    expect(looks.map(({ hairStyle }) => hairStyle)).toEqual(['bob', 'locs', 'bun']);
  });
});

describe('collectCorrections', () => {
  it('does not count the choice of a look', () => {
    expect(collectCorrections(LOOKS, UNTOUCHED, undefined).names).toEqual([]);
  });

  it('keeps the corrections of an earlier retry', () => {
    const earlierCorrections = { names: ['glasses' as const], traits: DEFAULT_AVATAR_TRAITS };

    expect(collectCorrections(LOOKS, UNTOUCHED, earlierCorrections).names).toEqual(['glasses']);
  });

  it('keeps a touch-up of a look that is not selected', () => {
    const looks = [{ ...LOOKS[0], hairStyle: 'locs' as const }, LOOKS[1], LOOKS[2]];

    expect(collectCorrections(LOOKS, { looks, lookIndex: 1 }, undefined)).toMatchObject({
      names: ['hairStyle'],
      traits: { hairStyle: 'locs' },
    });
  });

  it('prefers the touch-up of the selected look', () => {
    const looks = (['locs', 'twists', 'bun'] as const).map((hairStyle) => ({
      ...LOOKS[0],
      hairStyle,
    }));

    const { traits } = collectCorrections(LOOKS, { looks, lookIndex: 1 }, undefined);

    expect(traits.hairStyle).toBe('twists');
  });
});
