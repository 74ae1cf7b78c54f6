import type { Category } from '../../../common/category';
import { ITEM_COLORS, type ItemColorName } from '../../../common/itemColors';
import type { Pattern, Silhouette } from '../../../common/sprite/schemas';
import { buildItem, buildOutfit } from '../../../tests/support/app/builders';
import type { Item, Season } from '../../../types/records';
import { listDates } from '../../calendarDates';
import { countWears } from '../../closet/wearStatistics';
import { describeUnwornPeriod } from './describeSuggestion';
import { createGarmentProfile } from './garmentProfile';
import { measureMisreadingRisk } from './measureClash';
import type { SuggestionInput } from './scoreItem';
import { suggestOutfits } from './suggestOutfits';

const STRIPES: Pattern = { kind: 'stripes', colors: ['#111111'] };

function buildGarment(
  category: Category,
  colour: ItemColorName,
  silhouette: Silhouette,
  pattern?: Pattern,
) {
  const name = `${colour} ${pattern ? 'striped ' : ''}${silhouette}`;
  const appearance = { silhouette, baseColor: ITEM_COLORS[colour], pattern };
  return buildItem({ id: name, name, category, colour, appearance });
}

const redKnit = buildGarment('top', 'Red', 'knit');
const greyKnit = buildGarment('top', 'Grey', 'knit');
const whiteTee = buildGarment('top', 'White', 'tee');
const jeans = buildGarment('bottom', 'Blue', 'jeans');
const shorts = buildGarment('bottom', 'Beige', 'shorts');
const trainers = buildGarment('shoes', 'White', 'sneaker');
const coat = buildGarment('outer', 'Tan', 'coat');

function listSuggestions(items: Item[], input: Partial<SuggestionInput> = {}) {
  return suggestOutfits({
    items,
    outfits: [],
    wearIndex: countWears([]),
    plannedItemIds: new Set(),
    date: '2027-01-14',
    season: 'winter',
    ...input,
  });
}

function listNames(items: Item[], input?: Partial<SuggestionInput>) {
  return listSuggestions(items, input).map((suggestion) =>
    suggestion.items.map(({ name }) => name),
  );
}

function buildWearIndex(datesByItemId: Record<string, string>) {
  return countWears(
    Object.entries(datesByItemId).map(([id, date]) => ({ date, itemIds: [id], outfitId: null })),
  );
}

it.each([
  ['winter', ['Red knit', 'Blue jeans', 'White sneaker', 'Tan coat']],
  ['summer', ['White tee', 'Beige shorts', 'White sneaker']],
] as const)('dresses for %s', (season, names) => {
  const bottom = season === 'winter' ? [jeans, shorts] : [shorts];

  expect(listNames([redKnit, whiteTee, ...bottom, trainers, coat], { season })).toEqual([names]);
});

it('uses an item of another season when the outfit needs it', () => {
  expect(listNames([whiteTee, jeans])).toEqual([['White tee', 'Blue jeans']]);
});

it('suggests nothing without a bottom or a dress', () => {
  expect(listSuggestions([redKnit, trainers, coat])).toEqual([]);
});

it('leaves out archived items', () => {
  expect(listNames([{ ...redKnit, isArchived: true }, greyKnit, jeans])).toEqual([
    ['Grey knit', 'Blue jeans'],
  ]);
});

it('keeps clashing colors apart', () => {
  const greenSkirt = buildGarment('bottom', 'Green', 'skirt');

  expect(listNames([redKnit, greenSkirt, jeans])).toEqual([['Red knit', 'Blue jeans']]);
});

it('counts the colored panel of a neutral jacket', () => {
  const jacket = buildGarment('outer', 'Black', 'jacket', {
    kind: 'blocks',
    colors: [ITEM_COLORS.Blue],
  });
  const yellowTee = buildGarment('top', 'Yellow', 'tee');

  expect(listNames([yellowTee, jeans, jacket], { season: 'spring' })).toEqual([
    ['Yellow tee', 'Blue jeans'],
  ]);
});

it('keeps two patterns apart', () => {
  const stripedKnit = buildGarment('top', 'White', 'knit', STRIPES);
  const stripedSkirt = buildGarment('bottom', 'Grey', 'skirt', STRIPES);

  expect(listNames([stripedKnit, stripedSkirt, jeans])).toEqual([
    ['White striped knit', 'Blue jeans'],
  ]);
});

