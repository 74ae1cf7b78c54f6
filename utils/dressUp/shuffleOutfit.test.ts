import { nat, noBias, sample } from 'fast-check';
import type { Category } from '../../common/category';
import { buildItem } from '../../tests/support/app/builders';
import type { Item } from '../../types/records';
import { shuffleOutfit, type ShuffleInput } from './shuffleOutfit';

const buildPlainItem = (id: string, category: Category) => buildItem({ id, category });
const buildHighContrastItem = (id: string, category: Category) =>
  buildItem({
    id,
    category,
    appearance: {
      silhouette: 'tee',
      baseColor: '#ffffff',
      pattern: { kind: 'stripes', colors: ['#000000'], texture: 'stripes' },
    },
  });

const tee = buildPlainItem('tee', 'top');
const jeans = buildPlainItem('jeans', 'bottom');
const dress = buildPlainItem('dress', 'dress');
const boots = buildPlainItem('boots', 'shoes');

/** Returns the sorted item IDs of a shuffle, joined by spaces. */
function runShuffle(closetItems: Item[], input: Partial<ShuffleInput>) {
  const outfit = shuffleOutfit({
    closetItems,
    currentItems: [],
    lockedItems: [],
    getLastWornDate: () => undefined,
    today: '2027-01-10',
    season: 'spring',
    getRandom: () => 0,
    ...input,
  });
  return outfit
    .map(({ id }) => id)
    .sort()
    .join(' ');
}

/** Lists the distinct results of 200 seeded shuffles. */
function listOutcomes(closetItems: Item[], input: Partial<ShuffleInput> = {}) {
  const percentages = sample(noBias(nat(99)), { seed: 1, numRuns: 2000 });
  const getRandom = () => percentages.pop()! / 100;
  const outcomes = Array.from({ length: 200 }, () =>
    runShuffle(closetItems, { ...input, getRandom }),
  );
  return [...new Set(outcomes)].sort();
}

describe('shuffleOutfit', () => {
  it('wears shoes with either a dress or a top and a bottom', () => {
    expect(listOutcomes([tee, jeans, dress, boots])).toEqual(['boots dress', 'boots jeans tee']);
  });

  it('wears the dress when a top would have no bottom', () => {
    expect(listOutcomes([tee, dress])).toEqual(['dress']);
  });

  it('adds an outer layer only sometimes', () => {
    expect(listOutcomes([dress, buildPlainItem('coat', 'outer')])).toEqual(['coat dress', 'dress']);
  });

  it.each([
    [tee, 'jeans tee'],
    [jeans, 'jeans tee'],
    [dress, 'dress'],
  ])('completes the locked item %#', (lockedItem, expectedOutcome) => {
    const outcomes = listOutcomes([tee, jeans, dress], { lockedItems: [lockedItem] });

    expect(outcomes).toEqual([expectedOutcome]);
  });

  it('adds the only cap 25 times in 100', () => {
    const closetItems = [dress, buildPlainItem('cap', 'accessory')];

    const outcomes = Array.from({ length: 100 }, (_, index) =>
      runShuffle(closetItems, { getRandom: () => index / 100 }),
    );

    expect(outcomes.filter((outcome) => outcome === 'cap dress')).toHaveLength(25);
  });

  it('leaves out items of another season', () => {
    const coat = buildPlainItem('coat', 'outer');
    const winterItems = [dress, coat, { ...tee, id: 'knit' }].map((item): Item => ({
      ...item,
      seasons: ['winter'],
    }));

    expect(listOutcomes([tee, jeans, ...winterItems])).toEqual(['jeans tee']);
  });

  it('picks shoes of another season when there are no others', () => {
    expect(listOutcomes([dress, { ...boots, seasons: ['winter'] }])).toEqual(['boots dress']);
  });

  it('leaves out archived items', () => {
    expect(listOutcomes([tee, jeans, { ...dress, isArchived: true }])).toEqual(['jeans tee']);
  });

  it('picks a plain top when every bottom is high-contrast', () => {
    const closetItems = [
      tee,
      buildHighContrastItem('stripes', 'top'),
      buildHighContrastItem('plaid', 'bottom'),
    ];

    expect(listOutcomes(closetItems)).toEqual(['plaid tee']);
  });

  it('adds no high-contrast item to a locked high-contrast one', () => {
    const coat = buildHighContrastItem('coat', 'outer');
    const closetItems = [coat, tee, jeans, buildHighContrastItem('floral', 'dress')];

    expect(listOutcomes(closetItems, { lockedItems: [coat] })).toEqual(['coat jeans tee']);
  });

  it('accepts two high-contrast items when nothing else completes the outfit', () => {
    const closetItems = [
      buildHighContrastItem('stripes', 'top'),
      buildHighContrastItem('plaid', 'bottom'),
    ];

    expect(listOutcomes(closetItems)).toEqual(['plaid stripes']);
  });

  it('picks an item worn yesterday 6 times in 100 against an unworn one', () => {
    const closetItems = [boots, buildPlainItem('loafers', 'shoes')];
    const getLastWornDate = (itemId: string) => (itemId === 'boots' ? '2027-01-09' : undefined);

    const outcomes = Array.from({ length: 100 }, (_, index) =>
      runShuffle(closetItems, { getLastWornDate, getRandom: () => (index + 0.5) / 100 }),
    );

    expect(outcomes.filter((outcome) => outcome === 'boots')).toHaveLength(6);
  });

  it('returns nothing for an empty closet', () => {
    expect(listOutcomes([])).toEqual(['']);
  });
});
