import { buildDayOutfit } from '../../tests/support/app/plannerBuilders';
import { runInTimeZone } from '../../tests/support/app/runInTimeZone';
import { listReminders } from './listReminders';
import { buildDayLooks, createLookResolver } from '../../utils/diary/dayLooks';

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 2, 26, 12) }));

function listTimes(time: string, loggedDates: string[] = []) {
  return runInTimeZone('Europe/London', () =>
    listReminders(time, new Set(loggedDates), new Map()).map(({ deliveryTime }) =>
      new Date(deliveryTime).toISOString().slice(5, 16),
    ),
  );
}

it('keeps the clock time when summer time starts', async () => {
  expect((await listTimes('08:00')).slice(0, 2)).toEqual(['03-27T08:00', '03-28T07:00']);
});

it('skips a logged day', async () => {
  expect((await listTimes('20:00', ['2027-03-26']))[0]).toBe('03-27T20:00');
});

it('names the plan of the day', () => {
  const plan = buildDayOutfit('2027-03-29', { outfitId: 'deleted', outfitName: 'Gallery day' });
  const dayLooks = buildDayLooks([plan], [], createLookResolver([], []));

  const bodies = listReminders('08:00', new Set(), dayLooks).map(({ body }) => body);

  expect(bodies.filter((body) => body === 'You planned Gallery day.')).toHaveLength(1);
});
