import type { Box, Candidate } from '../../common/aiJobs';
import type { CandidateDraft, CutoutSelection } from '../../types/aiJobRecords';
import type { Item } from '../../types/records';
import { getDefaultName, resolveName } from '../itemDetails';

/** The largest gap between the halves of a dress, as a fraction of the photo's height. */
const MAX_DRESS_GAP = 0.03;

/** A doubtful candidate is not kept. */
function createDraft(selection: CutoutSelection, { doubt }: Candidate): CandidateDraft {
  return { ...selection, isKept: doubt === undefined, parts: [] };
}

function createSelection(draft: CandidateDraft): CutoutSelection {
  const { candidateIndexes, category, colour } = draft;
  return { candidateIndexes, name: resolveName(draft), category, colour };
}

function sortDrafts(drafts: CandidateDraft[]): CandidateDraft[] {
  return drafts.sort((first, second) => getDraftKey(first) - getDraftKey(second));
}

/** Identifies a draft within its job: the lowest index of its candidates. */
export function getDraftKey({ candidateIndexes }: CutoutSelection): number {
  return Math.min(...candidateIndexes);
}

/** Returns `editedDrafts`, and a new draft for each other candidate. */
export function createDrafts(
  candidates: Candidate[],
  editedDrafts: CandidateDraft[] = [],
): CandidateDraft[] {
  const editedIndexes = editedDrafts.flatMap(({ candidateIndexes }) => candidateIndexes);
  const newDrafts = candidates.map((candidate, index) => {
    const { category, colour } = candidate;
    const selection = { candidateIndexes: [index], name: resolveName(candidate), category, colour };
    return createDraft(selection, candidate);
  });
  return [...editedDrafts, ...newDrafts.filter((_draft, index) => !editedIndexes.includes(index))];
}

/** Keeps only the candidate that most likely shows `item`: the largest, preferring its category. */
export function createDraftsForItem(candidates: Candidate[], item: Item): CandidateDraft[] {
  const scores = candidates.map(
    ({ box, category }) => box.width * box.height + (category === item.category ? 1 : 0),
  );
  const bestIndex = scores.indexOf(Math.max(...scores));
  return createDrafts(candidates).map((draft, index) => ({
    ...draft,
    isKept: index === bestIndex,
  }));
}

export function updateDraft(
  drafts: CandidateDraft[],
  key: number,
  changes: Partial<CandidateDraft>,
): CandidateDraft[] {
  return drafts.map((draft) => (getDraftKey(draft) === key ? { ...draft, ...changes } : draft));
}

/** The merged draft has the details of `target`, except that a top and a bottom make a dress. */
export function mergeDrafts(
  drafts: CandidateDraft[],
  target: CandidateDraft,
  source: CandidateDraft,
): CandidateDraft[] {
  const pair = [target, source];
  const parts = pair.flatMap((draft) =>
    draft.parts.length > 0 ? draft.parts : createSelection(draft),
  );
  const isDress =
    pair
      .map(({ category }) => category)
      .sort()
      .join() === 'bottom,top';
  const dress = { category: 'dress', colour: target.colour } as const;
  const mergedDraft: CandidateDraft = {
    ...target,
    ...(isDress && { ...dress, name: getDefaultName(dress) }),
    candidateIndexes: parts
      .flatMap((part) => part.candidateIndexes)
      .sort((first, second) => first - second),
    isKept: true,
    parts,
  };
  const mergedKeys = pair.map(getDraftKey);
  const otherDrafts = drafts.filter((draft) => !mergedKeys.includes(getDraftKey(draft)));
  return sortDrafts([...otherDrafts, mergedDraft]);
}

export function splitDraft(
  drafts: CandidateDraft[],
  merged: CandidateDraft,
  candidates: Candidate[],
): CandidateDraft[] {
  const otherDrafts = drafts.filter((draft) => getDraftKey(draft) !== getDraftKey(merged));
  const parts = merged.parts.map((part) => createDraft(part, candidates[getDraftKey(part)]));
  return sortDrafts([...otherDrafts, ...parts]);
}

function isDirectlyAbove(upper: Box, lower: Box): boolean {
  const centerX = upper.x + upper.width / 2;
  return (
    upper.y < lower.y &&
    lower.y - (upper.y + upper.height) <= MAX_DRESS_GAP &&
    centerX > lower.x &&
    centerX < lower.x + lower.width
  );
}

/** Finds a top that touches a bottom of the same colour, which is how a split dress looks. */
export function findDressHalves(
  drafts: CandidateDraft[],
  candidates: Candidate[],
): [top: CandidateDraft, bottom: CandidateDraft] | null {
  const getBox = (draft: CandidateDraft): Box => candidates[getDraftKey(draft)].box;
  for (const top of drafts.filter(({ category }) => category === 'top')) {
    const bottom = drafts.find(
      (draft) =>
        draft.category === 'bottom' &&
        draft.colour === top.colour &&
        isDirectlyAbove(getBox(top), getBox(draft)),
    );
    if (bottom) return [top, bottom];
  }
  return null;
}

export function listSelections(drafts: CandidateDraft[]): CutoutSelection[] {
  return drafts.filter(({ isKept }) => isKept).map(createSelection);
}

/** Combines the kept drafts into the one selection that replaces the image of `item`. */
export function listSelectionsForItem(drafts: CandidateDraft[], item: Item): CutoutSelection[] {
  const candidateIndexes = listSelections(drafts).flatMap((kept) => kept.candidateIndexes);
  const { name, category, colour } = item;
  return candidateIndexes.length > 0 ? [{ candidateIndexes, name, category, colour }] : [];
}
