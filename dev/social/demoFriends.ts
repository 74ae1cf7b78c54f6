import { DEFAULT_AVATAR_TRAITS } from '../../common/sprite/defaultAvatar';
import type { AvatarTraits } from '../../common/sprite/schemas';
import { DEV_PASSWORD, type DevUser } from '../demo/demoAccounts';

export interface DemoFriend extends DevUser {
  portrait: AvatarTraits;
  /** False leaves this person's request to Mia pending. */
  isAccepted: boolean;
  /** The demo outfits of the shared film snaps, newest first. */
  outfitIds: string[];
  lastSnapAgeMinutes: number;
}

function createDemoFriend(
  displayName: string,
  handle: string,
  traits: Partial<AvatarTraits>,
  outfitIds: string[],
  lastSnapAgeMinutes = 20,
): DemoFriend {
  const name = displayName.toLowerCase();
  return {
    uid: `demo-${name}`,
    email: `${name}@pixdrobe.test`,
    password: DEV_PASSWORD,
    hasDemoData: false,
    handle,
    displayName,
    accountState: { permanentTokens: 50 },
    portrait: { ...DEFAULT_AVATAR_TRAITS, ...traits },
    isAccepted: true,
    outfitIds,
    lastSnapAgeMinutes,
  };
}

export const DEMO_FRIENDS: DemoFriend[] = [
  createDemoFriend(
    'Zuri',
    'zuri_styles',
    {
      skinColor: '#8d5a3b',
      hairStyle: 'boxBraids',
      hairColor: '#3a2a35',
      hasEarrings: true,
      hasGrin: true,
    },
    ['weekend-errands', 'sunday-brunch', 'gig-night'],
  ),
  createDemoFriend(
    'Theo',
    'theo_k',
    {
      skinColor: '#eab890',
      faceShape: 'angular',
      hairStyle: 'quiff',
      eyeShape: 'small',
      facialHair: 'shortBeard',
      glasses: 'thick',
    },
    ['office-monday', 'park-picnic'],
    130,
  ),
  createDemoFriend(
    'Poppy',
    'poppyseed',
    { hairStyle: 'longCurls', hairColor: '#d9692e', hasFreckles: true, eyeColor: '#4f8a5b' },
    [],
  ),
  {
    ...createDemoFriend('Yuna', 'yuna_p', { hairStyle: 'longFringe', hairColor: '#e892c0' }, [
      'dinner-date',
    ]),
    isAccepted: false,
  },
];

/** The captions of the shared snaps, by demo outfit. */
export const DEMO_CAPTIONS: Record<string, string | undefined> = {
  'weekend-errands': 'New hoodie, first outing',
  'gig-night': 'Front row, no regrets',
  'office-monday': 'Big meeting today. Wish me luck',
};
