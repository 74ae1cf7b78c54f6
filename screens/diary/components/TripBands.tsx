import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { Theme } from '../../../constants/theme';
import type { Trip } from '../../../types/plannerRecords';
import { includesDate } from '../../../utils/diary/trips';
import { useThemedStyles } from '../../../utils/theme';
import { DAY_TILE_MARGIN } from './DayTile';

interface TripBandsProps {
  /** One row of the calendar. A day of another month is null. */
  dates: (string | null)[];
  trips: Trip[];
  getLabel: (trip: Trip) => string;
}

/** A band over the days of each trip in one week. The days themselves name the trip to screen readers. */
export const TripBands: React.FC<TripBandsProps> = ({ dates, trips, getLabel }) => {
  const styles = useThemedStyles(createStyles);
  return trips.map((trip) => {
    const isTripDay = (date: string | null): boolean => date !== null && includesDate(trip, date);
    const dayCount = dates.filter(isTripDay).length;
    if (dayCount === 0) return null;
    const leadingDayCount = dates.findIndex(isTripDay);
    return (
      <View key={trip.id} aria-hidden style={styles.row}>
        <View style={{ flex: leadingDayCount }} />
        <View style={{ flex: dayCount }}>
          <View style={styles.band}>
            <Icon name="airplane" size={11} color="surface" />
            <AppText
              variant="micro"
              color="surface"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {getLabel(trip)}
            </AppText>
          </View>
        </View>
        <View style={{ flex: dates.length - leadingDayCount - dayCount }} />
      </View>
    );
  });
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    band: {
      height: 18,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginTop: DAY_TILE_MARGIN,
      marginHorizontal: DAY_TILE_MARGIN,
      paddingHorizontal: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.success,
    },
    label: { flex: 1 },
  });
