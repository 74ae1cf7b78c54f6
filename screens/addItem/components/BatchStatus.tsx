import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { InlineMessage } from '../../../components/InlineMessage';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { describeInterruption } from '../../../constants/aiJobTexts';
import { ERROR_MESSAGES } from '../../../constants/errorMessages';
import type { BatchState } from '../../../hooks/addItem/useBatch';
import { useAiGate } from '../../../hooks/aiJobs/useAiGate';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { countEntries, isEntryRetryable } from '../../../utils/addItem/batchEntries';
import { formatCount } from '../../../utils/format';
import { CELL_PADDING } from './cardStyles';

function describeProgress({ entries, finishedCount, isKeeping }: BatchState): string {
  if (isKeeping)
    return `Saving: ${formatCount(countEntries(entries, 'ready', 'settling'), 'photo')} to go`;
  return `${finishedCount} of ${formatCount(entries.length, 'photo')} done`;
}

function describeNextStep({ entries, finishedCount, isKeeping }: BatchState): string {
  if (isKeeping || finishedCount < entries.length)
    return 'You can leave this screen. We’ll carry on.';
  return countEntries(entries, 'ready') > 0
    ? 'Untick what you don’t want. Pieces wait for 24 hours.'
    : 'Tap a photo to see what you can do.';
}

interface BatchStatusProps {
  batch: BatchState;
  onRetry: (entryIds: string[]) => void;
}

/** How far the batch is, and what it waits for. */
export const BatchStatus: React.FC<BatchStatusProps> = ({ batch, onRetry }) => {
  const navigation = useAppNavigation();
  const checkAiAction = useAiGate();
  const { entries, finishedCount, blocker } = batch;
  const interruptionCode = blocker === 'offline' ? 'offline' : batch.interruptionCode;
  const retryableEntries = entries.filter(isEntryRetryable);
  const progressText = describeProgress(batch);
  useAnnouncement(progressText);

  return (
    <View style={styles.container}>
      <AppText variant="headline">{progressText}</AppText>
      <ProgressBar label="Photos done" progress={finishedCount / entries.length} color="ai" />
      {!blocker && !interruptionCode && (
        <AppText variant="footnote" color="textSecondary">
          {describeNextStep(batch)}
        </AppText>
      )}
      {interruptionCode && (
        <InlineMessage tone="warning" message={describeInterruption(interruptionCode)} />
      )}
      {retryableEntries.length > 1 && !batch.isKeeping && (
        <InlineMessage
          tone="warning"
          title={`${retryableEntries.length} photos didn’t work.`}
          message={ERROR_MESSAGES[retryableEntries[0].errorCode ?? 'unknown']}
          action={{
            label: 'Retry all',
            onPress: () => onRetry(retryableEntries.map(({ id }) => id)),
          }}
        />
      )}
      {blocker === 'balance' && (
        <InlineMessage
          tone="warning"
          title="Paused."
          message="You’re out of tokens. We’ll carry on when you have more."
          action={{
            label: 'Get tokens',
            onPress: () => navigation.navigate('Plan', { reason: 'tokens' }),
          }}
        />
      )}
      {blocker === 'consent' && (
        <InlineMessage
          tone="warning"
          title="Paused."
          message="AI features are off."
          action={{ label: 'Turn on', onPress: () => void checkAiAction('cutout') }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: 8, padding: CELL_PADDING } });
