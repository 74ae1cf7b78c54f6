import type { Silhouette } from '../../common/sprite/schemas';
import { buildItem, buildOutfit } from '../../tests/support/app/builders';
import { EMPTY_FILTER, filterItems, filterOutfits, sortRecords } from './closetQuery';

const listIds = (records: { id: string }[]) => records.map((record) => record.id);

describe('filterItems', () => {
  const items = [
    buildItem({ id: 'blouse', name: 'Crêpe blouse', colour: 'Cream', notes: 'From Århus' }),
    buildItem({ id: 'jeans', name: 'Levi’s 501 (old)', category: 'bottom', colour: 'Blue' }),
    buildItem({ id: 'scarf', name: 'Weißer Schal', category: 'accessory', colour: null }),
    buildItem({ id: 'tee', name: 'Cafe tee', colour: 'Blue' }),
  ];

  it.each([
    ['CREPE', ['blouse']],
    ['café', ['tee']],
    ['weisser', ['scarf']],
    ["levi's", ['jeans']],
    ['(old', ['jeans']],
    ['arhus', ['blouse']],
    ['blue', ['jeans', 'tee']],
    ['accessories', ['scarf']],
    ['  top   blue ', ['tee']],
    ['null', []],
  ])('searches for "%s"', (searchText, expectedIds) => {
    expect(listIds(filterItems(items, { ...EMPTY_FILTER, searchText }))).toEqual(expectedIds);
  });

  it('combines the category and the color', () => {
    const matches = filterItems(items, { ...EMPTY_FILTER, category: 'top', color: 'Blue' });

    expect(listIds(matches)).toEqual(['tee']);
  });
});

describe('the search vocabulary', () => {
  const buildLook = (silhouette: Silhouette) => ({ silhouette, baseColor: '#f7f7f5' });
  const items = [
    buildItem({
      id: 'trainers',
      name: 'White trainers',
      category: 'shoes',
      colour: 'White',
      appearance: null,
    }),
    buildItem({
      id: 'trousers',
      name: 'Flared trousers',
      category: 'bottom',
      colour: 'Grey',
      appearance: null,
    }),
    buildItem({
      id: 'jeans',
      name: 'Old faithful',
      category: 'bottom',
      colour: 'Blue',
      appearance: buildLook('jeans'),
    }),
    buildItem({
      id: 'tee',
      name: 'Striped tee',
      colour: 'Red',
      appearance: null,
      brand: 'Uniqlo',
      size: 'XL',
    }),
    buildItem({
      id: 'jumper',
      name: 'Wool jumper',
      colour: 'Tan',
      appearance: null,
      tags: ['Cosy'],
      seasons: ['autumn'],
    }),
    buildItem({
      id: 'shirt',
      name: 'Silk shirt',
      colour: 'Cream',
      secondColor: 'Teal',
      appearance: null,
    }),
    buildItem({ id: 'tank', name: 'Tank 白いシャツ', colour: null, appearance: null }),
  ];

  it.each([
    ['sneakers', ['trainers']],
    ['gray', ['trousers']],
    ['pants', ['trousers', 'jeans']],
    ['jeans', ['jeans']],
    ['t-shirt', ['tee']],
    ['T shirts', ['tee']],
    ['tshirt', ['tee']],
    ['tees', ['tee']],
    ['stripes', ['tee']],
    ['sweater', ['jumper']],
    ['blouses', ['shirt']],
    ['red', ['tee']],
    ['tan', ['jumper']],
    ['trou', ['trousers', 'jeans']],
    ['uniqlo xl', ['tee']],
    ['cosy', ['jumper']],
    ['fall', ['jumper']],
    ['teal', ['shirt']],
    ['シャツ', ['tank']],
  ])('finds "%s"', (searchText, expectedIds) => {
    expect(listIds(filterItems(items, { ...EMPTY_FILTER, searchText }))).toEqual(expectedIds);
  });
});

describe('the Filter sheet’s choices', () => {
  const items = [
    buildItem({ id: 'coat', seasons: ['winter'], tags: ['Work'], isFavorite: true }),
    buildItem({ id: 'shorts', seasons: ['summer'], tags: ['Sport'], secondColor: 'Teal' }),
    buildItem({ id: 'jeans', seasons: [] }),
  ];
  const wearSummaries = new Map([['coat', { wearCount: 1, lastWornDate: '2027-01-09' }]]);

  it.each<[Partial<typeof EMPTY_FILTER>, string[]]>([
    [{ seasons: ['winter'] }, ['coat', 'jeans']],
    [{ tags: ['Work', 'Sport'] }, ['coat', 'shorts']],
    [{ tags: ['Work', 'Sport'], seasons: ['summer'] }, ['shorts']],
    [{ color: 'Teal' }, ['shorts']],
    [{ isFavoriteOnly: true }, ['coat']],
    [{ isNeverWornOnly: true }, ['shorts', 'jeans']],
  ])('applies %j', (filter, expectedIds) => {
    expect(listIds(filterItems(items, { ...EMPTY_FILTER, ...filter }, wearSummaries))).toEqual(
      expectedIds,
    );
  });
});

describe('filterOutfits', () => {
  const outfits = [
    buildOutfit({ id: 'gallery', name: 'Gallery day', isFavorite: true }),
    buildOutfit({ id: 'gig', name: 'Gig night', itemIds: ['bomber'] }),
  ];
  const findItems = (itemIds: string[]) => itemIds.map((id) => buildItem({ id, name: id }));

  it('finds an outfit by one of its items', () => {
    const matches = filterOutfits(outfits, { ...EMPTY_FILTER, searchText: 'Bomber' }, findItems);

    expect(listIds(matches)).toEqual(['gig']);
  });

  it('keeps only the favorites', () => {
    const matches = filterOutfits(outfits, { ...EMPTY_FILTER, isFavoriteOnly: true }, findItems);

    expect(listIds(matches)).toEqual(['gallery']);
  });
});

describe('sortRecords', () => {
  const items = [
    buildItem({ id: 'tee-10', name: 'Tee 10', createdAt: 1 }),
    buildItem({ id: 'scarf', name: 'Écharpe', createdAt: 2 }),
    buildItem({ id: 'tee-2', name: 'tee 2', createdAt: 3 }),
    buildItem({ id: 'anorak', name: 'anorak', createdAt: 4 }),
  ];
  const wearSummaries = new Map([
    ['tee-10', { wearCount: 2, lastWornDate: '2027-01-09' }],
    ['scarf', { wearCount: 5, lastWornDate: '2027-01-01' }],
  ]);

  it.each([
    ['newest', ['anorak', 'tee-2', 'scarf', 'tee-10']],
    ['name', ['anorak', 'scarf', 'tee-2', 'tee-10']],
    ['mostWorn', ['scarf', 'tee-10', 'anorak', 'tee-2']],
    ['leastWorn', ['anorak', 'tee-2', 'tee-10', 'scarf']],
  ] as const)('orders by %s', (sortOrder, expectedIds) => {
    expect(listIds(sortRecords(items, sortOrder, wearSummaries))).toEqual(expectedIds);
  });

  it('orders records of the same millisecond by ID', () => {
    const sortedItems = sortRecords([buildItem({ id: 'b' }), buildItem({ id: 'a' })], 'newest');

    expect(listIds(sortedItems)).toEqual(['a', 'b']);
  });
});
