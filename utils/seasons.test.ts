import { getSeason, suggestSeasons, suitsSeason } from './seasons';

const SHORTS = {
  name: 'Beach pair',
  category: 'bottom',
  appearance: { silhouette: 'shorts', baseColor: '#D5BF9A' },
} as const;

it.each([
  ['2027-02-28', 'GB', 'winter'],
  ['2027-03-01', 'GB', 'spring'],
  ['2027-11-30', 'US', 'autumn'],
  ['2027-12-01', null, 'winter'],
  ['2027-01-14', 'AU', 'summer'],
  ['2027-10-14', 'AR', 'spring'],
  ['2027-01-14', 'SG', 'summer'],
])('places %s in region %s in %s', (date, regionCode, season) => {
  expect(getSeason(date, regionCode)).toBe(season);
});

it.each([
  ['none', ['spring', 'summer']],
  ['short', ['spring', 'summer', 'autumn']],
  ['long', []],
] as const)('suggests the seasons of a shirt with sleeveLength %s', (sleeveLength, seasons) => {
  const appearance = { silhouette: 'shirt', baseColor: '#FFFFFF', sleeveLength } as const;

  expect(suggestSeasons({ name: 'Oxford', category: 'top', appearance })).toEqual(seasons);
});

it('keeps shorts out of winter', () => {
  expect(suitsSeason(SHORTS, 'winter')).toBe(false);
});

it('prefers the seasons that the owner chose', () => {
  expect(suitsSeason({ ...SHORTS, seasons: ['winter'] }, 'winter')).toBe(true);
});

it('matches every season when the owner cleared the seasons', () => {
  expect(suitsSeason({ ...SHORTS, seasons: [] }, 'winter')).toBe(true);
});

it.each([
  ['Denim SHORTS', 'bottom', ['summer']],
  ['Flip flops', 'shoes', ['summer']],
  ['Boot-cut trousers', 'bottom', []],
] as const)('suggests the seasons of "%s" from its name', (name, category, seasons) => {
  expect(suggestSeasons({ name, category, appearance: null })).toEqual(seasons);
});