it('repeats a jacket in winter rather than offer a blazer', () => {
  const jacket = buildGarment('outer', 'Black', 'jacket');
  const blazer = buildGarment('outer', 'Navy', 'blazer');
  const shirts = (['White', 'Grey', 'Cream'] as const).map((colour) =>
    buildGarment('top', colour, 'shirt'),
  );

  const outerNames = listNames([...shirts, jeans, blazer, jacket]).map((names) => names.at(-1));

  expect(outerNames).toEqual(['Black jacket', 'Black jacket', 'Black jacket']);
});

it('prefers boots in winter', () => {
  const boots = buildGarment('shoes', 'Brown', 'boot');
  const wearIndex = buildWearIndex({ 'Brown boot': '2026-12-14' });

  expect(listNames([greyKnit, jeans, trainers, boots], { wearIndex })[0]).toContain('Brown boot');
});

it('treats olive as a neutral', () => {
  const oliveTrousers = buildGarment('bottom', 'Olive', 'slimTrousers');

  expect(listNames([redKnit, greyKnit, oliveTrousers])).toHaveLength(2);
});

it('keeps a sports jacket off a skirt', () => {
  const skirt = buildGarment('bottom', 'Black', 'skirt');
  const zipJacket = buildGarment('outer', 'Grey', 'zipJacket');

  expect(listNames([whiteTee, skirt, zipJacket], { season: 'spring' })).toEqual([
    ['White tee', 'Black skirt'],
  ]);
});

it('keeps smart pieces off trousers in a vivid color', () => {
  const trousers = buildGarment('bottom', 'Green', 'wideTrousers');
  const formalItems = [
    buildGarment('shoes', 'Black', 'loafer'),
    buildGarment('outer', 'Black', 'blazer'),
  ];

  expect(listNames([whiteTee, trousers, trainers, ...formalItems], { season: 'spring' })).toEqual([
    ['White tee', 'Green wideTrousers', 'White sneaker'],
  ]);
});

it('pairs trousers in a vivid color with a puffer rather than a tailored coat', () => {
  const joggers = buildGarment('bottom', 'Pink', 'slimTrousers');
  const puffer = buildGarment('outer', 'Black', 'puffer');

  for (const date of listDates('2027-01-11', '2027-01-17')) {
    const [names] = listNames([greyKnit, joggers, coat, puffer], { date });

    expect(names).toContain('Black puffer');
  }
});

it('prefers one loud piece to a pattern with a color', () => {
  const stripedKnit = buildGarment('top', 'White', 'knit', STRIPES);
  const redTrousers = buildGarment('bottom', 'Red', 'wideTrousers');
  const wearIndex = buildWearIndex({ 'Blue jeans': '2027-01-06' });

  expect(listNames([stripedKnit, redTrousers, jeans], { wearIndex })[0]).toContain('Blue jeans');
});

describe('on every day of a week', () => {
  const dates = listDates('2027-01-11', '2027-01-17');

  function listLastNames(items: Item[], season: Season) {
    return new Set(dates.flatMap((date) => listNames(items, { date, season })[0].slice(-1)));
  }

  it('leads with a coat in winter rather than a jacket, which may be a misread cardigan', () => {
    const jacket = buildGarment('outer', 'Grey', 'jacket');

    expect(listLastNames([greyKnit, jeans, jacket, coat], 'winter')).toEqual(new Set(['Tan coat']));
  });

  it('leads with long sleeves in spring when there is no outer garment', () => {
    const items = [whiteTee, buildGarment('top', 'White', 'shirt'), jeans];

    const topNames = dates.map((date) => listNames(items, { date, season: 'spring' })[0][0]);

    expect(new Set(topNames)).toEqual(new Set(['White shirt']));
  });

  it('puts no jacket, which may be a misread shirt, over a sweater in spring', () => {
    const sweater = buildGarment('top', 'Grey', 'sweater');
    const jacket = buildGarment('outer', 'Black', 'jacket');

    expect(listLastNames([sweater, jeans, jacket], 'spring')).toEqual(new Set(['Blue jeans']));
  });

  it('keeps a gilet off a tee', () => {
    const gilet = buildGarment('outer', 'Black', 'gilet');

    expect(listLastNames([whiteTee, jeans, gilet], 'spring')).toEqual(new Set(['Blue jeans']));
  });

  it('offers no cap in autumn', () => {
    const cap = buildGarment('accessory', 'Grey', 'cap');

    expect(listLastNames([greyKnit, jeans, cap], 'autumn')).toEqual(new Set(['Blue jeans']));
  });

  it('offers a cap in a season that its owner chose', () => {
    const cap: Item = { ...buildGarment('accessory', 'Grey', 'cap'), seasons: ['autumn'] };

    expect(listLastNames([greyKnit, jeans, cap], 'autumn')).toContain('Grey cap');
  });
});

