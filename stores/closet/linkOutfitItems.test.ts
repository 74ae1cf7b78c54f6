import { buildOutfit, buildSnap } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { buildDayOutfit } from '../../tests/support/app/plannerBuilders';
import { linkOutfitItems } from './linkOutfitItems';

const WORN_OUTFIT = { outfitId: 'outfit-1', outfitName: 'Gallery day', itemIds: [] };

it('links the items in the outfit and in its earlier wears', async () => {
  const device = createTestDevice({
    outfits: [buildOutfit()],
    snaps: [buildSnap(WORN_OUTFIT)],
    dayOutfits: [buildDayOutfit('2027-01-10', { ...WORN_OUTFIT, status: 'worn' })],
  });

  await linkOutfitItems(device.startSession(), 'outfit-1', ['tee']);

  expect(device.listRecords('outfits')).toMatchObject([{ itemIds: ['tee'] }]);
  expect(device.listRecords('snaps')).toMatchObject([{ itemIds: ['tee'] }]);
  expect(device.listRecords('dayOutfits')).toMatchObject([{ itemIds: ['tee'] }]);
});

it.each([
  ['without the outfit', buildSnap()],
  ['of other items', buildSnap({ ...WORN_OUTFIT, itemIds: ['knit'] })],
])('does not change a snap %s', async (_description, snap) => {
  const device = createTestDevice({ outfits: [buildOutfit()], snaps: [snap] });

  await linkOutfitItems(device.startSession(), 'outfit-1', ['tee']);

  expect(device.listRecords('snaps')).toEqual([snap]);
});
