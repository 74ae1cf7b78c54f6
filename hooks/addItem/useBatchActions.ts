import { TOKENS_PER_IMAGE } from '../../common/tokens';
import { saveDrafts } from '../../stores/addItem/candidateDrafts';
import {
  discardBatch,
  discardBatchCandidates,
  removePendingPhoto,
  retryFailedEntries,
} from '../../stores/addItem/editBatch';
import { keepBatchItems } from '../../stores/addItem/keepBatchItems';
import { createAiJobStore } from '../../stores/aiJobs/aiJobStores';
import type { CandidateDraft } from '../../types/aiJobRecords';
import { countEntries, type BatchEntry } from '../../utils/addItem/batchEntries';
import { listSelections } from '../../utils/addItem/candidateDrafts';
import { describeRefund } from '../../utils/addItem/describeRefund';
import { formatCount } from '../../utils/format';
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
  queuedCount: number;
  setDrafts: (entryId: string, drafts: CandidateDraft[]) => void;
  keep: AsyncAction<[]>;
  /** A refund needs no connection, tokens or consent, so this skips the AI gate. */
  keepNone: AsyncAction<[]>;
  discard: AsyncAction<[onDiscarded: () => void]>;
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

  const queuedCount = countEntries(entries, 'queued');
  // These stay in the batch, so the screen stays too, for the user to decide about them.
  const hasOtherPhotos = entries.some(
    ({ status, errorCode }) => status !== 'ready' && errorCode !== 'unsupportedImage',
  );

  const keep = useAsyncAction(async () => {
    const cost = { tokenCost: keptCount * TOKENS_PER_IMAGE, heldTokens };
    if (!(await checkAiAction('cutout', cost))) return;
    await keepBatchItems(session, readyJobs);
    // A job whose 24 hours had passed stays in the batch as a failed entry.
    const savedCount = readyJobs
      .filter(({ jobId }) => !session.getStore(createAiJobStore).findRecord(jobId))
      .flatMap(({ selections }) => selections).length;
    if (savedCount === 0) return;
    if (!hasOtherPhotos && savedCount === keptCount) return returnToCloset(savedCount);
    showToast({ message: `${formatCount(savedCount, 'item')} added`, tone: 'success' });
  });

  return {
    keptCount,
    heldTokens,
    queuedCount,
    setDrafts: (entryId, drafts) => saveDrafts(session, entryId, drafts),
    keep,
    keepNone: useAsyncAction(async () => {
      const jobIds = readyJobs.map(({ jobId }) => jobId);
      await discardBatchCandidates(session, jobIds);
      showToast({
        message: `Nothing kept. ${describeRefund(heldTokens, queuedCount)}.`,
        tone: 'info',
      });
      if (!hasOtherPhotos && navigation.isFocused()) navigation.goBack();
    }),
    discard: useAsyncAction(async (onDiscarded: () => void) => {
      const hasHold = countEntries(entries, 'running', 'ready') > 0;
      await discardBatch(session);
      if (hasHold)
        showToast({ message: 'Nothing kept. You get the tokens on hold back.', tone: 'info' });
      onDiscarded();
    }),
    retryEntries: useAsyncAction((entryIds: string[]) => retryFailedEntries(session, entryIds)),
    deleteEntry: useAsyncAction((entryId: string) => removePendingPhoto(session, entryId)),
  };
}
