import React from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineMessage, type MessageTone } from '../../components/InlineMessage';
import { OfflineBanner } from '../../components/OfflineBanner';
import { AI_JOB_TEXTS } from '../../constants/aiJobTexts';
import { useBatch, type BatchState } from '../../hooks/addItem/useBatch';
import { useUnsentPhotos } from '../../hooks/addItem/usePendingPhotos';
import { useAiJobs } from '../../hooks/aiJobs/useAiJob';
import { JOB_ROUTE_NAMES } from '../../hooks/aiJobs/useOpenAiJob';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AiJobRecord } from '../../types/aiJobRecords';
import { countEntries } from '../../utils/addItem/batchEntries';
import { isBeingDiscarded } from '../../utils/aiJobs/jobStates';
import { formatCount } from '../../utils/format';

interface Notice {
  message: string;
  tone: MessageTone;
}

function describeJob(job: AiJobRecord): Notice {
  const texts = AI_JOB_TEXTS[job.context.kind];
  if (job.phase === 'failed') return { message: texts.failedMessage, tone: 'error' };
  if (job.phase === 'running') return { message: `${texts.progressTitle}…`, tone: 'info' };
  if (job.phase === 'settling') return { message: 'Saving your pieces…', tone: 'info' };
  return { message: texts.readyMessage, tone: 'info' };
}

function describeBatch({ entries, finishedCount, blocker, isKeeping }: BatchState): Notice {
  const photoCount = formatCount(entries.length, 'photo');
  const progress = `${finishedCount} of ${photoCount}`;
  if (isKeeping) return { message: 'Saving your pieces…', tone: 'info' };
  if (blocker) return { message: `Your batch is paused at ${progress}.`, tone: 'warning' };
  if (finishedCount < entries.length) {
    return { message: `Finding your clothes: ${progress} done.`, tone: 'info' };
  }
  if (countEntries(entries, 'ready') === 0) {
    return { message: `Your batch has ${photoCount} left over.`, tone: 'info' };
  }
  return { message: 'Your batch is ready to pick.', tone: 'info' };
}

interface TabBannerProps {
  /** What still works without a connection. */
  offlineMessage?: string;
}

/** The notices under a tab's header: no connection, the oldest AI job, the batch and unsent photos. */
export const TabBanner: React.FC<TabBannerProps> = ({ offlineMessage }) => {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const batch = useBatch();
  const hasBatch = batch.entries.length > 0;
  const unsentCount = useUnsentPhotos().length;
  const pendingJob = useAiJobs()
    .filter((job) => !job.batch && !isBeingDiscarded(job))
    .sort((first, second) => first.createdAt - second.createdAt)
    .at(0);

  if (isOnline && !pendingJob && !hasBatch && unsentCount === 0) return null;
  return (
    <View>
      {!isOnline && <OfflineBanner message={offlineMessage} />}
      {pendingJob && (
        <InlineMessage
          {...describeJob(pendingJob)}
          icon="sparkles"
          style={styles.notice}
          action={{
            label: 'View',
            onPress: () =>
              navigation.navigate(JOB_ROUTE_NAMES[pendingJob.context.kind], {
                jobId: pendingJob.id,
              }),
          }}
        />
      )}
      {hasBatch && (
        <InlineMessage
          {...describeBatch(batch)}
          icon="images"
          style={styles.notice}
          action={{ label: 'View', onPress: () => navigation.navigate('Batch') }}
        />
      )}
      {unsentCount > 0 && (
        <InlineMessage
          tone="info"
          icon="camera"
          message={`You have ${formatCount(unsentCount, 'photo')} to add.`}
          style={styles.notice}
          action={{ label: 'View', onPress: () => navigation.navigate('AddItem') }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ notice: { marginBottom: 8 } });
