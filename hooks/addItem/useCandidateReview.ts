import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Candidate } from '../../common/aiJobs';
import { TOKENS_PER_IMAGE } from '../../common/tokens';
import { saveDrafts } from '../../stores/addItem/candidateDrafts';
import { runInBackground } from '../../stores/aiJobs/followAiJob';
import { settleCutoutJob } from '../../stores/aiJobs/settleCutoutJob';
import type { AiJobRecord, CandidateDraft } from '../../types/aiJobRecords';
import type { Item } from '../../types/records';
import {
  createDrafts,
  createDraftsForItem,
  listSelections,
  listSelectionsForItem,
} from '../../utils/addItem/candidateDrafts';
import { useAiGate } from '../aiJobs/useAiGate';
import { useAiJobs } from '../aiJobs/useAiJob';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useItems } from '../useRecords';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import { useReturnToCloset } from './useReturnToCloset';

interface CandidateReviewState {
  /** The item whose background the job removes. */
  targetItem: Item | undefined;
  drafts: CandidateDraft[];
  setDrafts: (drafts: CandidateDraft[]) => void;
  /** True until selections have been sent. */
  isUndecided: boolean;
  /** The number of cut-outs that `keep` pays for. */
  keptCount: number;
  keep: AsyncAction<[]>;
  /** Requests the refund, which is sent later if the phone is offline. */
  discardCandidates: () => void;
}

/** The decision about one photo's candidates. It leaves the screen once the items are saved. */
export function useCandidateReview(
  job: AiJobRecord,
  candidates: Candidate[],
  editedDrafts: CandidateDraft[] | undefined,
): CandidateReviewState {
  const session = useSession();
  const navigation = useAppNavigation();
  const checkAiAction = useAiGate();
  const showToast = useToast();
  const returnToCloset = useReturnToCloset();
  const [isDiscarded, setIsDiscarded] = useState(false);
  const storedJob = useAiJobs().find(({ id }) => id === job.id);
  const targetItemId = job.context.kind === 'cutout' ? job.context.itemId : undefined;
  const targetItem = useItems().records.find(({ id }) => id === targetItemId);
  const drafts = createDrafts(
    candidates,
    editedDrafts ?? job.drafts ?? (targetItem && createDraftsForItem(candidates, targetItem)),
  );
  const selections = targetItem
    ? listSelectionsForItem(drafts, targetItem)
    : listSelections(drafts);

  // The job also ends without `keep`, when an earlier launch sent its selections.
  const isSaved = !storedJob && !isDiscarded;
  const isFocused = useIsFocused();
  const showSavedItems = useEffectEvent(() => {
    if (!targetItem) return returnToCloset(selections.length);
    showToast({ message: 'Background removed', tone: 'success' });
    navigation.goBack();
  });
  useEffect(() => {
    if (isSaved && isFocused) showSavedItems();
  }, [isSaved, isFocused]);

  const keep = useAsyncAction(async () => {
    const cost = { tokenCost: selections.length * TOKENS_PER_IMAGE, heldTokens: TOKENS_PER_IMAGE };
    if (await checkAiAction('cutout', cost)) await settleCutoutJob(session, job.id, selections);
  });

  const discardCandidates = (): void => {
    setIsDiscarded(true);
    runInBackground(session, settleCutoutJob(session, job.id, []));
    showToast({
      message: `Nothing kept. You get your ${TOKENS_PER_IMAGE} tokens back.`,
      tone: 'info',
    });
  };

  return {
    targetItem,
    drafts,
    setDrafts: (newDrafts) => saveDrafts(session, job.id, newDrafts),
    isUndecided: storedJob?.phase === 'awaitingSelection',
    keptCount: selections.length,
    keep,
    discardCandidates,
  };
}