it.each([
  ['jeans', jeans, 0],
  ['black trousers', buildGarment('bottom', 'Black', 'slimTrousers'), 0],
  [
    'a mid-tone jacket, which may have a missed print',
    buildGarment('outer', 'Brown', 'jacket'),
    0.7,
  ],
])('rates the risk of stripes with %s', (_description, partner, expectedRisk) => {
  const stripedKnit = createGarmentProfile(buildGarment('top', 'White', 'knit', STRIPES));

  expect(measureMisreadingRisk(createGarmentProfile(partner), [stripedKnit])).toBe(expectedRisk);
});

it('leads with a long-unworn item, and says since when', () => {
  const wearIndex = buildWearIndex({
    'Red knit': '2026-10-03',
    'Grey knit': '2027-01-06',
    'Blue jeans': '2027-01-06',
  });

  expect(listSuggestions([greyKnit, redKnit, jeans], { wearIndex })[0].reason).toEqual({
    title: 'Not worn since October',
    detail: 'Your red knit, with the blue jeans',
  });
});

it('puts a top of this week last', () => {
  const wearIndex = buildWearIndex({ 'Red knit': '2027-01-08', 'Grey knit': '2027-01-07' });

  expect(listNames([redKnit, greyKnit, jeans], { wearIndex })[0]).toContain('Grey knit');
});

it('puts a top that is planned for this week last', () => {
  const plannedItemIds = new Set(['Grey knit']);

  expect(listNames([greyKnit, redKnit, jeans], { plannedItemIds })[0]).toContain('Red knit');
});

it('includes a saved outfit that is complete and in season', () => {
  const outfits = [
    buildOutfit({ id: 'summer', itemIds: [whiteTee.id, shorts.id, trainers.id] }),
    buildOutfit({ id: 'incomplete', itemIds: [greyKnit.id, trainers.id] }),
    buildOutfit({ id: 'winter', itemIds: [redKnit.id, jeans.id, trainers.id] }),
  ];

  const suggestions = listSuggestions([redKnit, greyKnit, whiteTee, jeans, shorts, trainers], {
    outfits,
  });

  expect(suggestions.map(({ outfit }) => outfit?.id)).toEqual([undefined, 'winter']);
});

describe('a closet with many equal choices', () => {
  const tops = Array.from({ length: 30 }, (_, index) => ({ ...greyKnit, id: `top-${index}` }));
  const listTopIds = (items: Item[], date: string) =>
    listSuggestions([...items, jeans], { date }).map(({ items: [top] }) => top.id);

  it('gives three different tops', () => {
    expect(new Set(listTopIds(tops, '2027-01-14')).size).toBe(3);
  });

  it('gives the same ones in whatever order the items are loaded', () => {
    expect(listTopIds([...tops].reverse(), '2027-01-14')).toEqual(listTopIds(tops, '2027-01-14'));
  });

  it('gives others on the next day', () => {
    expect(listTopIds(tops, '2027-01-15')).not.toEqual(listTopIds(tops, '2027-01-14'));
  });
});

it.each([
  [undefined, 'Not worn yet'],
  ['2027-01-08', null],
  ['2027-01-07', 'Not worn for 7 days'],
  ['2026-12-20', 'Not worn for 3 weeks'],
  ['2026-01-20', 'Not worn since January 2026'],
])('describes a last wear on %s as %s', (lastWornDate, title) => {
  expect(describeUnwornPeriod(lastWornDate, '2027-01-14')).toBe(title);
});
