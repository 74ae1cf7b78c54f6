import type { AiJobSnapshot, Candidate } from '../../../common/aiJobs';
import {
  addCandidateCallable,
  resumeAiJobCallable,
  settleCutoutJobCallable,
  startAiJobCallable,
} from '../../../common/callables/aiJobs';
import { AppError } from '../../../common/errors';
import { buildFailureSnapshot, buildResultSnapshot, encodeBase64 } from './builders';
import { TEST_USER, type TestDevice } from './createTestDevice';

const image = encodeBase64('cut-out');

export const CUTOUT_APPEARANCE = { silhouette: 'tee', baseColor: '#26325c' } as const;

export const TEE: Candidate = {
  name: 'Navy tee',
  category: 'top',
  colour: 'Navy',
  box: { x: 0.2, y: 0.1, width: 0.6, height: 0.3 },
  preview: image,
};

export const SKIRT: Candidate = {
  name: 'Red skirt',
  category: 'bottom',
  colour: 'Red',
  box: { x: 0.2, y: 0.4, width: 0.6, height: 0.5 },
  preview: image,
};

/** A photo's content names its candidates. Any other photo has no clothing. */
const CANDIDATES_BY_PHOTO: Record<string, Candidate[] | undefined> = {
  tee: [TEE],
  outfit: [TEE, SKIRT],
  hiddenSkirt: [
    { ...TEE, appearance: CUTOUT_APPEARANCE },
    { ...SKIRT, doubt: 'mostlyHidden' },
  ],
};

/** Handles the cut-out callables of `phone`, holding and charging its permanent tokens. */
export function installCutoutServer({ services: { database, functions } }: TestDevice) {
  const accountPath = `users/${TEST_USER.uid}`;
  const snapshotsByJobId = new Map<string, AiJobSnapshot>();
  const settledJobIds = new Set<string>();
  const getBalance = (): number => database.documents.get(accountPath)!.permanentTokens;
  const setBalance = (permanentTokens: number) =>
    database.setDocument(accountPath, { permanentTokens });

  function spendTokens(tokenCount: number) {
    if (tokenCount > getBalance()) throw new AppError('insufficientTokens', 'Balance is too low');
    setBalance(getBalance() - tokenCount);
  }

  function installHandlers() {
    functions.setHandler(startAiJobCallable, ({ jobId, input }) => {
      if (snapshotsByJobId.has(jobId)) return snapshotsByJobId.get(jobId)!;
      const content = 'photo' in input ? Buffer.from(input.photo, 'base64').toString() : '';
      const candidates =
        'box' in input && input.box ? [{ ...TEE, box: input.box }] : CANDIDATES_BY_PHOTO[content];
      if (!candidates) return buildFailureSnapshot('noClothingFound');
      spendTokens(10);
      snapshotsByJobId.set(jobId, buildResultSnapshot({ kind: 'candidates', candidates }));
      return snapshotsByJobId.get(jobId)!;
    });
    functions.setHandler(addCandidateCallable, ({ jobId, box }) => {
      const { candidates } = snapshotsByJobId.get(jobId)!.result as { candidates: Candidate[] };
      return buildResultSnapshot({
        kind: 'candidates',
        candidates: [...candidates, { ...SKIRT, box }],
      });
    });
    functions.setHandler(
      resumeAiJobCallable,
      ({ jobId }) => snapshotsByJobId.get(jobId) ?? buildFailureSnapshot('jobNotReceived'),
    );
    functions.setHandler(settleCutoutJobCallable, ({ jobId, selections }) => {
      if (!settledJobIds.has(jobId)) spendTokens(selections.length * 10 - 10);
      settledJobIds.add(jobId);
      const cutouts = selections.map((_, selectionIndex) => ({
        selectionIndex,
        image,
        thumbnail: image,
        appearance: CUTOUT_APPEARANCE,
        source: { box: TEE.box, rotationDegrees: 0 as const },
      }));
      return buildResultSnapshot({ kind: 'cutout', cutouts });
    });
  }

  installHandlers();
  return { getBalance, setBalance, installHandlers };
}
