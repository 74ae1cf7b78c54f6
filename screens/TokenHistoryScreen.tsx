import { FlashList } from '@shopify/flash-list';
import React from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { DelayedReveal } from '../components/DelayedReveal';
import { Header } from '../components/Header';
import { OfflineBanner } from '../components/OfflineBanner';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { StateView } from '../components/StateView';
import { useTokenHistory } from '../hooks/billing/useTokenHistory';
import { useIsOnline } from '../hooks/useIsOnline';
import type { ScreenProps } from '../types/navigation';
import { BalanceSummary } from './components/billing/BalanceSummary';
import { LedgerRow } from './components/billing/LedgerRow';

export const TokenHistoryScreen: React.FC<ScreenProps<'TokenHistory'>> = ({ navigation }) => {
  const { entries, hasFailed, loadMore, retry } = useTokenHistory();
  const isOnline = useIsOnline();

  const renderContent = (): React.ReactNode => {
    if (hasFailed) {
      return (
        <StateView illustration="state-offline" title="We couldn’t load your history">
          <Button label="Try again" onPress={retry} />
        </StateView>
      );
    }
    if (!entries && !isOnline) {
      return (
        <StateView
          illustration="state-offline"
          title="You’re offline"
          message="Your history will appear when you reconnect."
        />
      );
    }
    if (!entries) {
      return (
        <DelayedReveal label="Loading your history" style={styles.skeletons}>
          {[0, 1, 2, 3].map((index) => (
            <Skeleton key={index} height={56} radius="tile" />
          ))}
        </DelayedReveal>
      );
    }
    if (entries.length === 0) {
      return (
        <StateView
          illustration="state-insufficient-tokens"
          title="No tokens yet"
          message="Tokens you get or spend show up here."
        >
          <Button label="Get tokens" onPress={() => navigation.goBack()} />
        </StateView>
      );
    }
    return (
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        ListHeaderComponent={BalanceSummary}
        onEndReached={loadMore}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    );
  };

  return (
    <Screen
      header={<Header title="Token history" onBack={() => navigation.goBack()} />}
      banner={!isOnline && entries && <OfflineBanner message="This list may be out of date." />}
    >
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeletons: { gap: 8 },
  list: { paddingBottom: 16 },
});
