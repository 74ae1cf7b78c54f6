import { afterAll, describe, expect, it } from 'vitest';
import { createRulesEnvironment, isAllowed } from '../support/server/rulesEnvironment';

function createFriendship(requesterId: string, addresseeId: string, status: string) {
  const memberIds = [requesterId, addresseeId].sort();
  return {
    [`friendships/${memberIds.join('_')}`]: { memberIds, requesterId, addresseeId, status },
  };
}

// Each uid names its relation to "owner". One friend's uid sorts before it and one after.
const OWNER = ['owner'];
const OWNER_AND_FRIENDS = ['owner', 'friend', 'secondFriend'];
const CALLERS = [...OWNER_AND_FRIENDS, 'addressee', 'requester', 'decliner', 'stranger', null];

const READERS_BY_PATH: Record<string, string[]> = {
  'users/owner': OWNER,
  'users/owner/ledger/entry': OWNER,
  'users/owner/aiJobs/job': OWNER,
  'users/owner/blockedUsers/stranger': OWNER,
  'users/owner/snaps/snap': OWNER_AND_FRIENDS,
  'users/owner/snaps/snap/likes/friend': ['owner', 'friend'],
  'users/owner/snaps/snap/likes/stranger': OWNER,
  'users/owner/snapRevisions/snap': [],
  'users/owner/uploads/key': [],
  'users/owner/rateLimits/upload': [],
  'profiles/owner': [...OWNER_AND_FRIENDS, 'addressee'],
  'friendships/friend_owner': ['owner', 'friend'],
  'friendshipCleanups/owner_stranger': [],
  'deletionReceipts/hash': [],
  'handles/owner': [],
  'inviteCodes/ABC234': [],
  'purchases/purchase': [],
  'subscriptions/subscription': [],
  'billingAccounts/owner': [],
  'accountDeletions/owner': [],
  'identityHashes/hash': [],
  'reports/report': OWNER,
  'media/key': [],
  'media/key/chunks/0': [],
};
const PATHS = Object.keys(READERS_BY_PATH);

const { getClient, serverFirestore, cleanUp } = await createRulesEnvironment({
  ...Object.fromEntries(PATHS.map((path) => [path, { uid: 'owner', ownerId: 'owner' }])),
  'reports/report': { reporterId: 'owner', reportedId: 'friend' },
  ...createFriendship('friend', 'owner', 'accepted'),
  ...createFriendship('owner', 'secondFriend', 'accepted'),
  ...createFriendship('owner', 'addressee', 'pending'),
  ...createFriendship('requester', 'owner', 'pending'),
  ...createFriendship('owner', 'decliner', 'declined'),
});
afterAll(cleanUp);

const clients = CALLERS.map(getClient);

/** Sends `request` as every caller and returns the uids of those whom the rules allow. */
async function listAllowedCallers(request: (client: (typeof clients)[number]) => Promise<unknown>) {
  const outcomes = await Promise.all(clients.map((client) => isAllowed(request(client))));
  return CALLERS.filter((_uid, index) => outcomes[index]);
}

describe.each(PATHS)('%s', (path) => {
  it(`is read by [${READERS_BY_PATH[path].join(', ')}] only`, async () => {
    const readers = await listAllowedCallers((client) => client.doc(path).get());

    expect(readers).toEqual(READERS_BY_PATH[path]);
  });

  it('is updated by the server and by no client', async () => {
    await serverFirestore.doc(path).update({ revision: 1 });

    expect(await listAllowedCallers((client) => client.doc(path).update({ revision: 2 }))).toEqual(
      [],
    );
  });

  it('is deleted by no client', async () => {
    expect(await listAllowedCallers((client) => client.doc(path).delete())).toEqual([]);
  });
});

it.each([
  'users/stranger',
  'users/owner/ledger/new',
  'users/owner/aiJobs/new',
  'users/owner/blockedUsers/friend',
  'users/owner/snapRevisions/new',
  'users/owner/uploads/new',
  'users/owner/rateLimits/new',
  'users/owner/snaps/new',
  'users/owner/snaps/snap/likes/secondFriend',
  'profiles/stranger',
  'friendships/owner_stranger',
  'handles/new',
  'inviteCodes/new',
  'purchases/new',
  'subscriptions/new',
  'billingAccounts/stranger',
  'accountDeletions/stranger',
  'identityHashes/new',
  'reports/new',
  'media/new',
])('%s is created by no client', async (path) => {
  const data = { aiConsentVersion: 1, displayName: 'Mia', portrait: null };

  expect(await listAllowedCallers((client) => client.doc(path).set(data))).toEqual([]);
});

it.each([
  ['users/owner/ledger', OWNER],
  ['users/owner/aiJobs', OWNER],
  ['users/owner/blockedUsers', OWNER],
  ['users/owner/snaps', OWNER_AND_FRIENDS],
  ['users/owner/snaps/snap/likes', OWNER],
  ['users', []],
  ['profiles', []],
  ['friendships', []],
  ['handles', []],
  ['reports', []],
])('%s is listed by %j only', async (path, expectedCallers) => {
  expect(await listAllowedCallers((client) => client.collection(path).get())).toEqual(
    expectedCallers,
  );
});

it("lists a member's friendships to that member only", async () => {
  const callers = await listAllowedCallers((client) =>
    client.collection('friendships').where('memberIds', 'array-contains', 'owner').get(),
  );

  expect(callers).toEqual(OWNER);
});

it.each(['snaps', 'likes', 'blockedUsers', 'uploads', 'chunks', 'ledger', 'aiJobs'])(
  'lists the collection group %s to no client',
  async (name) => {
    expect(await listAllowedCallers((client) => client.collectionGroup(name).get())).toEqual([]);
  },
);

it('lets a user without an account read that it is absent', async () => {
  expect((await getClient('stranger').doc('users/stranger').get()).exists).toBe(false);
});
