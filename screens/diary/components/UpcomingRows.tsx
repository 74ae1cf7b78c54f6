import React from 'react';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { usePackingLookup, useTrips } from '../../../hooks/diary/useTrips';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { addDays } from '../../../utils/calendarDates';
import type { DayLooks } from '../../../utils/diary/dayLooks';
import { describeTripProgress } from '../../../utils/diary/dayTexts';
import { describePacking, sortTrips } from '../../../utils/diary/trips';
import { useTheme } from '../../../utils/theme';

/** A trip is announced from this many days before it starts. */
const TRIP_NOTICE_DAY_COUNT = 14;
const ICON_SIZE = 40;

interface UpcomingRowsProps {
  todayDate: string;
  dayLooks: DayLooks;
  onOpenDay: (date: string) => void;
}

/** Offers to plan tomorrow once today is logged, and links to the next trip. */
export const UpcomingRows: React.FC<UpcomingRowsProps> = ({ todayDate, dayLooks, onOpenDay }) => {
  const { spacing } = useTheme();
  const navigation = useAppNavigation();
  const listEntries = usePackingLookup(dayLooks);
  const trip = sortTrips(useTrips().records, todayDate).find(
    ({ startDate, endDate }) =>
      endDate >= todayDate && startDate <= addDays(todayDate, TRIP_NOTICE_DAY_COUNT),
  );
  const tomorrowDate = addDays(todayDate, 1);
  const canPlanTomorrow = dayLooks.get(todayDate)?.status === 'worn' && !dayLooks.has(tomorrowDate);
  if (!trip && !canPlanTomorrow) return null;

  return (
    <ListGroup style={{ marginHorizontal: spacing.lg }}>
      {canPlanTomorrow && (
        <ListRow
          isTitleStrong
          leading={<IconCircle icon="calendar" tone="primary" size={ICON_SIZE} />}
          title="Plan tomorrow"
          subtitle="One less thing in the morning"
          onPress={() => onOpenDay(tomorrowDate)}
        />
      )}
      {trip && (
        <ListRow
          isTitleStrong
          leading={<IconCircle icon="airplane" tone="success" size={ICON_SIZE} />}
          title={trip.name}
          subtitle={[describeTripProgress(trip, todayDate), describePacking(listEntries(trip))]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
        />
      )}
    </ListGroup>
  );
};
