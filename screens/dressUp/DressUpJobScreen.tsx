import React from 'react';
import type { ScreenProps } from '../../types/navigation';
import { AiJobFrame } from '../aiJobs/components/AiJobFrame';
import { OutfitResultView } from './components/OutfitResultView';

export const DressUpJobScreen: React.FC<ScreenProps<'DressUpJob'>> = ({ route }) => (
  <AiJobFrame
    jobId={route.params.jobId}
    title="Dress-Up"
    resultKind="dressUp"
    renderResult={(finishedJob) => <OutfitResultView finishedJob={finishedJob} />}
  />
);
