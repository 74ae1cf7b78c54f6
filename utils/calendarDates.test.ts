import { runInTimeZone } from '../tests/support/app/runInTimeZone';
import { addDays, addMonths, getTodayDate, listWeeks } from './calendarDates';

function listDates(month: string, dayCount: number) {
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${`${index + 1}`.padStart(2, '0')}`,
  );
}

describe('getTodayDate', () => {
  it.each([
    ['America/Los_Angeles', '2027-04-28T23:30:00-07:00'],
    ['Asia/Tokyo', '2027-04-28T00:30:00+09:00'],
  ])('is the local day in %s, not the day in UTC', async (timeZone, time) => {
    jest.useFakeTimers({ now: new Date(time) });

    expect(await runInTimeZone(timeZone, getTodayDate)).toBe('2027-04-28');
  });
});

describe('listWeeks', () => {
  it('starts a week on Sunday where the region does', () => {
    expect(listWeeks('2027-02', 0)[0].slice(0, 2)).toEqual([null, '2027-02-01']);
  });

  it('starts each week on Monday and leaves adjacent months empty', () => {
    const weeks = listWeeks('2027-04', 1);

    expect(weeks[0]).toEqual([null, null, null, ...listDates('2027-04', 4)]);
    expect(weeks.at(-1)).toEqual([...listDates('2027-04', 30).slice(25), null, null]);
  });

  it('puts 29 February 2028 on a Tuesday', () => {
    expect(listWeeks('2028-02', 1).at(-1)!.slice(0, 3)).toEqual(['2028-02-28', '2028-02-29', null]);
  });

  it('has exactly four weeks in February 2027', () => {
    expect(listWeeks('2027-02', 1).flat()).toEqual(listDates('2027-02', 28));
  });

  it.each([
    ['America/Los_Angeles', '2027-03', 31, 0],
    ['America/Los_Angeles', '2027-11', 30, 0],
    ['Europe/London', '2027-10', 31, 4],
    // The clocks skip midnight itself on 5 September.
    ['America/Santiago', '2027-09', 30, 2],
  ])(
    'lists each day once when %s changes its clocks in %s',
    async (timeZone, month, dayCount, firstIndex) => {
      const dates = await runInTimeZone(timeZone, () => listWeeks(month, 1).flat());

      expect(dates.slice(firstIndex, firstIndex + dayCount)).toEqual(listDates(month, dayCount));
    },
  );
});

describe('date arithmetic', () => {
  it('steps back from 1 March to 29 February in a leap year', () => {
    expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  });

  it('steps back from January to the previous December', () => {
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });
});
