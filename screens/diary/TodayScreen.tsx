import { useScrollToTop } from '@react-navigation/native';
import React, { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { getImageAccessibilityProps } from '../../components/imageAccessibility';
import { Screen } from '../../components/Screen';
import type { Theme } from '../../constants/theme';
import { useStreak } from '../../hooks/diary/useStreak';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatCount } from '../../utils/format';
import { useThemedStyles } from '../../utils/theme';
import { TabBanner } from '../components/TabBanner';
import { CombinedFeedList } from '../social/components/CombinedFeedList';
import type { FeedListRef } from '../social/components/FeedList';
import { StreakLabel } from './components/StreakLabel';
import { TodayOverview } from './components/TodayOverview';

export const TodayScreen: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const streakDayCount = useStreak();
  const listRef = useRef<FeedListRef>(null);
  useScrollToTop(listRef);

  return (
    <Screen
      isTabScreen
      isPadded={false}
      header={
        <Header variant="large" title="Today">
          {streakDayCount > 0 && (
            <View
              {...getImageAccessibilityProps(`Streak of ${formatCount(streakDayCount, 'day')}`)}
            >
              <StreakLabel variant="label" style={styles.streak}>
                {streakDayCount}
              </StreakLabel>
            </View>
          )}
          <IconButton
            variant="tint"
            icon="camera"
            label="Open camera"
            onPress={() => navigation.navigate('SnapCamera')}
            style={styles.cameraButton}
          />
        </Header>
      }
      banner={<TabBanner offlineMessage="Planning still works." />}
    >
      <CombinedFeedList ref={listRef}>
        <TodayOverview />
      </CombinedFeedList>
    </Screen>
  );
};

const createStyles = ({ colors, radii, shadow, spacing }: Theme) =>
  StyleSheet.create({
    streak: {
      minHeight: 36,
      paddingLeft: spacing.sm,
      paddingRight: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      ...shadow,
    },
    cameraButton: { marginHorizontal: spacing.sm },
  });
