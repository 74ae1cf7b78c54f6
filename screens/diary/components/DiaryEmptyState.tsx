import React from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { DelayedReveal } from '../../../components/DelayedReveal';
import { Skeleton } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSnaps } from '../../../hooks/useRecords';
import { useTheme } from '../../../utils/theme';
import { LoadFailureState } from '../../components/LoadFailureState';

const SKELETON_WEEK_COUNT = 4;

/** Replaces the calendar while the snaps load, when they fail to, and when there are none. */
export const DiaryEmptyState: React.FC = () => {
  const { spacing } = useTheme();
  const navigation = useAppNavigation();
  const { status, reload } = useSnaps();

  if (status === 'loading') {
    return (
      <DelayedReveal label="Loading your diary">
        <View style={{ gap: spacing.sm }}>
          <Skeleton width={160} height={36} />
          {Array.from({ length: SKELETON_WEEK_COUNT }, (_week, weekIndex) => (
            <Skeleton key={weekIndex} height={72} radius="thumbnail" />
          ))}
        </View>
      </DelayedReveal>
    );
  }
  if (status === 'failed') return <LoadFailureState subject="your diary" onRetry={reload} />;
  return (
    <StateView
      size="section"
      illustration="empty-snaps"
      title="Start your outfit diary"
      message="One snap a day fills your calendar."
      style={{ marginTop: spacing.xxl }}
    >
      <Button
        icon="camera"
        label="Snap today’s outfit"
        onPress={() => navigation.navigate('SnapCamera')}
      />
    </StateView>
  );
};
