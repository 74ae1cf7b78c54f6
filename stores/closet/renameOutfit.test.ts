import { buildOutfit, buildSnap } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { buildDayOutfit } from '../../tests/support/app/plannerBuilders';
import { renameOutfit } from './renameOutfit';

it('renames the outfit in its snaps and days', async () => {
  const wornOutfit = { outfitId: 'outfit-1', outfitName: 'Gallery day' };
  const device = createTestDevice({
    outfits: [buildOutfit()],
    snaps: [buildSnap(wornOutfit), buildSnap({ id: 'other' })],
    dayOutfits: [buildDayOutfit('2027-01-10', wornOutfit)],
  });

  await renameOutfit(device.startSession(), 'outfit-1', 'Museum day');

  const records = [...device.listRecords('snaps'), ...device.listRecords('dayOutfits')];
  expect(records.map(({ outfitName }) => outfitName)).toEqual(['Museum day', null, 'Museum day']);
});
