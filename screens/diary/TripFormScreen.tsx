import React from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { MIN_TOUCH_TARGET } from '../../constants/theme';
import { useTripForm } from '../../hooks/diary/useTripForm';
import { useTrips } from '../../hooks/diary/useTrips';
import type { ScreenProps } from '../../types/navigation';
import { MAX_NAME_LENGTH } from '../../types/records';
import { DAYS_PER_WEEK } from '../../utils/calendarDates';
import { formatDateRange } from '../../utils/dateFormats';
import { countTripDays } from '../../utils/diary/trips';
import { formatCount } from '../../utils/format';
import { useTheme } from '../../utils/theme';
import { DiscardChangesSheet } from '../components/DiscardChangesSheet';
import { FormTextField } from '../components/FormTextField';
import { DatePicker } from './components/DatePicker';

function describeRange(startDate: string, endDate: string): string {
  if (startDate === '') return 'Tap the first day';
  if (startDate === endDate) return 'Now tap the last day';
  const dayCount = countTripDays({ startDate, endDate });
  return `${formatDateRange(startDate, endDate)} · ${formatCount(dayCount, 'day')}`;
}

export const TripFormScreen: React.FC<ScreenProps<'TripForm'>> = ({ navigation, route }) => {
  const { spacing } = useTheme();
  const trip = useTrips().records.find(({ id }) => id === route.params.tripId);
  const { form, selectDate, save, leaveGuard } = useTripForm(trip, route.params.startDate);
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  const dateError = form.formState.errors.startDate?.message;
  // On a narrow phone the card extends into the screen margin, so that a day stays a full target.
  const cardWidth = Math.max(
    useWindowDimensions().width - 2 * spacing.lg,
    DAYS_PER_WEEK * MIN_TOUCH_TARGET,
  );

  return (
    <Screen
      isScrollable
      header={
        <Header title={trip ? 'Edit trip' : 'New trip'} onClose={() => navigation.goBack()} />
      }
      footer={
        <>
          {save.errorMessage && <InlineMessage message={save.errorMessage} />}
          <Button
            label={trip ? 'Save' : 'Create trip'}
            isBusy={save.isRunning}
            onPress={save.runAction}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Where to?"
        placeholder="Lisbon"
        icon="airplane-outline"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <SectionHeader
        variant="footnoteStrong"
        title="When?"
        detail={describeRange(startDate, endDate)}
      />
      {dateError && <InlineMessage isPlain message={dateError} />}
      <Card
        padding={0}
        style={{ width: cardWidth, alignSelf: 'center', paddingVertical: spacing.xs }}
      >
        <DatePicker startDate={startDate} endDate={endDate} onSelect={selectDate} />
      </Card>
      <DiscardChangesSheet guard={leaveGuard} />
    </Screen>
  );
};
