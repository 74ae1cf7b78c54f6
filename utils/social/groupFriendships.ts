import type { Profile } from '../../common/profile';
import { getOtherMemberId, type Friendship } from '../../common/social';

export interface Person extends Profile {
  uid: string;
}

export interface FriendGroups {
  /** Sorted by name. */
  friends: Person[];
  /** Both lists of requests start with the newest. */
  requesters: Person[];
  addressees: Person[];
  /** True while a friend or requester is omitted because their profile is loading. */
  isIncomplete: boolean;
}

export function isReceivedRequest(friendship: Friendship, uid: string): boolean {
  return friendship.status === 'pending' && friendship.addresseeId === uid;
}

/** Describes a user whose profile cannot be read. */
export function createPersonFromHandle(uid: string, handle: string): Person {
  return { uid, handle, displayName: handle, portrait: null };
}

/** Groups the other members of the friendships of `uid`. Declined requests are omitted. */
export function groupFriendships(
  friendships: Friendship[],
  profilesByUid: Record<string, Profile | null | undefined>,
  uid: string,
): FriendGroups {
  const groups: FriendGroups = { friends: [], requesters: [], addressees: [], isIncomplete: false };
  const newestFirst = [...friendships].sort((first, second) => second.createdAt - first.createdAt);
  for (const friendship of newestFirst) {
    const otherId = getOtherMemberId(friendship, uid);
    const profile = profilesByUid[otherId];
    if (friendship.status === 'accepted' || isReceivedRequest(friendship, uid)) {
      const group = friendship.status === 'accepted' ? groups.friends : groups.requesters;
      if (profile) group.push({ ...profile, uid: otherId });
      if (profile === undefined) groups.isIncomplete = true;
    } else if (friendship.status === 'pending') {
      groups.addressees.push(createPersonFromHandle(otherId, friendship.addresseeHandle));
    }
  }
  groups.friends.sort((first, second) => first.displayName.localeCompare(second.displayName));
  return groups;
}
