import { buildSnap } from '../../tests/support/app/builders';
import { groupSnapsByDate, listDiaryRows } from './snapLists';

const snapsByDate = groupSnapsByDate([
  buildSnap({ id: 'morning', date: '2027-04-02', createdAt: 1 }),
  buildSnap({ id: 'backdated', date: '2027-03-31', createdAt: 9 }),
  buildSnap({ id: 'evening', date: '2027-04-02', createdAt: 2 }),
  buildSnap({ id: 'previous-day', date: '2027-04-01', createdAt: 0 }),
]);

describe('the diary’s lists', () => {
  it('puts a day’s latest snap first', () => {
    expect(snapsByDate.get('2027-04-02')!.map(({ id }) => id)).toEqual(['evening', 'morning']);
  });

  it('orders rows by date, with a heading where the month changes', () => {
    expect(listDiaryRows(snapsByDate).map(({ key }) => key)).toEqual([
      'evening',
      'morning',
      'previous-day',
      '2027-03',
      'backdated',
    ]);
  });
});
