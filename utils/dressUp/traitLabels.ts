import type { AvatarTraits } from '../../common/sprite/schemas';

type ChoiceTraitName = 'hairStyle' | 'faceShape' | 'eyeShape' | 'facialHair' | 'glasses';

export const TRAIT_LABELS: { [Name in ChoiceTraitName]: Record<AvatarTraits[Name], string> } = {
  hairStyle: {
    bob: 'Bob',
    long: 'Long',
    longFringe: 'Long with a fringe',
    short: 'Short',
    parted: 'Parted',
    bun: 'Bun',
    ponytail: 'Ponytail',
    curls: 'Curls',
    afro: 'Afro',
    braids: 'Braids',
    locs: 'Locs',
    buzz: 'Buzz cut',
    bald: 'Bald',
    headscarf: 'Headscarf',
  },
  faceShape: { round: 'Round', angular: 'Angular' },
  eyeShape: { round: 'Round', almond: 'Almond', soft: 'Soft' },
  facialHair: { none: 'None', stubble: 'Stubble', moustache: 'Moustache', beard: 'Beard' },
  glasses: { none: 'None', round: 'Round', sun: 'Shades' },
};
