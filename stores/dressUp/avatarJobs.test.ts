import { DEFAULT_BODY_SHAPE } from '../../common/sprite/defaultAvatar';
import type { AvatarTraits, BodyShape } from '../../common/sprite/schemas';
import { encodeBase64, SPRITE_CONFIG } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import type { AiJobRecord } from '../../types/aiJobRecords';
import { createAiJobStore, setJobProgress } from '../aiJobs/aiJobStores';
import { listDeclinedJobs } from './avatarJobs';

function buildJob(id: string, bodyShape: BodyShape, rejectedTraits: AvatarTraits[]): AiJobRecord {
  return {
    id,
    context: { kind: 'avatar', bodyShape, rejectedTraits },
    phase: 'done',
    photoPath: null,
    resultPath: null,
    selections: [],
    errorCode: null,
    refundedTokens: 0,
    createdAt: 0,
  };
}

/** Stores a result for `DEFAULT_BODY_SHAPE`, then rejects its traits in a job for `bodyShape`. */
async function listDeclinedJobIds(bodyShape: BodyShape) {
  const session = createTestDevice().startSession();
  await session.getStore(createAiJobStore).saveRecord(buildJob('unsaved', DEFAULT_BODY_SHAPE, []));
  setJobProgress(session, 'unsaved', {
    result: { kind: 'avatar', render: encodeBase64('render'), spriteConfig: SPRITE_CONFIG },
  });
  const newJob = buildJob('new', bodyShape, [SPRITE_CONFIG.avatarTraits]);
  return listDeclinedJobs(session, newJob).map(({ id }) => id);
}

it('declines an unsaved result with rejected traits and the same body shape', async () => {
  expect(await listDeclinedJobIds(DEFAULT_BODY_SHAPE)).toEqual(['unsaved']);
});

it('does not decline an unsaved result with another body shape', async () => {
  expect(await listDeclinedJobIds({ ...DEFAULT_BODY_SHAPE, heightCm: 199 })).toEqual([]);
});
