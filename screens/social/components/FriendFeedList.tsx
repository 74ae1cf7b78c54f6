import React from 'react';
import { StateView } from '../../../components/StateView';
import type { Feed } from '../../../hooks/social/useFeed';
import { useNewSnapsFirst } from '../../../hooks/social/useUnseenSnaps';
import type { Person } from '../../../utils/social/groupFriendships';
import { FeedList } from './FeedList';

interface FriendFeedListProps {
  friend: Person;
  feed: Feed;
}

export const FriendFeedList: React.FC<FriendFeedListProps> = ({ friend, feed }) => {
  const { snaps, isNew } = useNewSnapsFirst(friend, feed.snaps);
  return (
    <FeedList
      feed={{ ...feed, snaps }}
      friends={[friend]}
      isNew={isNew}
      emptyView={
        <StateView
          illustration="empty-snaps"
          title="No snaps yet"
          message={`When ${friend.displayName} shares a snap with friends, it will be here.`}
        />
      }
    />
  );
};
