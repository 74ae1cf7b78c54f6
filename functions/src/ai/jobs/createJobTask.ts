import { MAX_CANDIDATE_COUNT, type AiJobInput, type ItemInput } from '../../../../common/aiJobs';
import { AppError } from '../../../../common/errors';
import type { AiProvider, ExtractedGarment, ProviderItem, RenderOutput } from '../AiProvider';
import type { JobOutput } from './jobOutput';

/** The provider call of one job, with its images decoded and validated. */
export type JobTask = (provider: AiProvider, signal: AbortSignal) => Promise<JobOutput>;

async function decodePhoto(base64: string): Promise<Buffer> {
  const { validatePhoto } = await import('../validatePhoto');
  const photo = Buffer.from(base64, 'base64');
  await validatePhoto(photo);
  return photo;
}

function decodeItems(items: ItemInput[]): Promise<ProviderItem[]> {
  return Promise.all(
    items.map(async (item) =>
      'image' in item ? { ...item, image: await decodePhoto(item.image) } : item,
    ),
  );
}

async function createCutoutOutput(garments: ExtractedGarment[]): Promise<JobOutput> {
  if (garments.length === 0) throw new AppError('noClothingFound', 'garments is empty');
  const { createDetection } = await import('./cutoutImages');
  const detections = await Promise.all(garments.slice(0, MAX_CANDIDATE_COUNT).map(createDetection));
  return { kind: 'cutout', detections };
}

function createRenderOutput(
  kind: Exclude<JobOutput['kind'], 'cutout'>,
  { render, ...output }: RenderOutput,
): JobOutput {
  return { kind, render: render.toString('base64'), ...output };
}

/** Rejects with 'unsupportedImage' or 'imageTooLarge' for any bad image of `input`. */
export async function createJobTask(input: AiJobInput): Promise<JobTask> {
  switch (input.kind) {
    case 'cutout': {
      const photo = await decodePhoto(input.photo);
      return async (provider, signal) =>
        createCutoutOutput(await provider.cutout(photo, signal, input.box));
    }
    case 'avatar': {
      const { bodyShape, rejectedTraits, corrections } = input;
      const photo = await decodePhoto(input.photo);
      const request = { photo, bodyShape, rejectedTraits, corrections };
      return async (provider, signal) => {
        const output = await provider.avatar(request, signal);
        return { ...createRenderOutput('avatar', output), looks: output.looks };
      };
    }
    case 'dressUp': {
      const source =
        'items' in input.source
          ? { items: await decodeItems(input.source.items) }
          : { photo: await decodePhoto(input.source.photo) };
      const request = { figure: input.figure, source };
      return async (provider, signal) =>
        createRenderOutput('dressUp', await provider.dressUp(request, signal));
    }
    case 'film': {
      const photo = await decodePhoto(input.photo);
      const items = input.items && (await decodeItems(input.items));
      const request = { photo, figure: input.figure, items, timeOfDay: input.timeOfDay };
      return async (provider, signal) =>
        createRenderOutput('film', await provider.film(request, signal));
    }
  }
}
