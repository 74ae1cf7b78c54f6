import { buildItem } from '../../tests/support/app/builders';
import { buildDayOutfit, buildTrip } from '../../tests/support/app/plannerBuilders';
import { runInTimeZone } from '../../tests/support/app/runInTimeZone';
import type { Trip } from '../../types/plannerRecords';
import { listDates } from '../calendarDates';
import { buildDayLooks, createLookResolver } from './dayLooks';
import { describeEntryDays, listPackingEntries, sortTrips, tripDetailsSchema } from './trips';

const ITEMS = [
  buildItem({ id: 'jeans', name: 'Jeans', category: 'bottom' }),
  buildItem({ id: 'tee', name: 'Tee' }),
  buildItem({ id: 'knit', name: 'Knit' }),
  buildItem({ id: 'scarf', name: 'Scarf', category: 'accessory' }),
];

function listRows(trip: Trip, itemIdsByDate: Record<string, string[]>) {
  const plans = Object.entries(itemIdsByDate).map(([date, itemIds]) =>
    buildDayOutfit(date, { itemIds }),
  );
  const dayLooks = buildDayLooks(plans, [], createLookResolver([], ITEMS));
  const findItems = (ids: string[]) => ITEMS.filter(({ id }) => ids.includes(id));
  return listPackingEntries(trip, dayLooks, findItems).map(
    (entry) =>
      `${entry.name}: ${describeEntryDays(entry, trip)}${entry.isPacked ? ', packed' : ''}`,
  );
}

it('lists each item once, with the days that need it', () => {
  const rows = listRows(buildTrip(), {
    '2027-01-20': ['scarf'],
    '2027-01-21': ['tee', 'jeans', 'deleted'],
    '2027-01-24': ['knit', 'jeans'],
  });

  expect(rows).toEqual(['Tee: Thu', 'Knit: Sun', 'Jeans: Thu, Sun']);
});

it('does not repeat an extra that an outfit has', () => {
  const trip = buildTrip({ extraItemIds: ['tee', 'scarf'], extraTexts: ['Passport'] });

  expect(listRows(trip, { '2027-01-21': ['tee'] })).toEqual([
    'Tee: Thu',
    'Scarf: Extra',
    'Passport: Extra',
  ]);
});

it('keeps the ticks of the items that survive a new plan', () => {
  const trip = buildTrip({ packedKeys: ['tee', 'jeans'] });

  expect(listRows(trip, { '2027-01-22': ['knit', 'jeans'] })).toEqual([
    'Knit: Fri',
    'Jeans: Fri, packed',
  ]);
});

it('sorts the next trip first and past trips last', () => {
  const trips = ['2026-05-01', '2027-06-01', '2026-09-01', '2027-02-01'].map((date) =>
    buildTrip({ startDate: date, endDate: date }),
  );

  expect(sortTrips(trips, '2027-01-14').map(({ startDate }) => startDate)).toEqual([
    '2027-02-01',
    '2027-06-01',
    '2026-09-01',
    '2026-05-01',
  ]);
});

it.each([
  [{ name: '  ' }, 'Give your trip a name.'],
  [{ startDate: '', endDate: '' }, 'Tap the first day of your trip, then the last.'],
  [{ endDate: '2027-03-22' }, 'A trip can last up to 60 days.'],
])('refuses %j', (fields, message) => {
  expect(tripDetailsSchema.safeParse(buildTrip(fields)).error?.issues).toMatchObject([{ message }]);
});

it.each([
  ['Europe/London', '2027-03-27', '2027-03-28', '2027-03-29'],
  ['America/Santiago', '2027-09-04', '2027-09-05', '2027-09-06'],
  ['Australia/Sydney', '2027-04-03', '2027-04-04', '2027-04-05'],
])('has every day across the clock change in %s', async (timeZone, ...dates) => {
  expect(await runInTimeZone(timeZone, () => listDates(dates[0], dates[2]))).toEqual(dates);
});
