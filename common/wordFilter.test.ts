import { expect, it } from 'vitest';
import { displayNameSchema } from './displayName';
import { profileSchema } from './profile';
import { maskOffensiveWords } from './wordFilter';

it.each([
  ['fucking cold', '****ing cold'],
  ['Sh1t day 🌧', '**** day 🌧'],
  ['🌧 bullshit!', '🌧 bull****!'],
  ['bitches', '*****es'],
])('masks "%s" as "%s"', (text, expectedText) => {
  expect(maskOffensiveWords(text)).toBe(expectedText);
});

it.each([
  'Fukuda',
  'Shital',
  'Analise',
  'Fu Kai',
  'Dickies and a cummerbund',
  'Pussy bow blouse',
  'Sexy cocktail dress',
])('keeps "%s"', (text) => {
  expect(maskOffensiveWords(text)).toBe(text);
});

it('refuses an offensive display name', () => {
  expect(displayNameSchema.safeParse('Shit Head').error?.issues[0].message).toBe(
    'Choose a name without offensive words.',
  );
});

it('masks an offensive display name that is already stored', () => {
  const profile = { handle: 'mia', displayName: 'Shit Head', portrait: null };

  expect(profileSchema.parse(profile).displayName).toBe('**** Head');
});
