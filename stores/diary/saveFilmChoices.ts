import type { FilmChoices } from '../../types/aiJobRecords';
import { createAiJobStore } from '../aiJobs/aiJobStores';
import type { UserSession } from '../UserSession';

export function saveFilmChoices(
  session: UserSession,
  jobId: string,
  filmChoices: FilmChoices,
): Promise<void> {
  return session.getStore(createAiJobStore).updateRecord(jobId, { filmChoices });
}
