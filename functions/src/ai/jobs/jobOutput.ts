import { z } from 'zod';
import { candidateSchema } from '../../../../common/aiJobs';
import { garmentAppearanceSchema, spriteConfigSchema } from '../../../../common/sprite/schemas';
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
  z.object({
    kind: z.enum(['avatar', 'dressUp', 'film']),
    render: z.string().min(1),
    spriteConfig: spriteConfigSchema,
  }),
]);
export type JobOutput = z.infer<typeof jobOutputSchema>;

/** Rejects an `output` that the app could not parse, so that its job is refunded. */
export async function writeJobOutput(
  blobStore: BlobStore,
  id: JobId,
  output: JobOutput,
): Promise<void> {
  const bytes = Buffer.from(JSON.stringify(jobOutputSchema.parse(output)));
  const attributes = { ownerId: id.uid, contentType: 'application/json', expiresAt: null };
  await blobStore.put(getResultKey(id), bytes, attributes);
}

export async function readJobOutput(blobStore: BlobStore, id: JobId): Promise<JobOutput | null> {
  const bytes = await blobStore.read(getResultKey(id));
  return bytes && jobOutputSchema.parse(JSON.parse(bytes.toString()));
}
