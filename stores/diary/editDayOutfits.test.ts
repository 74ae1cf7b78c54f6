import { buildItem, buildSnap } from '../../tests/support/app/builders';
import { createTestDevice, type TestDevice } from '../../tests/support/app/createTestDevice';
import { buildDayOutfit } from '../../tests/support/app/plannerBuilders';
import { runInTimeZone } from '../../tests/support/app/runInTimeZone';
import { countWears, listWears } from '../../utils/closet/wearStatistics';
import { NO_WORN_OUTFIT } from '../../utils/diary/wornOutfits';
import { linkOrSaveOutfit, removeDayOutfit, saveDayOutfit } from './editDayOutfits';
import { editSnap } from './editSnap';

const wearItems = (...itemIds: string[]) => ({ ...NO_WORN_OUTFIT, itemIds });

function readWearCounts(device: TestDevice) {
  const wears = listWears(device.listRecords('snaps'), device.listRecords('dayOutfits'));
  return Object.fromEntries(
    [...countWears(wears).byItemId].map(([id, summary]) => [id, summary.wearCount]),
  );
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 14, 12), advanceTimers: true }));

it('counts the wears of a week with plans, edits and days without a photo', async () => {
  const device = createTestDevice({
    snaps: [
      buildSnap({ id: 'monday', date: '2027-01-11', itemIds: ['tee', 'jeans'] }),
      buildSnap({ id: 'misdated', date: '2027-01-11', itemIds: ['knit', 'jeans'] }),
    ],
    dayOutfits: [buildDayOutfit('2027-01-09', { itemIds: ['dress'] })],
  });
  const session = device.startSession();

  await editSnap(session, 'misdated', {
    date: '2027-01-10',
    wornOutfit: wearItems('knit', 'jeans'),
  });
  await saveDayOutfit(session, '2027-01-11', wearItems('tee', 'jeans'));
  await saveDayOutfit(session, '2027-01-12', wearItems('shirt', 'skirt'));
  await saveDayOutfit(session, '2027-01-12', wearItems('knit', 'skirt'));
  await saveDayOutfit(session, '2027-01-13', wearItems('dress'));
  await removeDayOutfit(session, '2027-01-13');
  await saveDayOutfit(session, '2027-01-16', wearItems('tee', 'skirt'));

  expect(readWearCounts(device)).toEqual({ jeans: 2, knit: 2, skirt: 1, tee: 1 });
});

it.each([
  ['Europe/London', 'planned'],
  ['Pacific/Pago_Pago', 'planned'],
  ['Pacific/Kiritimati', 'worn'],
])('stores 15 January, at noon UTC on the 14th in %s, as %s', async (timeZone, status) => {
  const device = createTestDevice();

  await runInTimeZone(timeZone, () =>
    saveDayOutfit(device.startSession(), '2027-01-15', wearItems('tee')),
  );

  expect(device.listRecords('dayOutfits')).toMatchObject([{ id: '2027-01-15', status }]);
});

it('corrects the photos of a replaced outfit, but not its films', async () => {
  const snaps = [
    buildSnap({ id: 'photo', itemIds: ['tee'] }),
    buildSnap({ id: 'film', mode: 'aiFilm', itemIds: ['tee'] }),
    buildSnap({ id: 'other-outfit', itemIds: ['dress'] }),
  ];
  const device = createTestDevice({ snaps });

  await saveDayOutfit(device.startSession(), '2027-01-10', wearItems('knit'), wearItems('tee'));

  expect(device.listRecords('snaps').map(({ itemIds }) => itemIds)).toEqual([
    ['knit'],
    ['tee'],
    ['dress'],
  ]);
});

it('corrects a logged day through its only snap', async () => {
  const device = createTestDevice({
    snaps: [buildSnap({ itemIds: ['tee'] })],
    dayOutfits: [buildDayOutfit('2027-01-10', { status: 'worn', itemIds: ['tee'] })],
  });

  await editSnap(device.startSession(), 'snap-1', {
    date: '2027-01-10',
    wornOutfit: wearItems('knit'),
  });

  expect(readWearCounts(device)).toEqual({ knit: 1 });
});

it('undoes a removal', async () => {
  const plan = buildDayOutfit('2027-01-20', { itemIds: ['tee'] });
  const device = createTestDevice({ dayOutfits: [plan] });
  const undoRemoval = await removeDayOutfit(device.startSession(), '2027-01-20');

  await undoRemoval();

  expect(device.listRecords('dayOutfits')).toMatchObject([plan]);
});

it('saves the same items as one combination', async () => {
  const device = createTestDevice({
    items: [buildItem({ id: 'tee' }), buildItem({ id: 'jeans' })],
  });
  const session = device.startSession();

  await linkOrSaveOutfit(session, wearItems('tee', 'jeans'));
  await linkOrSaveOutfit(session, wearItems('jeans', 'tee'));

  expect(device.listRecords('outfits')).toHaveLength(1);
});
