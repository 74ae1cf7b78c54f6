import React from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DelayedReveal } from '../../components/DelayedReveal';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { LoadState } from '../../hooks/combineLoadStates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { LoadFailureState } from './LoadFailureState';
import { ScrollableState } from './ScrollableState';

const LOCATIONS = { item: 'closet', outfit: 'closet', snap: 'diary', trip: 'calendar' };

interface MissingRecordPageProps {
  recordName: keyof typeof LOCATIONS;
  loadState: LoadState;
}

/** Replaces a detail page whose record is loading, unreadable or deleted. */
export const MissingRecordPage: React.FC<MissingRecordPageProps> = ({ recordName, loadState }) => {
  const navigation = useAppNavigation();
  const goBack = (): void => navigation.goBack();
  return (
    <Screen isPadded={false} header={<Header onBack={goBack} />}>
      {loadState.status === 'loading' && (
        <DelayedReveal style={styles.skeletons}>
          <Skeleton height={296} radius="card" />
          <Skeleton height={220} radius="card" />
        </DelayedReveal>
      )}
      {loadState.status === 'failed' && (
        <LoadFailureState subject={`this ${recordName}`} onRetry={loadState.retryLoad} />
      )}
      {loadState.status === 'ready' && (
        <ScrollableState
          illustration="state-no-clothing-found"
          title={`This ${recordName} is gone`}
          message={`It’s no longer in your ${LOCATIONS[recordName]}.`}
        >
          <Button label="Go back" variant="secondary" onPress={goBack} />
        </ScrollableState>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ skeletons: { gap: 12, paddingHorizontal: 16, paddingTop: 4 } });
