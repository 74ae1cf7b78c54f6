import { useIsFocused } from '@react-navigation/native';
import React, { useEffect } from 'react';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { RefundBadge } from '../../../components/RefundBadge';
import { Screen } from '../../../components/Screen';
import { StateView } from '../../../components/StateView';
import { PHOTO_FAILURE_TITLES } from '../../../constants/aiJobTexts';
import { ERROR_MESSAGES } from '../../../constants/errorMessages';
import { useOpenAiJob } from '../../../hooks/aiJobs/useOpenAiJob';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../hooks/useServices';
import type { AiJobRecord } from '../../../types/aiJobRecords';
import { hasOnlyPhotoCopy } from '../../../utils/aiJobs/jobStates';
import { BalanceButton } from '../../components/BalanceButton';
import { DiscardPhotoSheet } from './DiscardPhotoSheet';

const RESTORED_MESSAGE = 'This photo wasn’t finished when the backup was made.';

interface AiJobFailureViewProps {
  title: string;
  job: AiJobRecord;
  photoUri: string | null;
  onChangePhoto: () => void;
  /** Shown under the main button. */
  secondaryAction?: React.ReactNode;
}

export const AiJobFailureView: React.FC<AiJobFailureViewProps> = ({
  title,
  job,
  photoUri,
  onChangePhoto,
  secondaryAction,
}) => {
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const repeatJob = useOpenAiJob('replace');
  const errorCode = job.errorCode ?? 'unknown';
  const photoFailureTitle = PHOTO_FAILURE_TITLES[errorCode];
  const { context } = job;
  // Only a restore stores a failed job without a code.
  const isRestored = job.errorCode === null;
  const leaveGuard = useLeaveGuard(useIsFocused() && hasOnlyPhotoCopy(job) && !repeatJob.isRunning);

  const changePhoto = (): void => {
    leaveGuard.allowLeave();
    onChangePhoto();
  };

  useEffect(() => haptics.playEffect('error'), [haptics]);

  const mainButton = photoFailureTitle ? (
    <Button icon="camera" label="Try another photo" onPress={changePhoto} />
  ) : (
    <Button
      variant="ai"
      icon="refresh"
      label="Try again"
      tokenCost={TOKENS_PER_IMAGE}
      isBusy={repeatJob.isRunning}
      onPress={() => repeatJob.runAction({ context, photoUri })}
    />
  );

  return (
    <Screen
      isScrollable
      header={
        <Header title={title} onClose={() => navigation.goBack()}>
          <BalanceButton />
        </Header>
      }
      footer={
        <>
          {mainButton}
          {secondaryAction}
        </>
      }
    >
      <StateView
        isAlert
        illustration={errorCode === 'noClothingFound' ? 'state-no-clothing-found' : 'state-failed'}
        title={isRestored ? 'Not finished yet' : (photoFailureTitle ?? 'That didn’t work')}
        message={isRestored ? RESTORED_MESSAGE : ERROR_MESSAGES[errorCode]}
      >
        {job.refundedTokens > 0 ? (
          <RefundBadge tokenCount={job.refundedTokens} />
        ) : (
          !isRestored &&
          errorCode !== 'resultExpired' && (
            <Badge tone="success" label="No tokens were used" style={{ alignSelf: 'center' }} />
          )
        )}
      </StateView>
      <DiscardPhotoSheet guard={leaveGuard} />
    </Screen>
  );
};
