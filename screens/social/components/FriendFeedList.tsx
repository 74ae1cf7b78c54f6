import React, { useState } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { StateView } from '../../../components/StateView';
import type { FriendFeed } from '../../../hooks/social/useFriendFeed';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatSnapTime } from '../../../utils/dateFormats';
import { FILM_ASPECT_RATIO } from '../../../utils/snapMedia';
import type { Person } from '../../../utils/social/groupFriendships';
import { useTheme } from '../../../utils/theme';
import { LikeButton } from './LikeButton';
import { ListPlaceholder } from './ListPlaceholder';
import { ReportSheet } from './ReportSheet';
import { SharedSnapList } from './SharedSnapList';

interface FriendFeedListProps {
  friend: Person;
  feed: FriendFeed;
}

export const FriendFeedList: React.FC<FriendFeedListProps> = ({ friend, feed }) => {
  const { colors, spacing } = useTheme();
  const { width } = useWindowDimensions();
  const isOnline = useIsOnline();
  const [reportedSnapId, setReportedSnapId] = useState<string | null>(null);

  const emptyView = (
    <ListPlaceholder
      status={feed.status}
      subject="Their snaps"
      skeletonHeight={width / FILM_ASPECT_RATIO}
      onRetry={feed.reload}
    >
      <StateView
        illustration="empty-snaps"
        title="No snaps yet"
        message={`When ${friend.displayName} shares a snap with friends, it will be here.`}
      />
    </ListPlaceholder>
  );
  const footer =
    feed.hasMore && feed.documents.length > 0 && isOnline ? (
      <ActivityIndicator
        aria-label="Loading more snaps"
        color={colors.textSecondary}
        style={{ padding: spacing.lg }}
      />
    ) : undefined;

  return (
    <>
      <SharedSnapList
        snaps={feed.documents}
        getSubtitle={formatSnapTime}
        renderActions={({ id, likeCount }) => (
          <>
            <IconButton
              icon="flag-outline"
              label="Report this snap"
              color="textSecondary"
              onPress={() => setReportedSnapId(id)}
            />
            <LikeButton ownerId={friend.uid} snapId={id} storedLikeCount={likeCount} />
          </>
        )}
        footer={footer}
        emptyView={emptyView}
        onEndReached={feed.loadMore}
      />
      <ReportSheet
        person={friend}
        snapId={reportedSnapId}
        isVisible={reportedSnapId !== null}
        onClose={() => setReportedSnapId(null)}
      />
    </>
  );
};
