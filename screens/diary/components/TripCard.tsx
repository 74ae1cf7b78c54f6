import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Trip } from '../../../types/plannerRecords';
import { formatDateRange } from '../../../utils/dateFormats';
import { describeTripProgress } from '../../../utils/diary/dayTexts';
import { describePacking, type PackingEntry } from '../../../utils/diary/trips';
import { ItemThumbnails } from './ItemThumbnails';

interface TripCardProps {
  trip: Trip;
  entries: PackingEntry[];
  todayDate: string;
}

export const TripCard: React.FC<TripCardProps> = ({ trip, entries, todayDate }) => {
  const navigation = useAppNavigation();
  const progress = describeTripProgress(trip, todayDate);
  const items = entries.flatMap(({ item }) => item ?? []);
  const note = progress ? (describePacking(entries) ?? 'No outfits yet') : trip.endDate.slice(0, 4);

  return (
    <Card onPress={() => navigation.navigate('Trip', { tripId: trip.id })} style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <AppText variant="headline" style={styles.name}>
            {trip.name}
          </AppText>
          {progress && <Badge tone="success" icon="airplane" label={progress} />}
        </View>
        <AppText variant="footnote" color="textSecondary">
          {`${formatDateRange(trip.startDate, trip.endDate)} · ${note}`}
        </AppText>
      </View>
      {items.length > 0 && <ItemThumbnails items={items} size={56} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12, marginHorizontal: 16, marginBottom: 12 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexGrow: 1, flexShrink: 1 },
});
