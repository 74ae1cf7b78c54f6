import { useIsFocused } from '@react-navigation/native';
import type { ViewToken } from '@shopify/flash-list';
import React, { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedSnap } from '../../../common/social';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RecyclingList } from '../../../components/RecyclingList';
import type { Theme } from '../../../constants/theme';
import { useIsAppInForeground } from '../../../hooks/useIsAppInForeground';
import { useTodayDate } from '../../../hooks/useTodayDate';
import type { WithId } from '../../../services/Database';
import { formatRelativeDate } from '../../../utils/dateFormats';
import { useThemedStyles } from '../../../utils/theme';
import { SharedMedia } from './SharedMedia';

type ListedSnap = WithId<SharedSnap>;

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

interface SharedSnapListProps {
  snaps: ListedSnap[];
  getSubtitle: (snap: ListedSnap) => string;
  /** Controls beside a snap's date. */
  renderActions: (snap: ListedSnap) => React.ReactNode;
  header?: React.ReactElement;
  footer?: React.ReactElement;
  emptyView: React.ReactElement;
  onEndReached?: () => void;
}

/** Cards of snaps that are on the server. A video plays while half of its card is on screen. */
export const SharedSnapList: React.FC<SharedSnapListProps> = ({
  snaps,
  getSubtitle,
  renderActions,
  header,
  footer,
  emptyView,
  onEndReached,
}) => {
  const styles = useThemedStyles(createStyles);
  const isFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([0]);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ListedSnap>[] }) =>
      setVisibleIndexes(viewableItems.map(({ index }) => index)),
    [],
  );

  const todayDate = useTodayDate();
  const formatDate = ({ date }: ListedSnap): string =>
    formatRelativeDate(date, todayDate, 'ddd D MMM YYYY');

  const renderSnap = ({ item: snap, index }: { item: ListedSnap; index: number }) => (
    // The key stops a recycled cell from keeping another snap's media or like.
    <Card key={snap.mediaKey} padding={0} style={styles.card}>
      <SharedMedia
        snap={snap}
        label={`Snap from ${formatDate(snap)}`}
        isOnScreen={isFocused && isAppInForeground && visibleIndexes.includes(index)}
      />
      <View style={styles.caption}>
        <View style={styles.texts}>
          <AppText variant="headline">{formatDate(snap)}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {getSubtitle(snap)}
          </AppText>
        </View>
        <View style={styles.actions}>{renderActions(snap)}</View>
      </View>
    </Card>
  );

  return (
    <RecyclingList
      data={snaps}
      keyExtractor={({ id }) => id}
      renderItem={renderSnap}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyView}
    />
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    card: { marginBottom: spacing.md },
    caption: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.md,
      paddingLeft: spacing.lg,
    },
    texts: { flexGrow: 1, maxWidth: '100%', gap: 2 },
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
