import React from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { RecyclingList } from '../../components/RecyclingList';
import { Screen } from '../../components/Screen';
import { useDayLooks } from '../../hooks/diary/useDayLooks';
import { usePackingLookup, useTrips } from '../../hooks/diary/useTrips';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { ScreenProps } from '../../types/navigation';
import { sortTrips } from '../../utils/diary/trips';
import { LoadFailureState } from '../components/LoadFailureState';
import { ScrollableState } from '../components/ScrollableState';
import { UnreadableNotice } from '../components/UnreadableNotice';
import { TripCard } from './components/TripCard';

export const TripsScreen: React.FC<ScreenProps<'Trips'>> = ({ navigation }) => {
  const { records: trips, status, unreadableCount, retryLoad } = useTrips();
  const todayDate = useTodayDate();
  const listEntries = usePackingLookup(useDayLooks());

  return (
    <Screen
      isPadded={false}
      header={<Header title="Trips" onBack={() => navigation.goBack()} />}
      footer={
        status === 'ready' && (
          <Button icon="add" label="New trip" onPress={() => navigation.navigate('TripForm', {})} />
        )
      }
    >
      <UnreadableNotice unreadableCount={unreadableCount} recordName="trip" />
      {status === 'failed' && <LoadFailureState subject="your trips" onRetry={retryLoad} />}
      {status === 'ready' && trips.length === 0 && (
        <ScrollableState
          illustration="empty-outfits"
          title="Pack only what you’ll wear"
          message="Plan an outfit for each day away, and get a packing list with every piece once."
        />
      )}
      {trips.length > 0 && (
        <RecyclingList
          data={sortTrips(trips, todayDate)}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.content}
          renderItem={({ item: trip }) => (
            <TripCard trip={trip} entries={listEntries(trip)} todayDate={todayDate} />
          )}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { paddingTop: 4 } });
