import React from 'react';
import { View } from 'react-native';
import { DelayedReveal } from '../../../components/DelayedReveal';
import { Skeleton } from '../../../components/Skeleton';
import type { LoadState } from '../../../hooks/combineLoadStates';
import { useTheme } from '../../../utils/theme';
import { LoadFailureState } from '../../components/LoadFailureState';

/** Replaces the days of the diary while they load, and when they fail to. */
export const DiaryPlaceholder: React.FC<{ loadState: LoadState }> = ({ loadState }) => {
  const { spacing } = useTheme();
  if (loadState.status === 'failed') {
    return <LoadFailureState subject="your diary" onRetry={loadState.retryLoad} />;
  }
  return (
    <DelayedReveal label="Loading your diary">
      <View style={{ gap: spacing.md }}>
        <Skeleton height={72} radius="thumbnail" />
        <Skeleton height={280} radius="card" />
      </View>
    </DelayedReveal>
  );
};
