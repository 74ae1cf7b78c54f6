import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeInView } from '../../../components/FadeInView';
import type { Theme } from '../../../constants/theme';
import { useDayLooks, useDiaryLoadState } from '../../../hooks/diary/useDayLooks';
import { useStreak } from '../../../hooks/diary/useStreak';
import { useTodayDate } from '../../../hooks/useTodayDate';
import { useThemedStyles } from '../../../utils/theme';
import { GettingStartedCard } from '../../components/GettingStartedCard';
import { DaySheet } from './DaySheet';
import { DiaryPlaceholder } from './DiaryPlaceholder';
import { SuggestionCarousel } from './SuggestionCarousel';
import { UpcomingRows } from './UpcomingRows';
import { WeekStrip } from './WeekStrip';
import { WornLookCard } from './WornLookCard';

/** The user's own part of Today: the week, and today's look or the suggestions. */
export const TodayOverview: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  const todayDate = useTodayDate();
  const loadState = useDiaryLoadState();
  const dayLooks = useDayLooks();
  const streakDayCount = useStreak();
  const [openDate, setOpenDate] = useState<string | null>(null);
  const look = dayLooks.get(todayDate);

  if (loadState.status !== 'ready') {
    return (
      <View style={styles.placeholder}>
        <DiaryPlaceholder loadState={loadState} />
      </View>
    );
  }
  return (
    <View style={styles.overview}>
      <WeekStrip todayDate={todayDate} dayLooks={dayLooks} onOpenDay={setOpenDate} />
      {look?.status === 'worn' ? (
        <FadeInView>
          <WornLookCard
            look={look}
            streakDayCount={streakDayCount}
            onChange={() => setOpenDate(todayDate)}
          />
        </FadeInView>
      ) : (
        <SuggestionCarousel key={todayDate} todayDate={todayDate} dayLooks={dayLooks} />
      )}
      <GettingStartedCard style={styles.card} />
      <UpcomingRows todayDate={todayDate} dayLooks={dayLooks} onOpenDay={setOpenDate} />
      {openDate && (
        <DaySheet date={openDate} dayLooks={dayLooks} onClose={() => setOpenDate(null)} />
      )}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    overview: { gap: spacing.md },
    card: { marginHorizontal: spacing.lg },
    placeholder: { paddingHorizontal: spacing.lg },
  });
