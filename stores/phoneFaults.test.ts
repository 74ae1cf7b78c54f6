// Kills the app, and fills the disk, at every step of every operation, and checks the phone and the
// server after a restart against two runs without a fault: none of the operation, and all of it.
import { nat, sample, shuffledSubarray, tuple } from 'fast-check';
import { createFullDevice } from '../tests/support/app/backups';
import { buildSnap } from '../tests/support/app/builders';
import type { TestDevice } from '../tests/support/app/createTestDevice';
import { installCutoutServer } from '../tests/support/app/fakeCutoutServer';
import { serveVisibility } from '../tests/support/app/fakeSocialServer';
import { launchWithFault, type Fault } from '../tests/support/app/phoneFaults/launchWithFault';
import { OPERATIONS } from '../tests/support/app/phoneFaults/operations';
import { BACKUP_COLLECTIONS, listRecordPaths } from './account/backupCollections';
import { REMINDER_SETTING_COLLECTION } from './plannerStores';
import { createSharingAttemptStore } from './social/sharingStores';

const SEED = 20_270_111;
const SNAP_IDS = ['private', 'shared'];
/** Longer than every retry delay, and than the delay of the orphan sweep. */
const SETTLE_DURATION_MS = 10_000;

const scenarios = sample(
  tuple(shuffledSubarray(['tee', 'outfit', 'teapot'], { minLength: 3 }), nat(6)),
  { seed: SEED, numRuns: OPERATIONS.length },
).map(([photoContents, recoveryStepCount], index) => ({
  ...OPERATIONS[index],
  photoContents,
  recoveryStepCount,
}));
type Scenario = (typeof scenarios)[number];

const waitUntilIdle = () => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);

function createWorld() {
  const sharing = { visibility: 'friends', remoteKey: 'media-0' } as const;
  const device = createFullDevice({
    snaps: [buildSnap({ id: 'private' }), buildSnap({ id: 'shared', ...sharing })],
  });
  device.addRecords(REMINDER_SETTING_COLLECTION, [
    { id: 'daily', isEnabled: false, time: '08:00' },
  ]);
  let idCount = 0;
  device.services.createId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  const snapServer = serveVisibility(device);
  snapServer.setSnap('shared');
  return {
    device,
    getBalance: installCutoutServer(device).getBalance,
    listSharedIds: () => SNAP_IDS.filter((id) => snapServer.findSnap(id)),
  };
}

const VARIABLE_FIELD_PATTERN = /^(id|index|attemptCount|batch|remoteKey|.+At|.+Path)$/;

/** Leaves out the fields that depend on when, and in how many attempts, a record was written. */
function describeChoices(record: object): string {
  return JSON.stringify(record, (name, value) =>
    VARIABLE_FIELD_PATTERN.test(name) ? undefined : value,
  );
}

function readState({ device, getBalance, listSharedIds }: ReturnType<typeof createWorld>) {
  const recordEntries = BACKUP_COLLECTIONS.map(
    ({ name }) => [name, device.listRecords(name)] as const,
  );
  return {
    records: Object.fromEntries(recordEntries),
    choices: recordEntries.flatMap(([, records]) => records.map(describeChoices)).sort(),
    recordKeys: recordEntries.flatMap(([name, records]) =>
      records.map(({ id }) => `${name}/${id}`),
    ),
    paths: [...device.disk.files.keys()].map((path) => path.replace('users/mia/', '')).sort(),
    fileContents: [...device.disk.files.values()].map((bytes) => Buffer.from(bytes).toString()),
    sharedIds: listSharedIds(),
    balance: getBalance(),
  };
}
type State = ReturnType<typeof readState>;

/** Restarts twice: a second kill interrupts the first recovery. */
async function runRecovery(device: TestDevice, stepCount: number) {
  const interruptedLaunch = launchWithFault(device);
  interruptedLaunch.armFault({ kind: 'kill', stepCount });
  await waitUntilIdle();
  interruptedLaunch.killApp();
  const launch = launchWithFault(device);
  await waitUntilIdle();
  launch.killApp();
}

