import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ErrorCode } from '../../common/errors';
import type { CollectionDefinition } from '../../services/storage/RecordRepository';
import { visibilitySchema } from '../../types/records';
import { createRecordStore, type RecordStore } from '../createRecordStore';
import type { UserSession } from '../UserSession';

/** The owner's latest choice for the snap `id`, until the server confirms it. */
const visibilityChangeSchema = z.object({
  id: z.string(),
  /** Distinguishes this choice from earlier and later ones for the same snap. */
  changeId: z.string(),
  visibility: visibilitySchema,
  /** The revision that a publish read first. Retries keep it, so a later withdrawal always wins. */
  revision: z.number().nullable(),
  /** True when the server has, or may have, a copy that friends can see. */
  isExposed: z.boolean(),
  /** True for a new day or caption of a shared snap. It never shares a snap that has been withdrawn. */
  isEdit: z.boolean().optional(),
  /** True until the withdrawal that this publish replaced has been sent, to remove the old likes. */
  needsWithdrawal: z.boolean().optional(),
});
export type VisibilityChange = z.infer<typeof visibilityChangeSchema>;

export const VISIBILITY_CHANGE_COLLECTION: CollectionDefinition<VisibilityChange> = {
  name: 'visibilityChanges',
  schema: visibilityChangeSchema,
  getFilePaths: () => [],
};

export function createVisibilityChangeStore(session: UserSession): RecordStore<VisibilityChange> {
  return createRecordStore(session, VISIBILITY_CHANGE_COLLECTION);
}

/** The state of the last attempt to send a snap's change. */
type SharingAttempt =
  | { phase: 'sending'; uploadProgress: number }
  | { phase: 'retrying' }
  | { phase: 'refused'; errorCode: ErrorCode };

export type SharingAttemptsBySnapId = Record<string, SharingAttempt | undefined>;

export function createSharingAttemptStore(): StoreApi<SharingAttemptsBySnapId> {
  return createStore<SharingAttemptsBySnapId>(() => ({}));
}

export function setSharingAttempt(
  session: UserSession,
  snapId: string,
  attempt: SharingAttempt | undefined,
): void {
  session.getStore(createSharingAttemptStore).setState({ [snapId]: attempt });
}
