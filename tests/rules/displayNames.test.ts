import { afterAll, expect, it } from 'vitest';
import { displayNameSchema } from '../../common/displayName';
import { DEFAULT_AVATAR_TRAITS } from '../../common/sprite/defaultAvatar';
import { createRulesEnvironment, isAllowed } from '../support/server/rulesEnvironment';

const { getClient, cleanUp } = await createRulesEnvironment({
  'profiles/owner': { handle: 'mia', displayName: 'mia', portrait: null },
  'profiles/legacy': { handle: 'noor', displayName: '\u202ENoor', portrait: null },
});
afterAll(cleanUp);

const saveName = (displayName: string) =>
  isAllowed(getClient('owner').doc('profiles/owner').update({ displayName }));

it.each([`Mia ${'🌸'.repeat(14)}`, '🩷'.repeat(30), '👩\u200D🎤', 'نور', 'می\u200Cنا', 'Zoë'])(
  'accepts %j in the form and in the rules',
  async (name) => {
    expect(displayNameSchema.parse(name)).toBe(name);
    expect(await saveName(name)).toBe(true);
  },
);

it.each(['🌸'.repeat(31), '\u200B\u200D', '\u3164', '\u2800 \u2800', '\u00A0', '\uFE0F'])(
  'refuses %j in the form and in the rules',
  async (name) => {
    expect(displayNameSchema.safeParse(name).success).toBe(false);
    expect(await saveName(name)).toBe(false);
  },
);

it.each(['\u202EMia', 'Mia\u2067', 'Mia\n'])(
  'cleans %j in the form and refuses it in the rules',
  async (name) => {
    expect(displayNameSchema.parse(name)).toBe('Mia');
    expect(await saveName(name)).toBe(false);
  },
);

it('lets a user whose stored name is invalid change their portrait', async () => {
  const profile = getClient('legacy').doc('profiles/legacy');

  expect(await isAllowed(profile.update({ portrait: DEFAULT_AVATAR_TRAITS }))).toBe(true);
});
