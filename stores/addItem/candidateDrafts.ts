import type { CandidateDraft } from '../../types/aiJobRecords';
import { createAiJobStore, setJobProgress } from '../aiJobs/aiJobStores';
import { runInBackground } from '../aiJobs/followAiJob';
import type { UserSession } from '../UserSession';

/** Shows the edits at once, and stores them so that they survive a restart. */
export function saveDrafts(session: UserSession, jobId: string, drafts: CandidateDraft[]): void {
  setJobProgress(session, jobId, { drafts });
  runInBackground(session, session.getStore(createAiJobStore).updateRecord(jobId, { drafts }));
}
