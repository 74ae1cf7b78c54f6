import { buildItem, buildSnap } from '../../tests/support/app/builders';
import { buildDayOutfit } from '../../tests/support/app/plannerBuilders';
import type { DayOutfit } from '../../types/plannerRecords';
import { buildDayLooks, createLookResolver } from './dayLooks';
import { collectPosterDays, getWeekStartDate, listWeekLooks, splitIntoRows } from './posterLooks';
import { groupSnapsByDate } from './snapLists';

const resolveLook = createLookResolver([], [buildItem({ id: 'tee' })]);

function buildDay(date: string, status: DayOutfit['status'], itemId = 'tee'): DayOutfit {
  return buildDayOutfit(date, { status, itemIds: [itemId] });
}

describe('getWeekStartDate', () => {
  it.each([
    [1, '2027-01-04'],
    [0, '2027-01-10'],
  ])('starts the week of Sunday 10 January on weekday %i', (firstWeekday, expectedDate) => {
    expect(getWeekStartDate('2027-01-10', firstWeekday)).toBe(expectedDate);
  });
});

describe('listWeekLooks', () => {
  it('skips plans, looks of deleted items and other weeks', () => {
    const days = [
      buildDay('2027-01-04', 'planned'),
      buildDay('2027-01-05', 'worn', 'deleted'),
      buildDay('2027-01-10', 'worn'),
      buildDay('2027-01-11', 'worn'),
    ];

    const looks = listWeekLooks(buildDayLooks(days, [], resolveLook), '2027-01-04');

    expect(looks.map(({ date }) => date)).toEqual(['2027-01-10']);
  });
});

describe('splitIntoRows', () => {
  it.each([
    [3, [3, 0]],
    [4, [2, 2]],
    [7, [3, 4]],
  ])('splits %i looks', (lookCount, expectedLengths) => {
    const rows = splitIntoRows(Array.from({ length: lookCount }));

    expect(rows.map((row) => row.length)).toEqual(expectedLengths);
  });
});

describe('collectPosterDays', () => {
  const snaps = [
    buildSnap({ id: 'private', date: '2027-01-10', visibility: 'private', createdAt: 2 }),
    buildSnap({ id: 'shared', date: '2027-01-10', visibility: 'friends', createdAt: 1 }),
  ];

  it.each([
    [false, ['shared']],
    [true, ['private', 'shared']],
  ])('lists the snaps for includesPrivate %s', (includesPrivate, expectedIds) => {
    const days = collectPosterDays('2027-01', groupSnapsByDate(snaps), new Map(), includesPrivate);

    expect(days.get('2027-01-10')?.snaps.map(({ id }) => id)).toEqual(expectedIds);
  });
});
