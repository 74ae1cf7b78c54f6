import type { FlashListRef } from '@shopify/flash-list';
import React, { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import type { Feed } from '../../../hooks/social/useFeed';
import { useFeedClock } from '../../../hooks/social/useFeedClock';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { FILM_ASPECT_RATIO } from '../../../utils/snapMedia';
import { formatFeedTime, type FeedSnap } from '../../../utils/social/feedSnaps';
import type { Person } from '../../../utils/social/groupFriendships';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { LikeButton } from './LikeButton';
import { ListPlaceholder } from './ListPlaceholder';
import { Portrait } from './Portrait';
import { SharedSnapList } from './SharedSnapList';
import { SnapHeadingText } from './SnapHeadingText';
import { SnapMenu } from './SnapMenu';

type ListedSnap = FeedSnap & { owner: Person };

export type FeedListRef = FlashListRef<ListedSnap>;

interface FeedListProps {
  ref?: React.Ref<FeedListRef>;
  feed: Feed;
  /** The owners of the feed's snaps. */
  friends: Person[];
  /** The user's own content. The feed is a section under it. */
  header?: React.ReactElement;
  emptyView: React.ReactElement;
  isNew?: (snap: FeedSnap) => boolean;
  onSnapSeen?: (snap: FeedSnap) => void;
  onOpenFriend?: (friendId: string) => void;
}

/** Friends' snaps, each under its owner's portrait and name, its caption, a heart and a menu. */
export const FeedList: React.FC<FeedListProps> = ({
  ref,
  feed,
  friends,
  header,
  emptyView,
  isNew,
  onSnapSeen,
  onOpenFriend,
}) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { width } = useWindowDimensions();
  const isOnline = useIsOnline();
  const nowMs = useFeedClock();
  const [menuSnap, setMenuSnap] = useState<ListedSnap | null>(null);
  const snaps = useMemo(() => {
    const friendsByUid = new Map(friends.map((friend) => [friend.uid, friend]));
    return feed.snaps.flatMap((snap) => {
      const owner = friendsByUid.get(snap.ownerId);
      return owner ? { ...snap, owner } : [];
    });
  }, [feed.snaps, friends]);

  const renderHeading = (snap: ListedSnap): React.ReactNode => (
    <>
      {onOpenFriend ? (
        <PressableScale
          aria-label={`See snaps by ${snap.owner.displayName}`}
          onPress={() => onOpenFriend(snap.ownerId)}
          style={styles.portraitButton}
        >
          <Portrait person={snap.owner} />
        </PressableScale>
      ) : (
        <Portrait person={snap.owner} />
      )}
      <SnapHeadingText
        title={snap.owner.displayName}
        detail={formatFeedTime(snap, nowMs)}
        caption={snap.caption}
        isNew={isNew?.(snap)}
      />
      <LikeButton ownerId={snap.ownerId} snapId={snap.id} storedLikeCount={snap.likeCount} />
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for this snap by ${snap.owner.displayName}`}
        color="textSecondary"
        onPress={() => setMenuSnap(snap)}
        style={styles.menuButton}
      />
    </>
  );

  function renderFooter(): React.ReactElement | undefined {
    if (snaps.length === 0 || !isOnline) return undefined;
    if (feed.status === 'failed') {
      return (
        <Button variant="text" label="Some snaps didn’t load. Try again" onPress={feed.retryLoad} />
      );
    }
    if (!feed.hasMore) return undefined;
    return (
      <ActivityIndicator
        aria-label="Loading more snaps"
        color={colors.textSecondary}
        style={styles.spinner}
      />
    );
  }

  return (
    <>
      <SharedSnapList
        ref={ref}
        snaps={snaps}
        getLabel={({ owner }) => `Snap from ${owner.displayName}`}
        renderHeading={renderHeading}
        header={header}
        footer={renderFooter()}
        emptyView={
          <ListPlaceholder
            size={header ? 'section' : 'screen'}
            status={feed.status}
            subject="Friends’ snaps"
            skeletonHeight={width / FILM_ASPECT_RATIO}
            onRetry={feed.retryLoad}
          >
            {emptyView}
          </ListPlaceholder>
        }
        onEndReached={feed.loadMore}
        onSnapSeen={onSnapSeen}
      />
      {menuSnap && (
        <SnapMenu
          owner={menuSnap.owner}
          snapId={menuSnap.id}
          onOpenFriend={onOpenFriend}
          onClose={() => setMenuSnap(null)}
        />
      )}
    </>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    portraitButton: {
      minWidth: MIN_TOUCH_TARGET,
      minHeight: MIN_TOUCH_TARGET,
      justifyContent: 'center',
    },
    menuButton: { marginLeft: -spacing.sm },
    spinner: { padding: spacing.lg },
  });
