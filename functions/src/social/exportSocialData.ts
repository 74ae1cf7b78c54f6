import {
  getOtherMemberId,
  type BlockedUser,
  type Friendship,
  type Like,
  type SharedSnap,
} from '../../../common/social';
import { getProfileReference } from '../accounts/accountDocuments';
import type { ServerContext } from '../ServerContext';
import {
  getReportCollection,
  getUserCollection,
  queryFriendships,
  queryLikesBy,
  type ReportRecord,
} from './socialDocuments';

interface ExportedFriendship extends Pick<Friendship, 'status' | 'createdAt'> {
  userId: string;
  handle: string | null;
  direction: 'sent' | 'received';
}

interface SocialExport {
  friendships: ExportedFriendship[];
  sharedSnaps: (SharedSnap & { id: string })[];
  likesGiven: Like[];
  blockedUsers: BlockedUser[];
  reportsFiled: ReportRecord[];
}

/** Lists what `uid` has done. Other users' blocks and reports of `uid` are theirs, and are omitted. */
export async function exportSocialData(
  { firestore }: ServerContext,
  uid: string,
): Promise<SocialExport> {
  async function describeFriendship(friendship: Friendship): Promise<ExportedFriendship> {
    const { status, createdAt, requesterId } = friendship;
    const userId = getOtherMemberId(friendship, uid);
    const handle = (await getProfileReference(firestore, userId).get()).data()?.handle ?? null;
    const direction = requesterId === uid ? 'sent' : 'received';
    return { userId, handle, direction, status, createdAt };
  }

  const [friendships, snaps, likes, blockedUsers, reports] = await Promise.all([
    queryFriendships(firestore, uid).get(),
    getUserCollection(firestore, uid, 'snaps').get(),
    queryLikesBy(firestore, uid).get(),
    getUserCollection(firestore, uid, 'blockedUsers').get(),
    getReportCollection(firestore).where('reporterId', '==', uid).get(),
  ]);
  return {
    friendships: await Promise.all(
      friendships.docs.map((friendship) => describeFriendship(friendship.data())),
    ),
    sharedSnaps: snaps.docs.map((snap) => ({ id: snap.id, ...snap.data() })),
    likesGiven: likes.docs.map((like) => like.data()),
    blockedUsers: blockedUsers.docs.map((blockedUser) => blockedUser.data()),
    reportsFiled: reports.docs.map((report) => report.data()),
  };
}
