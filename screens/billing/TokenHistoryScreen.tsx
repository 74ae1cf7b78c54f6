import React from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RecyclingList } from '../../components/RecyclingList';
import { Screen } from '../../components/Screen';
import type { Theme } from '../../constants/theme';
import { useTokenHistory } from '../../hooks/billing/useTokenHistory';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../types/navigation';
import { useThemedStyles } from '../../utils/theme';
import { ScrollableState } from '../components/ScrollableState';
import { BalanceSummary } from './components/BalanceSummary';
import { LedgerRow } from './components/LedgerRow';
import { LedgerSkeleton } from './components/LedgerSkeleton';

export const TokenHistoryScreen: React.FC<ScreenProps<'TokenHistory'>> = ({ navigation }) => {
  const styles = useThemedStyles(createStyles);
  const { entries, hasFailed, loadMore, retryLoad } = useTokenHistory();
  const isOnline = useIsOnline();

  const renderContent = (): React.ReactNode => {
    if (hasFailed) {
      return (
        <ScrollableState
          isAlert
          illustration="state-failed"
          title="We couldn’t load your history"
          message="Your tokens are safe."
        >
          <Button variant="secondary" icon="refresh" label="Try again" onPress={retryLoad} />
        </ScrollableState>
      );
    }
    if (!entries && !isOnline) {
      return (
        <ScrollableState
          illustration="state-offline"
          title="You’re offline"
          message="Your history will appear when you reconnect."
        />
      );
    }
    if (!entries) return <LedgerSkeleton />;
    if (entries.length === 0) {
      return (
        <ScrollableState
          illustration="state-insufficient-tokens"
          title="No tokens yet"
          message="Tokens you get or spend show up here."
        >
          <Button label="Get tokens" onPress={() => navigation.goBack()} />
        </ScrollableState>
      );
    }
    return (
      <RecyclingList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        ListHeaderComponent={BalanceSummary}
        onEndReached={loadMore}
        contentContainerStyle={styles.list}
      />
    );
  };

  return (
    <Screen
      isPadded={false}
      header={<Header title="Token history" onBack={() => navigation.goBack()} />}
      banner={!isOnline && entries && <OfflineBanner message="This list may be out of date." />}
    >
      {renderContent()}
    </Screen>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  });
