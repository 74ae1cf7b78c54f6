import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import React, { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedSnap } from '../../../common/social';
import { Card } from '../../../components/Card';
import { RecyclingList } from '../../../components/RecyclingList';
import type { Theme } from '../../../constants/theme';
import { useIsAppInForeground } from '../../../hooks/useIsAppInForeground';
import { useThemedStyles } from '../../../utils/theme';
import { SharedMedia } from './SharedMedia';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

interface SharedSnapListProps<Snap> {
  ref?: React.Ref<FlashListRef<Snap>>;
  snaps: Snap[];
  /** The accessible name of a snap's picture. */
  getLabel: (snap: Snap) => string;
  /** The row above a snap's picture. */
  renderHeading: (snap: Snap) => React.ReactNode;
  /** It spans the full width. */
  header?: React.ReactElement;
  footer?: React.ReactElement;
  emptyView: React.ReactElement;
  onEndReached?: () => void;
  /** Called when half of a snap's card is on screen. */
  onSnapSeen?: (snap: Snap) => void;
}

/** Cards of snaps that are on the server. A video plays while half of its card is on screen. */
export function SharedSnapList<Snap extends SharedSnap>({
  ref,
  snaps,
  getLabel,
  renderHeading,
  header,
  footer,
  emptyView,
  onEndReached,
  onSnapSeen,
}: SharedSnapListProps<Snap>): React.ReactElement {
  const styles = useThemedStyles(createStyles);
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([0]);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Snap>[] }) => {
      setVisibleIndexes(viewableItems.map(({ index }) => index));
      // FlashList reports an index whose snap has just been removed without an item.
      for (const { item } of viewableItems) if (item) onSnapSeen?.(item);
    },
    [onSnapSeen],
  );

  const renderSnap = ({ item: snap, index }: { item: Snap; index: number }) => (
    // The key stops a recycled cell from keeping another snap's media or like.
    <Card key={snap.mediaKey} padding={0} style={styles.card}>
      <View style={styles.heading}>{renderHeading(snap)}</View>
      <View style={styles.media}>
        <SharedMedia
          snap={snap}
          label={getLabel(snap)}
          isOnScreen={isFocused && isAppInForeground && visibleIndexes.includes(index)}
        />
      </View>
    </Card>
  );

  return (
    <RecyclingList
      ref={ref}
      data={snaps}
      keyExtractor={({ mediaKey }) => mediaKey}
      renderItem={renderSnap}
      // The next card mounts, and so downloads its picture, before it scrolls into view.
      drawDistance={height}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={<View style={styles.emptyView}>{emptyView}</View>}
    />
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: spacing.xxl },
    card: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: spacing.sm,
      paddingVertical: spacing.sm,
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
    },
    media: { padding: spacing.xs, paddingTop: 0 },
    emptyView: { flexGrow: 1, paddingHorizontal: spacing.lg },
  });
