import { getSnapTime } from '../../../../common/feedOrder';
import { sharedSnapSchema } from '../../../../common/social';

/** Every document of a database, by path. */
export type Documents = Map<string, Record<string, any>>;

const USER_IDS = ['mia', 'zuri', 'noor'];

/** Lists the documents that match `pattern`, in which `*` is one segment, with those segments. */
function matchDocuments(documents: Documents, pattern: string) {
  const expression = new RegExp(`^${pattern.replaceAll('*', '([^/]+)')}$`);
  return [...documents].flatMap(([path, data]) => {
    const match = expression.exec(path);
    return match ? [{ path, data, ids: match.slice(1) }] : [];
  });
}

function* checkTokens(documents: Documents) {
  for (const { path, data: account } of matchDocuments(documents, 'users/*')) {
    const entries = matchDocuments(documents, `${path}/ledger/*`).map(({ data }) => data);
    const sumDeltas = (isIncluded: (entry: Record<string, any>) => boolean) =>
      entries.filter(isIncluded).reduce((sum, { delta }) => sum + delta, 0);

    for (const kind of ['plan', 'permanent']) {
      const balance = account[`${kind}Tokens`];
      if (balance !== sumDeltas((entry) => entry.kind === kind)) yield `${kind} balance of ${path}`;
    }
    if (sumDeltas(({ reason }) => reason === 'invite') > 30) yield `repeated invitation of ${path}`;
    if (sumDeltas(({ reason }) => reason === 'trialGrant') > 100) yield `repeated trial of ${path}`;

    for (const { data: job, ids } of matchDocuments(documents, `${path}/aiJobs/*`)) {
      const charge = -sumDeltas(({ refId, reason }) => refId === ids[0] && reason !== 'planExpire');
      const expectedCharge = job.status === 'done' ? 10 * (job.selections?.length ?? 1) : 0;
      if (charge !== expectedCharge) yield `charge ${charge} of a ${job.status} ${job.kind} job`;
    }
    for (const { data: grant, ids } of matchDocuments(documents, 'purchases/*')) {
      if (path !== `users/${grant.uid}`) continue;
      const expectedGain = grant.tokenCount - (grant.revokedTokenCount ?? 0);
      if (sumDeltas(({ refId }) => refId === ids[0]) !== expectedGain)
        yield `grant of ${grant.productId}`;
    }
  }
}

function* checkMedia(documents: Documents) {
  const paidJobKeys = matchDocuments(documents, 'users/*/aiJobs/*')
    .filter(({ data }) => data.status === 'done' && data.refundedAt === null)
    .map(({ ids }) => ids.join('_'));
  const snapKeys = matchDocuments(documents, 'users/*/snaps/*').map(({ data }) => data.mediaKey);
  const usedKeys = [...paidJobKeys, ...snapKeys];

  for (const key of usedKeys) {
    const isStored =
      documents.get(`media/${key}`)?.isComplete && documents.has(`media/${key}/chunks/0`);
    if (!isStored) yield `lost blob ${key}`;
  }
  for (const [pattern, keyIndex] of [
    ['media/*', 0],
    ['media/*/chunks/*', 0],
    ['users/*/uploads/*', 1],
  ] as const) {
    for (const { path, ids } of matchDocuments(documents, pattern)) {
      if (!usedKeys.includes(ids[keyIndex])) yield `orphan ${path}`;
    }
  }
}

function* checkFriendships(documents: Documents) {
  const areFriends = (...uids: string[]) =>
    documents.get(`friendships/${uids.sort().join('_')}`)?.status === 'accepted';

  for (const { path, ids } of matchDocuments(documents, 'users/*/blockedUsers/*')) {
    if (areFriends(...ids)) yield `friendship despite ${path}`;
  }
  for (const { path, ids } of matchDocuments(documents, 'users/*/snaps/*/likes/*')) {
    const [ownerId, snapId, likerId] = ids;
    const hasSnap = documents.has(`users/${ownerId}/snaps/${snapId}`);
    if (!hasSnap || !areFriends(ownerId, likerId)) yield `orphan ${path}`;
  }
  for (const { path, data } of matchDocuments(documents, 'users/*/snaps/*')) {
    const likes = matchDocuments(documents, `${path}/likes/*`);
    if (data.likeCount !== likes.length) yield `likeCount of ${path}`;
  }
}

function* checkRecentSnapTimes(documents: Documents) {
  for (const { path, data, ids } of matchDocuments(documents, 'profiles/*')) {
    const snaps = documents.get(`users/${ids[0]}`)?.isSuspended
      ? []
      : matchDocuments(documents, `users/${ids[0]}/snaps/*`);
    const expectedTimes = snaps.map((snap) => getSnapTime(sharedSnapSchema.parse(snap.data)));
    if (`${[...data.recentSnapTimes].sort()}` !== `${expectedTimes.sort()}`) {
      yield `recentSnapTimes of ${path}`;
    }
  }
}

function* checkDeletions(documents: Documents) {
  const absentIds = USER_IDS.filter((uid) => !documents.has(`users/${uid}`));
  for (const [path, data] of documents) {
    if (/^(friendshipCleanups|accountDeletions)\//.test(path)) yield `unfinished ${path}`;
    const text = `${path} ${JSON.stringify(data)}`;
    if (absentIds.some((uid) => text.includes(uid))) yield `${path} names an absent user`;
  }
}

/** Lists what is lost, orphaned, wrongly charged or visible to the wrong person. */
export function listViolations(documents: Documents): string[] {
  const checks = [checkTokens, checkMedia, checkFriendships, checkRecentSnapTimes, checkDeletions];
  return checks.flatMap((check) => [...check(documents)]);
}
