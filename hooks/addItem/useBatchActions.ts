import { TOKENS_PER_IMAGE } from '../../common/tokens';
import { saveDrafts } from '../../stores/addItem/candidateDrafts';
import {
  deleteFailedEntry,
  discardBatch,
  discardBatchCandidates,
  keepBatchItems,
  retryFailedEntries,
} from '../../stores/addItem/editBatch';
import { createAiJobStore } from '../../stores/aiJobs/aiJobStores';
import type { CandidateDraft } from '../../types/aiJobRecords';
import type { BatchEntry } from '../../utils/addItem/batchEntries';
import { listSelections } from '../../utils/addItem/candidateDrafts';
import { useAiGate } from '../aiJobs/useAiGate';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import { useReturnToCloset } from './useReturnToCloset';

interface BatchActions {
  keptCount: number;
  /** The tokens on hold for the photos that have candidates. */
  heldTokens: number;
  setDrafts: (entryId: string, drafts: CandidateDraft[]) => void;
  keep: AsyncAction<[]>;
  /** A refund needs no connection, tokens or consent, so this skips the AI gate. */
  keepNone: AsyncAction<[]>;
  discard: AsyncAction<[]>;
  retryEntries: AsyncAction<[entryIds: string[]]>;
  deleteEntry: AsyncAction<[entryId: string]>;
}

export function useBatchActions(entries: BatchEntry[]): BatchActions {
  const session = useSession();
  const navigation = useAppNavigation();
  const checkAiAction = useAiGate();
  const showToast = useToast();
  const returnToCloset = useReturnToCloset();
  const readyJobs = entries
    .filter(({ status }) => status === 'ready')
    .map(({ id, drafts }) => ({ jobId: id, selections: listSelections(drafts) }));
  const keptCount = readyJobs.flatMap(({ selections }) => selections).length;
  const heldTokens = readyJobs.length * TOKENS_PER_IMAGE;

  const leaveWithRefund = (): void => {
    showToast({ message: 'Nothing kept. You get the tokens on hold back.', tone: 'info' });
    if (navigation.isFocused()) navigation.goBack();
  };

  const keep = useAsyncAction(async () => {
    const cost = { tokenCost: keptCount * TOKENS_PER_IMAGE, heldTokens };
    if (!(await checkAiAction('cutout', cost))) return;
    await keepBatchItems(session, readyJobs);
    // A job whose 24 hours had passed stays in the batch as a failed entry.
    const savedCount = readyJobs
      .filter(({ jobId }) => !session.getStore(createAiJobStore).findRecord(jobId))
      .flatMap(({ selections }) => selections).length;
    if (savedCount > 0) returnToCloset(savedCount);
  });

  return {
    keptCount,
    heldTokens,
    setDrafts: (entryId, drafts) => saveDrafts(session, entryId, drafts),
    keep,
    keepNone: useAsyncAction(async () => {
      const jobIds = readyJobs.map(({ jobId }) => jobId);
      await discardBatchCandidates(session, jobIds);
      leaveWithRefund();
    }),
    discard: useAsyncAction(async () => {
      await discardBatch(session);
      leaveWithRefund();
    }),
    retryEntries: useAsyncAction((entryIds: string[]) => retryFailedEntries(session, entryIds)),
    deleteEntry: useAsyncAction((entryId: string) => deleteFailedEntry(session, entryId)),
  };
}
