import {
  editSharedSnapCallable,
  getSnapStateCallable,
  setVisibilityCallable,
} from '../../../common/callables/snaps';
import { AppError } from '../../../common/errors';
import { getSnapTime, RECENT_SNAP_COUNT } from '../../../common/feedOrder';
import type { Friendship, SharedSnap } from '../../../common/social';
import { DEFAULT_AVATAR_TRAITS } from '../../../common/sprite/defaultAvatar';
import { TEST_USER, type TestDevice } from './createTestDevice';

export function buildSharedSnap(fields: Partial<SharedSnap> = {}): SharedSnap {
  return {
    date: '2027-01-10',
    mode: 'normal',
    aspectRatio: 0.75,
    durationMs: null,
    createdAt: 0,
    mediaKey: 'media-0',
    mediaType: 'photo',
    likeCount: 0,
    publishedAt: 1,
    ...fields,
  };
}

/** Adds a user whose uid and handle are the lower-case `displayName`, with a request to the test user. */
export function addPerson(device: TestDevice, displayName: string, status: Friendship['status']) {
  const uid = displayName.toLowerCase();
  const { database } = device.services;
  database.setDocument(`profiles/${uid}`, {
    handle: uid,
    displayName,
    portrait: DEFAULT_AVATAR_TRAITS,
  });
  database.setDocument(`friendships/${uid}`, {
    memberIds: [TEST_USER.uid, uid],
    requesterId: uid,
    addresseeId: TEST_USER.uid,
    addresseeHandle: 'mia',
    status,
    createdAt: 0,
  } satisfies Friendship);
}

/** Shares a snap as `ownerId` that was taken at the ISO time `time`, and updates their profile. */
export function shareFriendSnap(
  { services: { database } }: TestDevice,
  ownerId: string,
  snapId: string,
  time: string,
  fields: Partial<SharedSnap> = {},
) {
  const createdAt = Date.parse(time);
  const mediaKey = `${ownerId}-${snapId}`;
  const snap = buildSharedSnap({
    date: time.slice(0, 10),
    createdAt,
    publishedAt: createdAt,
    mediaKey,
    ...fields,
  });
  const profilePath = `profiles/${ownerId}`;
  const recentSnapTimes = [
    ...(database.documents.get(profilePath)?.recentSnapTimes ?? []),
    getSnapTime(snap),
  ]
    .sort((first, second) => second - first)
    .slice(0, RECENT_SNAP_COUNT);
  database.setDocument(`users/${ownerId}/snaps/${snapId}`, snap);
  database.setDocument(profilePath, { recentSnapTimes });
}

/** Answers the visibility callables with the server's revision rule. */
export function serveVisibility({ services: { database, functions } }: TestDevice) {
  const revisions = new Map<string, number>();
  const getPath = (snapId: string) => `users/${TEST_USER.uid}/snaps/${snapId}`;
  const findSnap = (snapId: string) =>
    (database.documents.get(getPath(snapId)) ?? null) as SharedSnap | null;

  function withdrawSnap(snapId: string) {
    revisions.set(snapId, (revisions.get(snapId) ?? 0) + 1);
    database.setDocument(getPath(snapId), null);
  }

  functions.setHandler(getSnapStateCallable, ({ snapId }) => ({
    revision: revisions.get(snapId) ?? 0,
    sharedSnap: findSnap(snapId),
  }));
  functions.setHandler(editSharedSnapCallable, ({ snapId, description }) => {
    if (findSnap(snapId))
      database.setDocument(getPath(snapId), { caption: undefined, ...description });
    return { sharedSnap: findSnap(snapId) };
  });
  functions.setHandler(setVisibilityCallable, (request) => {
    const { snapId } = request;
    if (request.visibility === 'private') {
      withdrawSnap(snapId);
    } else if (request.revision === (revisions.get(snapId) ?? 0)) {
      const { description, mediaKey } = request;
      database.setDocument(getPath(snapId), buildSharedSnap({ ...description, mediaKey }));
    } else {
      throw new AppError('staleRevision', `revision ${request.revision} is stale`);
    }
    return { sharedSnap: findSnap(snapId) };
  });
  return {
    findSnap,
    withdrawSnap,
    setSnap: (snapId: string, fields?: Partial<SharedSnap>) =>
      database.setDocument(getPath(snapId), buildSharedSnap(fields)),
  };
}
