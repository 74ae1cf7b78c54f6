import React from 'react';
import type { ScreenProps } from '../../types/navigation';
import { AiJobFrame } from '../aiJobs/components/AiJobFrame';
import { FilmReview } from './components/FilmReview';

export const FilmJobScreen: React.FC<ScreenProps<'FilmJob'>> = ({ navigation, route }) => (
  <AiJobFrame
    jobId={route.params.jobId}
    title="AI Film"
    resultKind="film"
    onChangePhoto={() => navigation.popTo('SnapCamera', undefined, { merge: true })}
    renderResult={(film) =>
      film.job.context.kind === 'film' && <FilmReview film={film} context={film.job.context} />
    }
  />
);
