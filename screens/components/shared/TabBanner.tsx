import React from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineMessage, type MessageTone } from '../../../components/InlineMessage';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { AI_JOB_TEXTS } from '../../../constants/aiJobTexts';
import { useAiJobs } from '../../../hooks/useAiJob';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { JOB_ROUTE_NAMES } from '../../../hooks/useOpenAiJob';
import type { AiJobRecord } from '../../../types/aiJobRecords';

function describeJob(job: AiJobRecord): { message: string; tone: MessageTone } {
  const texts = AI_JOB_TEXTS[job.context.kind];
  if (job.phase === 'failed') return { message: texts.failedMessage, tone: 'error' };
  if (job.phase === 'running') return { message: `${texts.progressTitle}…`, tone: 'info' };
  if (job.phase === 'settling') return { message: 'Saving your pieces…', tone: 'info' };
  return { message: texts.readyMessage, tone: 'info' };
}

function isBeingDiscarded(job: AiJobRecord): boolean {
  return job.phase === 'settling' && job.selections.length === 0;
}

interface TabBannerProps {
  /** What still works without a connection. */
  offlineMessage?: string;
}

/** The notices under a tab's header: no connection, and the oldest AI job that awaits the user. */
export const TabBanner: React.FC<TabBannerProps> = ({ offlineMessage }) => {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const pendingJob = useAiJobs()
    .filter((job) => !isBeingDiscarded(job))
    .sort((first, second) => first.createdAt - second.createdAt)
    .at(0);

  if (isOnline && !pendingJob) return null;
  return (
    <View style={styles.container}>
      {!isOnline && <OfflineBanner message={offlineMessage} />}
      {pendingJob && (
        <InlineMessage
          {...describeJob(pendingJob)}
          icon="sparkles"
          action={{
            label: 'View',
            onPress: () =>
              navigation.navigate(JOB_ROUTE_NAMES[pendingJob.context.kind], {
                jobId: pendingJob.id,
              }),
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: 8, paddingBottom: 8 } });
