import React from 'react';
import { StyleSheet } from 'react-native';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useAvatarResult } from '../../../hooks/dressUp/useAvatarResult';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useToast } from '../../../hooks/useToast';
import type { FinishedAiJob } from '../../aiJobs/components/AiJobFrame';
import { BalanceButton } from '../../components/BalanceButton';
import { DiscardResultSheet } from './DiscardResultSheet';
import { LookPicker } from './LookPicker';
import { ResultStage } from './ResultStage';
import { TouchUpPanel } from './TouchUpPanel';

interface AvatarResultViewProps {
  finishedJob: FinishedAiJob<'avatar'>;
}

export const AvatarResultView: React.FC<AvatarResultViewProps> = ({ finishedJob }) => {
  const { job, result } = finishedJob;
  const navigation = useAppNavigation();
  const showToast = useToast();
  const guard = useLeaveGuard(true);
  const avatarResult = useAvatarResult(job, result);
  const { looks, lookIndex, keepAvatar, discardAvatar, startRetry } = avatarResult;
  const traits = looks[lookIndex];

  const keep = useAsyncAction(async () => {
    await keepAvatar();
    guard.allowLeave();
    showToast({ message: 'Your avatar is ready to dress', tone: 'success' });
    navigation.popTo('Tabs');
  });
  const retry = useAsyncAction(async () => {
    const jobId = await startRetry();
    if (!jobId) return;
    guard.allowLeave();
    navigation.replace('AvatarJob', { jobId });
  });

  return (
    <Screen
      header={
        <Header title="Meet pixel you" onBack={() => navigation.goBack()}>
          <BalanceButton />
        </Header>
      }
      footer={
        <ButtonRow>
          <Button
            variant="aiSecondary"
            icon="refresh"
            label="Retry"
            tokenCost={TOKENS_PER_IMAGE}
            isBusy={retry.isRunning}
            isDisabled={keep.isRunning}
            onPress={retry.runAction}
          />
          <Button
            label="Keep"
            isBusy={keep.isRunning}
            isDisabled={retry.isRunning}
            onPress={keep.runAction}
            style={styles.keepButton}
          />
        </ButtonRow>
      }
    >
      <ResultStage
        variant="lilac"
        label="Your new avatar"
        config={{ ...result.spriteConfig, avatarTraits: traits, pose: 'wave' }}
      >
        {looks.length > 1 && (
          <LookPicker looks={looks} lookIndex={lookIndex} onSelect={avatarResult.selectLook} />
        )}
      </ResultStage>
      <TouchUpPanel
        traits={traits}
        originalTraits={avatarResult.originalTraits}
        onChange={avatarResult.setTraits}
      />
      <DiscardResultSheet subject="avatar" guard={guard} deleteResult={discardAvatar} />
    </Screen>
  );
};

const styles = StyleSheet.create({ keepButton: { minWidth: 132 } });
