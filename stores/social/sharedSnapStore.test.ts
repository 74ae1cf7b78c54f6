import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import { createTestDevice, TEST_USER } from '../../tests/support/app/createTestDevice';
import { serveVisibility } from '../../tests/support/app/fakeSocialServer';
import { createSharedSnapStore, PUBLISH_OVERLAP_MS } from './sharedSnapStore';

const LATEST_TIME_MS = 10 * PUBLISH_OVERLAP_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

/** Creates a phone whose previous session cached the shared snaps "old" and "latest". */
async function setUp() {
  const device = createTestDevice();
  const server = serveVisibility(device);
  server.setSnap('old', { publishedAt: 1 });
  server.setSnap('latest', { publishedAt: LATEST_TIME_MS });

  async function launchApp() {
    const session = device.startSession();
    const store = session.getStore(createSharedSnapStore);
    await runPendingWork();
    const listSnapIds = () => store.getState().documents.map(({ id }) => id);
    return { session, store, listSnapIds };
  }

  (await launchApp()).session.endSession();
  return { device, server, launchApp };
}

it('reads no old snap at a later launch', async () => {
  const { device, launchApp } = await setUp();
  const { database } = device.services;
  const { watchCollection } = database;
  const deliveredIds: string[] = [];
  database.watchCollection = (query, schema, observer) =>
    watchCollection(query, schema, {
      ...observer,
      onValue: (documents) => deliveredIds.push(...documents.map(({ id }) => id)),
    });

  await launchApp();

  expect(deliveredIds).toEqual(['latest']);
});

it.each([
  ['later', LATEST_TIME_MS + 1],
  ['slightly earlier, but committed later', LATEST_TIME_MS - 1000],
])('adds a snap that another phone published %s', async (_description, publishedAt) => {
  const { server, launchApp } = await setUp();
  server.setSnap('new', { publishedAt });

  const { listSnapIds } = await launchApp();

  expect(listSnapIds().sort()).toEqual(['latest', 'new', 'old']);
});

it('replaces an old snap that another phone published again', async () => {
  const { server, launchApp } = await setUp();
  server.setSnap('old', { publishedAt: LATEST_TIME_MS + 1, mediaKey: 'second-upload' });

  const { store } = await launchApp();

  expect(store.getState().documents).toMatchObject([
    { id: 'old', mediaKey: 'second-upload' },
    { id: 'latest' },
  ]);
});

it('removes a withdrawn old snap once it is watched', async () => {
  const { server, launchApp } = await setUp();
  server.withdrawSnap('old');
  const { store, listSnapIds } = await launchApp();

  store.watchSnap('old');
  await runPendingWork();

  expect(listSnapIds()).toEqual(['latest']);
});

it('reads every snap when the cache does not parse', async () => {
  const { device, launchApp } = await setUp();
  device.disk.values.set(`${getUserKeyPrefix(TEST_USER.uid)}cache/sharedSnaps`, '{');

  const { listSnapIds } = await launchApp();

  expect(listSnapIds()).toEqual(['latest', 'old']);
});
