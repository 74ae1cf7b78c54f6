import React, { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DelayedReveal } from '../../components/DelayedReveal';
import { ExportPreview } from '../../components/ExportPreview';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { COMPACT_FONT_SCALE_LIMIT } from '../../constants/theme';
import { useDayLooks, useDiaryLoadState } from '../../hooks/diary/useDayLooks';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useTodayDate } from '../../hooks/useTodayDate';
import { useViewExport } from '../../hooks/useViewExport';
import type { ScreenProps } from '../../types/navigation';
import { addDays, DAYS_PER_WEEK } from '../../utils/calendarDates';
import { formatDateRange } from '../../utils/dateFormats';
import { getWeekEndDate, getWeekStartDate, listWeekLooks } from '../../utils/diary/posterLooks';
import { formatCount } from '../../utils/format';
import { LoadFailureState } from '../components/LoadFailureState';
import { ScrollableState } from '../components/ScrollableState';
import { DaySheet } from './components/DaySheet';
import { PosterDaysSheet } from './components/PosterDaysSheet';
import { WEEK_POSTER_SIZE, WeekPoster } from './components/WeekPoster';

export const WeekPosterScreen: React.FC<ScreenProps<'WeekPoster'>> = ({ navigation }) => {
  const { profile } = useAccount();
  const { firstWeekday } = useServices().region.getSettings();
  const todayDate = useTodayDate();
  const dayLooks = useDayLooks();
  const { status, retryLoad } = useDiaryLoadState();
  const posterRef = useRef<View>(null);
  const { share } = useViewExport(posterRef, WEEK_POSTER_SIZE);
  const [chosenStartDate, setChosenStartDate] = useState<string | null>(null);
  const [hiddenDates, setHiddenDates] = useState<string[]>([]);
  const [openSheet, setOpenSheet] = useState<'days' | 'log' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // Early in a week that has no look yet, the finished week is the one worth sharing.
  const currentStartDate = getWeekStartDate(todayDate, firstWeekday);
  const startDate =
    chosenStartDate ??
    [currentStartDate, addDays(currentStartDate, -DAYS_PER_WEEK)].find(
      (date) => listWeekLooks(dayLooks, date).length > 0,
    ) ??
    currentStartDate;
  const endDate = getWeekEndDate(startDate);
  const dateRange = formatDateRange(startDate, endDate);
  const looks = listWeekLooks(dayLooks, startDate);
  const shownLooks = looks.filter(({ date }) => !hiddenDates.includes(date));
  const hasPoster = status === 'ready' && looks.length > 0;
  const stepWeek = (weekCount: number): void =>
    setChosenStartDate(addDays(startDate, weekCount * DAYS_PER_WEEK));

  const weekStepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        color="primaryText"
        onPress={() => stepWeek(-1)}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="headline"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {dateRange}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        color="primaryText"
        isDisabled={startDate >= currentStartDate}
        onPress={() => stepWeek(1)}
      />
    </View>
  );
  const footer = hasPoster && (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="eye-outline"
        label="Days"
        onPress={() => setOpenSheet('days')}
      />
      <Button
        icon="share-outline"
        label="Share"
        isBusy={share.isRunning}
        isDisabled={shownLooks.length === 0}
        onPress={share.runAction}
      />
    </ButtonRow>
  );

  return (
    <Screen
      header={<Header titleContent={weekStepper} onClose={() => navigation.goBack()} />}
      footer={footer}
      isPadded={status === 'loading' || hasPoster}
    >
      {status === 'loading' && (
        <DelayedReveal style={styles.fill}>
          <Skeleton radius="card" style={styles.fill} />
        </DelayedReveal>
      )}
      {status === 'failed' && <LoadFailureState subject="your diary" onRetry={retryLoad} />}
      {status === 'ready' && !hasPoster && (
        <ScrollableState
          illustration="empty-outfits"
          title="No looks this week"
          message="Log what you wear, and your week lines up here."
        >
          <Button icon="checkmark" label="Log a day" onPress={() => setOpenSheet('log')} />
        </ScrollableState>
      )}
      {hasPoster && (
        <ExportPreview
          viewRef={posterRef}
          label={`Poster of ${formatCount(shownLooks.length, 'look')}`}
          {...WEEK_POSTER_SIZE}
        >
          {(pointsPerPixel) => (
            <WeekPoster
              subtitle={`${profile.displayName} · ${dateRange}`}
              looks={shownLooks}
              pointsPerPixel={pointsPerPixel}
            />
          )}
        </ExportPreview>
      )}
      <PosterDaysSheet
        isVisible={openSheet === 'days'}
        looks={looks}
        hiddenDates={hiddenDates}
        onChange={setHiddenDates}
        onClose={closeSheet}
      />
      {openSheet === 'log' && (
        <DaySheet
          date={endDate < todayDate ? endDate : todayDate}
          dayLooks={dayLooks}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  // A constant width keeps the arrows under the finger.
  title: { flexBasis: 160, flexShrink: 1 },
});
