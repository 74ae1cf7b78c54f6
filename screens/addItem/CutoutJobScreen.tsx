import React from 'react';
import { Button } from '../../components/Button';
import { useAiJob } from '../../hooks/aiJobs/useAiJob';
import type { ScreenProps } from '../../types/navigation';
import { AiJobFrame } from '../aiJobs/components/AiJobFrame';
import { CandidateReview } from './components/CandidateReview';
import { NoClothingView } from './components/NoClothingView';

export const CutoutJobScreen: React.FC<ScreenProps<'CutoutJob'>> = ({ navigation, route }) => {
  const { jobId } = route.params;
  const { job } = useAiJob(jobId);
  const isForNewItems = job?.context.kind === 'cutout' && !job.context.itemId;
  const title = isForNewItems ? 'Add Item' : 'Remove background';

  return (
    <AiJobFrame
      jobId={jobId}
      title={title}
      resultKind="candidates"
      renderResult={(finishedJob) => <CandidateReview finishedJob={finishedJob} />}
      renderFailure={(failedJob) =>
        failedJob.errorCode === 'noClothingFound' && (
          <NoClothingView title={title} job={failedJob} isForNewItems={isForNewItems} />
        )
      }
      onChangePhoto={isForNewItems ? () => navigation.replace('AddItem') : undefined}
      renderFailureAction={() =>
        isForNewItems && (
          <Button
            variant="text"
            label="Add without AI"
            onPress={() => navigation.navigate('AddWithoutAi', { photoIds: [jobId] })}
          />
        )
      }
    />
  );
};
