import type { SharedSnap } from '../../common/social';
import { formatFeedTime } from './feedSnaps';

/** 11:00 on 11 January in Tokyo, and 18:00 on 10 January in Los Angeles. */
const NOW_MS = Date.parse('2027-01-11T02:00Z');

it.each([
  ['2027-01-10', '2027-01-11T01:55Z', false, '5 min'],
  ['2027-01-10', '2027-01-11T01:55Z', undefined, '5 min'],
  ['2027-01-11', '2027-01-11T02:01Z', false, 'now'],
  ['2027-01-10', '2027-01-10T23:30Z', false, '2 h'],
  ['2027-01-09', '2027-01-09T20:00Z', false, 'Sat 9 Jan'],
  ['2027-01-10', '2027-01-11T01:55Z', true, 'Sun 10 Jan'],
  ['2026-12-31', '2027-01-11T01:55Z', undefined, '31 Dec 2026'],
])(
  'labels date %s, created %s, isBackdated %s as "%s"',
  (date, time, isBackdated, expectedText) => {
    const snap = { date, createdAt: Date.parse(time), isBackdated } as SharedSnap;

    expect(formatFeedTime(snap, NOW_MS)).toBe(expectedText);
  },
);