async function runScenario(
  { prepareState, runOperation, photoContents, recoveryStepCount }: Scenario,
  fault: Fault | null,
) {
  const world = createWorld();
  const { device } = world;
  const launch = launchWithFault(device);
  const context = { device, session: launch.session, photoContents };
  await prepareState?.(context);
  await waitUntilIdle();
  const stateBefore = readState(world);

  let isAcknowledged = false;
  launch.armFault(fault);
  runOperation(context).then(
    () => (isAcknowledged = true),
    () => undefined,
  );
  await waitUntilIdle();
  const stepCount = launch.getStepCount();
  // The user is told of a refused share by a toast.
  const attempts = Object.values(launch.session.getStore(createSharingAttemptStore).getState());
  if (attempts.some((attempt) => attempt?.phase === 'refused')) isAcknowledged = false;
  const faultOutcome = { isAcknowledged, sharedIds: world.listSharedIds() };
  device.disk.isFull = false;
  await waitUntilIdle();
  launch.killApp();
  await runRecovery(device, recoveryStepCount);
  return { stateBefore, state: readState(world), stepCount, faultOutcome };
}

function listCommon<Value>(first: Value[], second: Value[]): Value[] {
  return first.filter((value) => second.includes(value));
}

function expectConsistent(state: State, stateBefore: State, finalState: State) {
  const ownedPaths = BACKUP_COLLECTIONS.flatMap((collection) =>
    state.records[collection.name].flatMap((record) =>
      listRecordPaths(collection, collection.schema.parse(record)),
    ),
  );
  expect(state.paths).toEqual([...new Set(ownedPaths)].sort());
  expect(state.recordKeys).toEqual(
    expect.arrayContaining(listCommon(stateBefore.recordKeys, finalState.recordKeys)),
  );
  expect(state.fileContents).toEqual(
    expect.arrayContaining(listCommon(stateBefore.fileContents, finalState.fileContents)),
  );

  const friendsSnaps = state.records.snaps.filter(({ visibility }) => visibility === 'friends');
  expect(state.sharedIds).toEqual(
    SNAP_IDS.filter((id) => friendsSnaps.some((snap) => snap.id === id)),
  );
  expect([stateBefore.sharedIds, finalState.sharedIds]).toContainEqual(state.sharedIds);

  const phases = state.records.aiJobs.map(({ phase }) => phase);
  expect(phases.filter((phase) => phase === 'running' || phase === 'settling')).toEqual([]);
  const paidItems = state.records.items.filter(({ id }) => /-\d$/.test(id));
  const heldJobs = state.records.aiJobs.filter(({ phase }) => phase === 'awaitingSelection');
  expect(state.balance).toBe(100 - 10 * (paidItems.length + heldJobs.length));
}

function expectFinished(state: State, { choices, sharedIds, balance }: State) {
  expect(state).toMatchObject({ choices, sharedIds, balance });
}

beforeEach(() => jest.useFakeTimers());

it.each(scenarios)(
  'survives a kill and a full disk at every step of: $name',
  async (scenario) => {
    const {
      stateBefore,
      state: finalState,
      stepCount: totalStepCount,
      faultOutcome,
    } = await runScenario(scenario, null);
    expect(faultOutcome.isAcknowledged).toBe(true);
    // A new collection needs a record in `createWorld`.
    expect(totalStepCount).toBeGreaterThan(0);

    for (const kind of ['kill', 'diskFull'] as const) {
      for (let stepCount = 0; stepCount < totalStepCount; stepCount += 1) {
        const { state, faultOutcome: outcome } = await runScenario(scenario, { kind, stepCount });
        try {
          expectConsistent(state, stateBefore, finalState);
          const isCommitted =
            kind === 'kill' && stepCount >= (scenario.commitStepCount ?? Infinity);
          const leavesReferences = kind === 'diskFull' && scenario.leavesReferences;
          if ((outcome.isAcknowledged || isCommitted) && !leavesReferences)
            expectFinished(state, finalState);
          if (kind === 'diskFull' && scenario.needsNoSpace) expect(outcome).toEqual(faultOutcome);
        } catch (error) {
          throw new Error(`After ${kind} at stepCount ${stepCount}: ${(error as Error).message}`, {
            cause: error,
          });
        }
      }
    }
  },
  120_000,
);
