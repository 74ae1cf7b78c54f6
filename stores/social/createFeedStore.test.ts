import * as fc from 'fast-check';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import {
  addPerson,
  buildSharedSnap,
  shareFriendSnap,
} from '../../tests/support/app/fakeSocialServer';
import { createFeedStore } from './createFeedStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);
const getTimeAtHour = (hour: number) => new Date(Date.UTC(2027, 0, 1, hour)).toISOString();

function setUp() {
  const device = createTestDevice();
  for (const name of ['Zuri', 'Theo', 'Poppy']) addPerson(device, name, 'accepted');
  const feed = createFeedStore(device.startSession());
  return {
    device,
    database: device.services.database,
    feed,
    async openFeed() {
      feed.connect();
      await runPendingWork();
    },
    async scrollToEnd() {
      while (feed.getState().hasMore) {
        feed.loadMore();
        await runPendingWork();
      }
    },
    listSnapIds: () => feed.getState().snaps.map(({ id }) => id),
  };
}

it('orders backdated snaps by their day', async () => {
  const { device, openFeed, listSnapIds } = setUp();
  shareFriendSnap(device, 'zuri', 'january-11', '2027-01-11T09:00Z');
  shareFriendSnap(device, 'zuri', 'january-5', '2027-01-11T09:01Z', { date: '2027-01-05' });
  shareFriendSnap(device, 'zuri', 'december-31', '2027-01-11T09:02Z', { date: '2026-12-31' });

  await openFeed();

  expect(listSnapIds()).toEqual(['january-11', 'january-5', 'december-31']);
});

it('orders snaps from different time zones by when they were taken', async () => {
  const { device, openFeed, listSnapIds } = setUp();
  shareFriendSnap(device, 'zuri', 'tokyo', '2027-01-11T00:00Z');
  shareFriendSnap(device, 'theo', 'los-angeles', '2027-01-11T02:00Z', { date: '2027-01-10' });

  await openFeed();

  expect(listSnapIds()).toEqual(['los-angeles', 'tokyo']);
});

it('shows the snaps of a profile in format 1, which has no recentSnapTimes', async () => {
  const { database, openFeed, listSnapIds } = setUp();
  database.setDocument('users/zuri/snaps/old', buildSharedSnap());

  await openFeed();

  expect(listSnapIds()).toEqual(['old']);
});

it('shows the snaps of a restored friendship', async () => {
  const { device, database, feed, openFeed } = setUp();
  shareFriendSnap(device, 'zuri', 'snap', getTimeAtHour(0));
  await openFeed();
  database.setDocument('friendships/zuri', null);

  addPerson(device, 'Zuri', 'accepted');
  await runPendingWork();

  expect(feed.getState()).toMatchObject({ status: 'ready', snaps: [{ id: 'snap' }] });
});

it('ignores a request for more while it loads', async () => {
  const { device, feed, openFeed } = setUp();
  await openFeed();
  addPerson(device, 'Yuna', 'accepted');
  const state = feed.getState();

  feed.loadMore();

  expect(state).toMatchObject({ status: 'loading', hasMore: true });
  expect(feed.getState()).toBe(state);
});

it('lists every snap once and in order, whatever is shared or withdrawn between pages', async () => {
  const snap = fc.record({ ownerId: fc.constantFrom('zuri', 'theo', 'poppy'), hour: fc.nat(500) });
  const snapList = fc.uniqueArray(snap, {
    selector: ({ hour }) => hour,
    minLength: 40,
    maxLength: 90,
  });

  await fc.assert(
    fc.asyncProperty(snapList, async (snaps) => {
      const { device, database, feed, openFeed, scrollToEnd, listSnapIds } = setUp();
      const shareSnaps = (newSnaps: typeof snaps) =>
        newSnaps.forEach(({ ownerId, hour }) =>
          shareFriendSnap(device, ownerId, `${hour}`, getTimeAtHour(hour)),
        );
      shareSnaps(snaps.slice(0, -10));
      await openFeed();
      feed.loadMore();
      await runPendingWork();

      shareSnaps(snaps.slice(-10));
      for (const { ownerId, hour } of snaps.slice(0, 5)) {
        database.setDocument(`users/${ownerId}/snaps/${hour}`, null);
      }
      await runPendingWork();
      await scrollToEnd();

      const expectedHours = snaps.slice(5).map(({ hour }) => hour);
      expect(listSnapIds().map(Number)).toEqual(
        expectedHours.sort((first, second) => second - first),
      );
    }),
    { seed: 20270111, numRuns: 15, endOnFailure: true },
  );
});
