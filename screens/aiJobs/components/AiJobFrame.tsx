import React from 'react';
import type { AiJobResult, AiJobResultOf } from '../../../common/aiJobs';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useAiJob, type AiJobView } from '../../../hooks/aiJobs/useAiJob';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { AiJobRecord } from '../../../types/aiJobRecords';
import { AiJobFailureView } from './AiJobFailureView';
import { AiJobProgressView } from './AiJobProgressView';

export interface FinishedAiJob<Kind extends AiJobResult['kind']> extends AiJobView {
  job: AiJobRecord;
  result: AiJobResultOf<Kind>;
}

interface AiJobFrameProps<Kind extends AiJobResult['kind']> {
  jobId: string;
  /** The header's title while the job runs or has failed. */
  title: string;
  resultKind: Kind;
  renderResult: (finishedJob: FinishedAiJob<Kind>) => React.ReactNode;
  /** Handles "Try another photo". By default it goes back. */
  onChangePhoto?: () => void;
  /** Replaces the standard failure view, unless it returns false. */
  renderFailure?: (job: AiJobRecord) => React.ReactElement | false;
  renderFailureAction?: (jobView: AiJobView) => React.ReactNode;
}

/** A job's screen: its progress, then its failure or the result that `renderResult` shows. */
export function AiJobFrame<Kind extends AiJobResult['kind']>({
  jobId,
  title,
  resultKind,
  renderResult,
  onChangePhoto,
  renderFailure,
  renderFailureAction,
}: AiJobFrameProps<Kind>): React.ReactNode {
  const navigation = useAppNavigation();
  const jobView = useAiJob(jobId);
  const { job, result, photoUri } = jobView;
  const goBack = (): void => navigation.goBack();

  if (!job) return <Screen header={<Header title={title} onClose={goBack} />} />;
  if (job.phase === 'failed') {
    return (
      renderFailure?.(job) || (
        <AiJobFailureView
          title={title}
          job={job}
          photoUri={photoUri}
          onChangePhoto={onChangePhoto ?? goBack}
          secondaryAction={renderFailureAction?.(jobView)}
        />
      )
    );
  }
  if (job.phase === 'running' || result?.kind !== resultKind) {
    return <AiJobProgressView title={title} job={job} jobView={jobView} />;
  }
  return renderResult({ ...jobView, job, result: result as AiJobResultOf<Kind> });
}
