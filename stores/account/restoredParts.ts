import { z } from 'zod';
import type { BackupPart } from '../../utils/account/backupFormat';
import { createRecordStore, type RecordStore } from '../createRecordStore';
import type { UserSession } from '../UserSession';

/** The parts of the backup `id` that this phone has restored. */
export const restoredPartsSchema = z.object({ id: z.string(), partNumbers: z.array(z.number()) });

export function createRestoredPartStore(
  session: UserSession,
): RecordStore<z.infer<typeof restoredPartsSchema>> {
  return createRecordStore(session, {
    name: 'restoredParts',
    schema: restoredPartsSchema,
    getFilePaths: () => [],
  });
}

/** Records `part` as restored, and resolves to the numbers of its backup's missing parts. */
export async function recordRestoredPart(
  session: UserSession,
  { backupId, number, count }: BackupPart,
): Promise<number[]> {
  if (count === 1) return [];
  const store = session.getStore(createRestoredPartStore);
  const earlierParts = (await store.readRecords()).find(({ id }) => id === backupId);
  const partNumbers = [...new Set([...(earlierParts?.partNumbers ?? []), number])];
  await store.saveUrgentRecord({ id: backupId, partNumbers });
  return Array.from({ length: count }, (_, index) => index + 1).filter(
    (partNumber) => !partNumbers.includes(partNumber),
  );
}
