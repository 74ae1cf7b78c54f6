import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import React, { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { RecyclingList } from '../../components/RecyclingList';
import { Screen } from '../../components/Screen';
import type { Theme } from '../../constants/theme';
import { useDayLooks, useDiaryLoadState, useLookResolver } from '../../hooks/diary/useDayLooks';
import { useSnapsByDate } from '../../hooks/diary/useSnapsByDate';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSnaps } from '../../hooks/useRecords';
import { useTodayDate } from '../../hooks/useTodayDate';
import { formatMonth, formatRelativeDate } from '../../utils/dateFormats';
import { listDiaryRows, type DiaryRow } from '../../utils/diary/snapLists';
import { useThemedStyles } from '../../utils/theme';
import { TabBanner } from '../components/TabBanner';
import { UnreadableNotice } from '../components/UnreadableNotice';
import { FriendCodeButton } from '../social/components/FriendCodeButton';
import { ServerOnlySnapsLink } from '../social/components/ServerOnlySnapsLink';
import { DiaryOverview, type DiaryLayout } from './components/DiaryOverview';
import { DiaryPlaceholder } from './components/DiaryPlaceholder';
import { ProfileCard } from './components/ProfileCard';
import { SnapListCard } from './components/SnapListCard';

export const MyPageScreen: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const snapsByDate = useSnapsByDate();
  const { unreadableCount } = useSnaps();
  const loadState = useDiaryLoadState();
  const dayLooks = useDayLooks();
  const resolveLook = useLookResolver();
  const todayDate = useTodayDate();
  const [layout, setLayout] = useState<DiaryLayout>('calendar');
  const rows = useMemo(
    () => (layout === 'list' ? listDiaryRows(snapsByDate) : []),
    [layout, snapsByDate],
  );
  const listRef = useRef<FlashListRef<DiaryRow>>(null);
  useScrollToTop(listRef);

  const renderRow = (row: DiaryRow): React.ReactElement =>
    row.type === 'month' ? (
      <AppText role="heading" variant="headline" style={styles.monthHeading}>
        {formatMonth(row.month)}
      </AppText>
    ) : (
      <SnapListCard
        snap={row.snap}
        title={formatRelativeDate(row.snap.date, todayDate, 'dddd D')}
        look={resolveLook(row.snap)}
      />
    );

  return (
    <Screen
      isTabScreen
      isPadded={false}
      header={
        <Header variant="large" title="My Page">
          <FriendCodeButton />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </Header>
      }
      banner={<TabBanner offlineMessage="Your diary still works." />}
    >
      <RecyclingList
        ref={listRef}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => renderRow(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <UnreadableNotice unreadableCount={unreadableCount} recordName="snap" />
            <View style={styles.listHeader}>
              <ProfileCard look={dayLooks.get(todayDate)} />
              <ServerOnlySnapsLink />
              {loadState.status !== 'ready' ? (
                <DiaryPlaceholder loadState={loadState} />
              ) : (
                <DiaryOverview
                  snapsByDate={snapsByDate}
                  dayLooks={dayLooks}
                  todayDate={todayDate}
                  layout={layout}
                  onLayoutChange={setLayout}
                />
              )}
            </View>
          </>
        }
      />
    </Screen>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { paddingBottom: spacing.xl },
    listHeader: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
    },
    monthHeading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  });
