import { waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import {
  buildItem,
  buildResultSnapshot,
  encodeBase64,
  FIGURE,
} from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import type { Item } from '../../types/records';
import { createItemStore } from '../recordStores';
import { startAiJob } from './startAiJob';
import { findStartedJobId, type AiJobRequest } from './startedJobs';

const RED_TEE = { silhouette: 'tee', baseColor: '#c0303a' } as const;
const request: AiJobRequest = {
  context: { kind: 'dressUp', figure: FIGURE, itemIds: ['tee'] },
  photoUri: null,
};

/** Runs a Dress-Up of one item, which the server draws as a red tee. */
async function finishJob(appearance: Item['appearance']) {
  const device = createTestDevice({ items: [buildItem({ id: 'tee', appearance })] });
  const spriteConfig = { ...FIGURE, garments: [{ category: 'top' as const, appearance: RED_TEE }] };
  device.services.functions.setHandler(startAiJobCallable, () =>
    buildResultSnapshot({ kind: 'dressUp', render: encodeBase64('render'), spriteConfig }),
  );
  const session = device.startSession();
  const jobId = await startAiJob(session, request);
  await waitFor(() => expect(device.listRecords('aiJobs')).toMatchObject([{ phase: 'done' }]));
  return { session, jobId, itemStore: session.getStore(createItemStore) };
}

describe('findStartedJobId', () => {
  it('finds the job after an item was renamed', async () => {
    const { session, jobId, itemStore } = await finishJob(RED_TEE);

    await itemStore.updateRecord('tee', { name: 'Favourite tee' });

    expect(findStartedJobId(session, request)).toBe(jobId);
  });

  it('finds the job that gave an item its first appearance', async () => {
    const { session, jobId } = await finishJob(null);

    expect(findStartedJobId(session, request)).toBe(jobId);
  });

  it.each([RED_TEE, null])('finds no job after a Pixel look edit of %j', async (appearance) => {
    const { session, itemStore } = await finishJob(appearance);

    await itemStore.updateRecord('tee', { appearance: { ...RED_TEE, baseColor: '#3050c0' } });

    expect(findStartedJobId(session, request)).toBeNull();
  });
});
