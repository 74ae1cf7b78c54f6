import { z } from 'zod';
import {
  colorGainsSchema,
  rotationDegreesSchema,
  candidateSchema,
  serverRenderSchema,
} from '../../../../common/aiJobs';
import { garmentAppearanceSchema } from '../../../../common/sprite/schemas';
import type { BlobStore } from '../../media/BlobStore';
import { getResultKey, type JobId, type JobRecord } from './jobDocuments';

const detectionSchema = z.object({
  candidate: candidateSchema,
  appearance: garmentAppearanceSchema,
  rotationDegrees: rotationDegreesSchema.default(0),
  colorGains: colorGainsSchema.optional(),
  /** Base64 of the full-size PNG as photographed, which the app receives only after paying for it. */
  image: z.string(),
});
export type Detection = z.infer<typeof detectionSchema>;

/** The content of each blob of a job. */
export const jobOutputSchema = z.discriminatedUnion('kind', [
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
  attemptIndex?: number,
): Promise<JobOutput> {
  const storedOutput = jobOutputSchema.parse(output);
  const bytes = Buffer.from(JSON.stringify(storedOutput));
  const attributes = { ownerId: id.uid, contentType: 'application/json' };
  await blobStore.putBlob(getResultKey(id, attemptIndex), bytes, attributes);
  return storedOutput;
}

/** Resolves to the output of `job`, whose added candidates follow the detected ones. */
export async function readJobOutput(
  blobStore: BlobStore,
  id: JobId,
  { additions = [] }: JobRecord,
): Promise<JobOutput | null> {
  const attemptIndexes = [undefined, ...additions.map(({ attemptIndex }) => attemptIndex)];
  const blobs = await Promise.all(
    attemptIndexes.map((index) => blobStore.readBlob(getResultKey(id, index))),
  );
  if (!blobs.every((bytes) => bytes !== null)) return null;
  const outputs = blobs.map((bytes) => jobOutputSchema.parse(JSON.parse(bytes.toString())));
  if (!outputs.every((output) => output.kind === 'cutout')) return outputs[0];
  return { kind: 'cutout', detections: outputs.flatMap(({ detections }) => detections) };
}

export async function deleteJobOutput(
  blobStore: BlobStore,
  id: JobId,
  { additionAttemptCount = 0 }: JobRecord,
): Promise<void> {
  const attemptIndexes = [undefined, ...Array(additionAttemptCount).keys()];
  await Promise.all(attemptIndexes.map((index) => blobStore.deleteBlob(getResultKey(id, index))));
}
