import { useFocusEffect } from '@react-navigation/native';
import React, { useCallback, useEffect, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { AppText } from '../../../components/AppText';
import { Header } from '../../../components/Header';
import { InlineMessage } from '../../../components/InlineMessage';
import { ProgressBar } from '../../../components/ProgressBar';
import { ProgressSteps } from '../../../components/ProgressSteps';
import { Screen } from '../../../components/Screen';
import { TokenAmount } from '../../../components/TokenAmount';
import { TokenBalancePill } from '../../../components/TokenBalancePill';
import { AI_JOB_TEXTS, describeInterruption } from '../../../constants/aiJobTexts';
import type { Theme } from '../../../constants/theme';
import type { AiJobView } from '../../../hooks/aiJobs/useAiJob';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { AiJobRecord } from '../../../types/aiJobRecords';
import { useThemedStyles } from '../../../utils/theme';
import { ScanningPreview } from './ScanningPreview';

/** A phone can take minutes to notice that a weak signal carries nothing. */
const SLOW_JOB_DELAY_MS = 15_000;

interface AiJobProgressViewProps {
  title: string;
  job: AiJobRecord;
  jobView: AiJobView;
}

/** A running job. It can be left once it is interrupted or slow; the job then goes on by itself. */
export const AiJobProgressView: React.FC<AiJobProgressViewProps> = ({ title, job, jobView }) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const { totalTokens } = useAccount();
  const { interruptionCode, isReceived, photoUri } = jobView;
  const { progressTitle, steps } = AI_JOB_TEXTS[job.context.kind];
  const [isSlow, setIsSlow] = useState(false);
  const isDismissible = isSlow || interruptionCode !== undefined;
  const activeIndex = isReceived ? 1 : 0;

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_JOB_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (isDismissible) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => subscription.remove();
    }, [isDismissible]),
  );

  return (
    <Screen
      isScrollable
      hasFooterBar
      header={
        <Header title={title} onClose={isDismissible ? () => navigation.goBack() : undefined}>
          <TokenBalancePill tokenCount={totalTokens} />
        </Header>
      }
      footer={
        <TokenAmount variant="footnote" color="textSecondary" style={styles.hold}>
          {`${TOKENS_PER_IMAGE} tokens on hold. You get them back if it fails.`}
        </TokenAmount>
      }
    >
      {interruptionCode && (
        <InlineMessage tone="warning" message={describeInterruption(interruptionCode)} />
      )}
      <ScanningPreview
        photoUri={photoUri}
        figure={'figure' in job.context ? job.context.figure : null}
      />
      <View style={styles.heading}>
        <AppText role="heading" variant="title" align="center">
          {progressTitle}
        </AppText>
        {!interruptionCode && (
          <AppText color="textSecondary" align="center">
            {isSlow
              ? 'Still working. You can leave this screen.'
              : 'This takes 90 seconds at most.'}
          </AppText>
        )}
      </View>
      <ProgressBar label={progressTitle} progress={(activeIndex + 0.6) / steps.length} color="ai" />
      <ProgressSteps steps={steps} activeIndex={activeIndex} />
    </Screen>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { gap: spacing.sm, marginVertical: spacing.sm },
    hold: { alignSelf: 'center' },
  });
