import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useDetailRecord } from '../../hooks/closet/useDetailRecord';
import { useDayLooks } from '../../hooks/diary/useDayLooks';
import { useDeleteTrip } from '../../hooks/diary/useTripActions';
import { usePackingLookup, useTrips } from '../../hooks/diary/useTrips';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { ScreenProps } from '../../types/navigation';
import { listDates } from '../../utils/calendarDates';
import { formatDateRange, formatWeekday } from '../../utils/dateFormats';
import { formatCount } from '../../utils/format';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { DaySheet } from './components/DaySheet';
import { ExtrasSheet } from './components/ExtrasSheet';
import { PackingList } from './components/PackingList';
import { TripDays } from './components/TripDays';

export const TripScreen: React.FC<ScreenProps<'Trip'>> = ({ navigation, route }) => {
  const { tripId } = route.params;
  const trips = useTrips();
  const { record: trip, deletion } = useDetailRecord(trips.records, tripId);
  const deleteTrip = useDeleteTrip(tripId, deletion.finishDeletion);
  const dayLooks = useDayLooks();
  const listEntries = usePackingLookup(dayLooks);
  const todayDate = useTodayDate();
  const [openDate, setOpenDate] = useState<string | null>(null);
  const [isExtrasSheetVisible, setIsExtrasSheetVisible] = useState(false);
  if (!trip) return <MissingRecordPage recordName="trip" loadState={trips} />;

  const dates = listDates(trip.startDate, trip.endDate);
  const nextEmptyDate = dates.find((date) => date >= todayDate && !dayLooks.has(date));
  const dateRange = formatDateRange(trip.startDate, trip.endDate);
  const goBack = (): void => navigation.goBack();

  return (
    <Screen
      isScrollable
      header={
        <Header title="Trip" onBack={goBack}>
          <IconButton icon="trash-outline" label="Delete trip" onPress={deletion.startDeletion} />
        </Header>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="add"
            label="Add extra"
            onPress={() => setIsExtrasSheetVisible(true)}
          />
          {nextEmptyDate ? (
            <Button
              label={`Plan ${formatWeekday(nextEmptyDate)}`}
              onPress={() => setOpenDate(nextEmptyDate)}
            />
          ) : (
            <Button label="Done" onPress={goBack} />
          )}
        </ButtonRow>
      }
    >
      <Card padding={12} style={styles.card}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText role="heading" variant="title">
              {trip.name}
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              {formatCount(dates.length, 'day')}
            </AppText>
          </View>
          <Button
            variant="outline"
            size="small"
            icon="calendar-outline"
            label={dateRange}
            accessibilityLabel={`${dateRange}, edit trip`}
            onPress={() => navigation.navigate('TripForm', { tripId })}
            style={styles.rangeButton}
          />
        </View>
        <TripDays dates={dates} todayDate={todayDate} dayLooks={dayLooks} onOpenDay={setOpenDate} />
      </Card>
      <PackingList trip={trip} entries={listEntries(trip)} />
      {openDate && (
        <DaySheet date={openDate} dayLooks={dayLooks} onClose={() => setOpenDate(null)} />
      )}
      <ExtrasSheet
        isVisible={isExtrasSheetVisible}
        trip={trip}
        onClose={() => setIsExtrasSheetVisible(false)}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={deletion.isConfirming}
        isBusy={deleteTrip.isRunning}
        error={deleteTrip.errorMessage}
        title={`Delete ${trip.name}?`}
        message="Its packing list goes. The outfits stay in your calendar."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        onConfirm={deleteTrip.runAction}
        onCancel={deletion.cancelDeletion}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  titles: { flexGrow: 1, flexShrink: 1, paddingLeft: 4 },
  rangeButton: { maxWidth: '100%' },
});
