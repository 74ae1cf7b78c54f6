import { buildItem, buildOutfit, buildSnap } from '../../tests/support/app/builders';
import { calculatePercentage, calculateStatistics, countStreakDays } from './closetStatistics';
import { countWears } from './wearStatistics';

const DIARY = {
  items: [
    buildItem({ id: 'jeans', colour: 'Blue', price: 60 }),
    buildItem({ id: 'tee', colour: 'White', price: 10 }),
    buildItem({ id: 'coat', colour: 'Blue', price: 200, createdAt: 2 }),
    buildItem({ id: 'hat', colour: null, createdAt: 1 }),
    buildItem({ id: 'boots', colour: 'Black', createdAt: 3 }),
    buildItem({ id: 'archived-knit', colour: 'Red', isArchived: true }),
    buildItem({ id: 'archived-bag', colour: 'Red', isArchived: true }),
  ],
  outfits: [buildOutfit({ id: 'casual' }), buildOutfit({ id: 'party' })],
  wears: [
    buildSnap({ date: '2027-01-10', outfitId: 'casual', itemIds: ['jeans', 'tee'] }),
    buildSnap({ date: '2027-01-05', itemIds: ['jeans', 'archived-knit', 'deleted-scarf'] }),
    buildSnap({ date: '2027-01-08', outfitId: 'casual', itemIds: ['jeans', 'tee'] }),
    buildSnap({ date: '2027-01-09' }),
    buildSnap({ date: '2027-01-10', outfitId: 'casual', itemIds: ['jeans', 'tee'] }),
  ],
};

describe('countWears', () => {
  it('counts one wear per item and day', () => {
    expect(Object.fromEntries(countWears(DIARY.wears).byItemId)).toEqual({
      jeans: { wearCount: 3, lastWornDate: '2027-01-10' },
      tee: { wearCount: 2, lastWornDate: '2027-01-10' },
      'archived-knit': { wearCount: 1, lastWornDate: '2027-01-05' },
      'deleted-scarf': { wearCount: 1, lastWornDate: '2027-01-05' },
    });
  });

  it('counts one wear per outfit and day', () => {
    expect(Object.fromEntries(countWears(DIARY.wears).byOutfitId)).toEqual({
      casual: { wearCount: 2, lastWornDate: '2027-01-10' },
    });
  });
});

describe('calculateStatistics', () => {
  const statistics = calculateStatistics(DIARY, '2027-01-10');

  it('summarizes the closet without its archived items', () => {
    expect(statistics).toMatchObject({
      itemCount: 5,
      outfitCount: 2,
      wornPercentage: 40,
      streakDayCount: 3,
    });
  });

  it('ranks archived items but not deleted ones', () => {
    expect(statistics.mostWornItems).toMatchObject([
      { record: { id: 'jeans' }, wearCount: 3 },
      { record: { id: 'tee' }, wearCount: 2 },
      { record: { id: 'archived-knit' }, wearCount: 1 },
    ]);
  });

  it('ranks only the outfits that were worn', () => {
    expect(statistics.mostWornOutfits).toMatchObject([{ record: { id: 'casual' }, wearCount: 2 }]);
  });

  it('lists the never worn items, oldest first', () => {
    expect(statistics.neverWornItems.map((item) => item.id)).toEqual(['hat', 'coat', 'boots']);
  });

  it('divides the price of each worn item by its wears', () => {
    expect(statistics.itemCosts).toMatchObject([
      { record: { id: 'tee' }, costPerWear: 5 },
      { record: { id: 'jeans' }, costPerWear: 20 },
    ]);
  });

  it('counts the colors', () => {
    expect(statistics.colorCounts).toEqual([
      { colorName: 'Blue', itemCount: 2 },
      { colorName: 'Black', itemCount: 1 },
      { colorName: 'White', itemCount: 1 },
    ]);
  });
});

describe('countStreakDays', () => {
  const wears = [{ date: '2026-12-29' }, { date: '2026-12-31' }, { date: '2027-01-01' }];

  it.each([
    ['2027-01-01', 2],
    ['2027-01-02', 2],
    ['2027-01-03', 0],
  ])('on %s counts %d days', (todayDate, dayCount) => {
    expect(countStreakDays(wears, todayDate)).toBe(dayCount);
  });
});

describe('calculatePercentage', () => {
  it.each([
    [0, 0, 0],
    [1, 300, 1],
    [299, 300, 99],
    [300, 300, 100],
  ])('gives %d of %d as %d', (count, totalCount, percentage) => {
    expect(calculatePercentage(count, totalCount)).toBe(percentage);
  });
});

describe('a period of 30 days', () => {
  const items = [buildItem({ id: 'coat', price: 90 }), buildItem({ id: 'tee', price: null })];
  const wears = [
    { date: '2026-12-12', itemIds: ['coat'], outfitId: null },
    { date: '2026-12-13', itemIds: ['tee'], outfitId: null },
  ];
  const statistics = calculateStatistics({ items, outfits: [], wears }, '2027-01-11', 30);

  it('ranks only the wears within it', () => {
    expect(statistics.mostWornItems.map(({ record }) => record.id)).toEqual(['tee']);
  });

  it('leaves the cost per wear on all time', () => {
    expect(statistics.itemCosts).toMatchObject([{ costPerWear: 90 }]);
  });
});

it('values the closet without its archived items', () => {
  const items = [
    buildItem({ price: 90 }),
    buildItem({ price: 9.5 }),
    buildItem({ price: 40, isArchived: true }),
  ];

  expect(calculateStatistics({ items, outfits: [], wears: [] }, '2027-01-11').totalPrice).toBe(
    99.5,
  );
});
