import React from 'react';
import { Button } from '../../components/Button';
import type { AiJobView } from '../../hooks/aiJobs/useAiJob';
import { useDeclinedJobLookup } from '../../hooks/dressUp/useAvatarResult';
import type { ScreenProps } from '../../types/navigation';
import { AiJobFrame } from '../aiJobs/components/AiJobFrame';
import { AvatarResultView } from './components/AvatarResultView';

export const AvatarJobScreen: React.FC<ScreenProps<'AvatarJob'>> = ({ navigation, route }) => {
  const findDeclinedJobId = useDeclinedJobLookup();

  const openBuilder = (): void => {
    // A job that was opened from a tab's banner has no builder under it.
    if (navigation.getState().routes.at(-2)?.name === 'Tabs') navigation.replace('AvatarBuilder');
    else navigation.goBack();
  };
  const renderFailureAction = ({ job }: AiJobView): React.ReactNode => {
    const jobId = job && findDeclinedJobId(job);
    return jobId ? (
      <Button
        variant="text"
        label="Back to the last one"
        onPress={() => navigation.replace('AvatarJob', { jobId })}
      />
    ) : null;
  };

  return (
    <AiJobFrame
      jobId={route.params.jobId}
      title="Avatar Builder"
      resultKind="avatar"
      renderResult={(finishedJob) => <AvatarResultView finishedJob={finishedJob} />}
      onChangePhoto={openBuilder}
      renderFailureAction={renderFailureAction}
    />
  );
};
