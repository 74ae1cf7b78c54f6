import React, { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader';
import { StateView } from '../../../components/StateView';
import type { Theme } from '../../../constants/theme';
import { useFeed } from '../../../hooks/social/useFeed';
import { useFriends } from '../../../hooks/social/useFriends';
import { useMarkSnapsSeen } from '../../../hooks/social/useUnseenSnaps';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { FeedSnap } from '../../../utils/social/feedSnaps';
import { useThemedStyles } from '../../../utils/theme';
import { FeedList, type FeedListRef } from './FeedList';

interface CombinedFeedListProps {
  ref: React.Ref<FeedListRef>;
  /** The content above the section "Friends". */
  children: React.ReactNode;
}

export const CombinedFeedList: React.FC<CombinedFeedListProps> = ({ ref, children }) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const feed = useFeed();
  const { friends } = useFriends();
  const markSnapsSeen = useMarkSnapsSeen();
  const handleSnapSeen = useCallback(
    ({ ownerId, publishedAt }: FeedSnap) => markSnapsSeen(ownerId, publishedAt),
    [markSnapsSeen],
  );
  const hasFriends = friends.length > 0;

  return (
    <FeedList
      ref={ref}
      feed={feed}
      friends={friends}
      header={
        <>
          {children}
          <SectionHeader
            title="Friends"
            action={{ label: 'Add friends', onPress: () => navigation.navigate('Friends') }}
            style={styles.sectionHeader}
          />
        </>
      }
      emptyView={
        <StateView
          size="section"
          illustration="empty-friends"
          title={hasFriends ? 'Nothing shared yet' : 'See what friends wear'}
          message={
            hasFriends
              ? 'When a friend shares a snap, it will be here.'
              : 'Add a friend, and the snaps that they share will be here.'
          }
        />
      }
      onSnapSeen={handleSnapSeen}
      onOpenFriend={(friendId) => navigation.navigate('FriendFeed', { friendId })}
    />
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    sectionHeader: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
  });
