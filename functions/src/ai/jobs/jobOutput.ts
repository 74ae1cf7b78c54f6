import { z } from 'zod';
import { candidateSchema, serverRenderSchema } from '../../../../common/aiJobs';
import { garmentAppearanceSchema } from '../../../../common/sprite/schemas';
import type { BlobStore } from '../../media/BlobStore';
import { getResultKey, type JobId } from './jobDocuments';

const detectionSchema = z.object({
  candidate: candidateSchema,
  appearance: garmentAppearanceSchema,
  /** Base64 of the full-size PNG, which the app receives only after paying for it. */
  image: z.string(),
});
export type Detection = z.infer<typeof detectionSchema>;

/** The content of a job's one blob. */
const jobOutputSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cutout'), detections: z.array(detectionSchema) }),
  serverRenderSchema,
]);
export type JobOutput = z.infer<typeof jobOutputSchema>;

/**
 * Resolves to `output` as stored, without body data. Rejects one that the app could not parse, so
 * that its job is refunded.
 */
export async function writeJobOutput(
  blobStore: BlobStore,
  id: JobId,
  output: JobOutput,
): Promise<JobOutput> {
  const storedOutput = jobOutputSchema.parse(output);
  const bytes = Buffer.from(JSON.stringify(storedOutput));
  const attributes = { ownerId: id.uid, contentType: 'application/json' };
  await blobStore.put(getResultKey(id), bytes, attributes);
  return storedOutput;
}

export async function readJobOutput(blobStore: BlobStore, id: JobId): Promise<JobOutput | null> {
  const bytes = await blobStore.read(getResultKey(id));
  return bytes && jobOutputSchema.parse(JSON.parse(bytes.toString()));
}
