import React from 'react';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAiJobs } from '../../hooks/aiJobs/useAiJob';
import { useLastDefined } from '../../hooks/useLastDefined';
import type { ScreenProps } from '../../types/navigation';
import { MarkItemView } from './components/MarkItemView';

export const MarkItemScreen: React.FC<ScreenProps<'MarkItem'>> = ({ navigation, route }) => {
  const job = useLastDefined(useAiJobs().find(({ id }) => id === route.params.jobId));
  const header = <Header title="Mark the item" onBack={() => navigation.goBack()} />;
  if (!job) return <Screen header={header} />;

  return (
    <MarkItemView job={job} header={header}>
      <AppText color="textSecondary" align="center">
        Put a box around it. You pay only if you keep it.
      </AppText>
    </MarkItemView>
  );
};
