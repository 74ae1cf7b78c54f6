import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import { createTestPhone, TEST_USER } from '../../tests/support/app/createTestPhone';
import { serveVisibility } from '../../tests/support/app/fakeSocialServer';
import { createSharedSnapStore, PUBLISH_OVERLAP_MS } from './sharedSnapStore';

const LATEST_TIME_MS = 10 * PUBLISH_OVERLAP_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

/** Creates a phone whose previous session cached the shared snaps "old" and "latest". */
async function setUp() {
  const phone = createTestPhone();
  const server = serveVisibility(phone);
  server.setSnap('old', { publishedAt: 1 });
  server.setSnap('latest', { publishedAt: LATEST_TIME_MS });

  async function launch() {
    const session = phone.startSession();
    const store = session.getStore(createSharedSnapStore);
    await runPendingWork();
    const listSnapIds = () => store.getState().documents.map(({ id }) => id);
    return { session, store, listSnapIds };
  }

  (await launch()).session.end();
  return { phone, server, launch };
}

it('reads no old snap at a later launch', async () => {
  const { phone, launch } = await setUp();
  const { database } = phone.services;
  const { watchCollection } = database;
  const deliveredIds: string[] = [];
  database.watchCollection = (query, schema, observer) =>
    watchCollection(query, schema, {
      ...observer,
      onValue: (documents) => deliveredIds.push(...documents.map(({ id }) => id)),
    });

  await launch();

  expect(deliveredIds).toEqual(['latest']);
});

it.each([
  ['later', LATEST_TIME_MS + 1],
  ['slightly earlier, but committed later', LATEST_TIME_MS - 1000],
])('adds a snap that another phone published %s', async (_description, publishedAt) => {
  const { server, launch } = await setUp();
  server.setSnap('new', { publishedAt });

  const { listSnapIds } = await launch();

  expect(listSnapIds().sort()).toEqual(['latest', 'new', 'old']);
});

it('replaces an old snap that another phone published again', async () => {
  const { server, launch } = await setUp();
  server.setSnap('old', { publishedAt: LATEST_TIME_MS + 1, mediaKey: 'second-upload' });

  const { store } = await launch();

  expect(store.getState().documents).toMatchObject([
    { id: 'old', mediaKey: 'second-upload' },
    { id: 'latest' },
  ]);
});

it('removes a withdrawn old snap once it is watched', async () => {
  const { server, launch } = await setUp();
  server.withdrawSnap('old');
  const { store, listSnapIds } = await launch();

  store.watchSnap('old');
  await runPendingWork();

  expect(listSnapIds()).toEqual(['latest']);
});

it('reads every snap when the cache does not parse', async () => {
  const { phone, launch } = await setUp();
  phone.disk.values.set(`${getUserKeyPrefix(TEST_USER.uid)}cache/sharedSnaps`, '{');

  const { listSnapIds } = await launch();

  expect(listSnapIds()).toEqual(['latest', 'old']);
});
