import { buildItem, buildOutfit, buildSnap, SPRITE_CONFIG } from '../../tests/support/app/builders';
import { buildDayOutfit } from '../../tests/support/app/plannerBuilders';
import type { DayOutfit } from '../../types/plannerRecords';
import type { Snap } from '../../types/records';
import { buildDayLooks, createLookResolver, getLookName, getLookSpriteConfig } from './dayLooks';

const DATE = '2027-01-10';
const OLD_OUTFIT = { outfitId: 'outfit-1', outfitName: 'Old name', itemIds: ['tee'] };
const resolveLook = createLookResolver(
  [buildOutfit({ name: 'New name', itemIds: ['tee', 'jeans'] })],
  [buildItem({ id: 'tee' }), buildItem({ id: 'jeans' })],
);

function getLook(dayOutfit: DayOutfit, snaps: Snap[] = []) {
  return buildDayLooks([dayOutfit], snaps, resolveLook).get(DATE)!;
}

it('lets a plan follow the edits of its outfit', () => {
  expect(getLook(buildDayOutfit(DATE, OLD_OUTFIT)).wornOutfit.itemIds).toEqual(['tee', 'jeans']);
});

it('keeps the items of a wear, under the current name of its outfit', () => {
  const { wornOutfit } = getLook(buildDayOutfit(DATE, { ...OLD_OUTFIT, status: 'worn' }));

  expect(wornOutfit).toMatchObject({ outfitName: 'New name', itemIds: ['tee'] });
});

it.each([
  [['tee'], null],
  [['tee', 'jeans'], SPRITE_CONFIG],
  [['tee', 'jeans', 'deleted'], SPRITE_CONFIG],
])('draws a wear of %j with its outfit’s picture only if that shows them', (itemIds, expected) => {
  const look = getLook(buildDayOutfit(DATE, { ...OLD_OUTFIT, itemIds, status: 'worn' }));

  expect(getLookSpriteConfig(look)).toEqual(expected);
});

it('prefers the outfit of a snap to the plan', () => {
  const look = getLook(buildDayOutfit(DATE, OLD_OUTFIT), [buildSnap({ itemIds: ['jeans'] })]);

  expect(look).toMatchObject({ status: 'worn', wornOutfit: { itemIds: ['jeans'] } });
});

it('keeps the plan open after a snap without an outfit', () => {
  expect(getLook(buildDayOutfit(DATE, OLD_OUTFIT), [buildSnap()]).status).toBe('planned');
});

it.each([
  [['tee'], 'Yellow tee'],
  [['tee', 'jeans', 'deleted'], 'Yellow tee look'],
  [['deleted'], '1 deleted item'],
])('names the loose items %j "%s"', (itemIds, name) => {
  expect(getLookName(getLook(buildDayOutfit(DATE, { itemIds })))).toBe(name);
});
