import { BACKUP_COLLECTIONS } from '../../../../stores/account/backupCollections';
import { restoreBackup } from '../../../../stores/account/restoreBackup';
import { writeBackupArchive } from '../../../../stores/account/writeBackupArchive';
import { readBatchJobs } from '../../../../stores/addItem/batchStores';
import { discardBatch, retryFailedEntries } from '../../../../stores/addItem/editBatch';
import { addPhotoItem, replaceItemPhoto } from '../../../../stores/addItem/itemPhotos';
import { keepBatchItems } from '../../../../stores/addItem/keepBatchItems';
import { saveCutoutEdit } from '../../../../stores/addItem/saveCutoutEdit';
import {
  discardUnsentPhotos,
  queueUnsentPhotos,
  readUnsentPhotos,
  sendUnsentPhoto,
  storeUnsentPhotos,
} from '../../../../stores/addItem/unsentPhotos';
import { createAiJobProgressStore, createAiJobStore } from '../../../../stores/aiJobs/aiJobStores';
import { startAiJob } from '../../../../stores/aiJobs/startAiJob';
import { deleteItems, setItemsArchived, updateItems } from '../../../../stores/closet/editItems';
import { renameOutfit } from '../../../../stores/closet/renameOutfit';
import { saveDayOutfit } from '../../../../stores/diary/editDayOutfits';
import { editSnap } from '../../../../stores/diary/editSnap';
import { saveTrip, togglePacked } from '../../../../stores/diary/editTrips';
import { saveCaptureSnap, saveFilmSnap } from '../../../../stores/diary/saveSnaps';
import { keepAvatar } from '../../../../stores/dressUp/avatarJobs';
import {
  replaceWithCombination,
  saveCombination,
} from '../../../../stores/dressUp/saveCombination';
import { redrawOutfit, saveOutfit } from '../../../../stores/dressUp/saveOutfit';
import { deleteSnap, setSnapVisibility } from '../../../../stores/social/visibilityChanges';
import { saveReceivedSticker } from '../../../../stores/stickers/stickerFiles';
import type { UserSession } from '../../../../stores/UserSession';
import { startAiJobCallable } from '../../../../common/callables/aiJobs';
import { createDrafts, listSelections } from '../../../../utils/addItem/candidateDrafts';
import { DEFAULT_POSTURE } from '../../../../utils/outfitKinds';
import { createControls, createFullDevice, exportBytes, PICKED_URI } from '../backups';
import { buildEditedCutout } from '../buildEditedCutout';
import {
  buildAvatar,
  buildItem,
  buildOutfit,
  buildResultSnapshot,
  encodeBase64,
  FIGURE,
  SPRITE_CONFIG,
} from '../builders';
import type { TestDevice } from '../createTestDevice';
import { addFakePhoto } from '../fakeDevice';
import { buildTrip } from '../plannerBuilders';

export interface OperationContext {
  device: TestDevice;
  session: UserSession;
  /** The seeded contents of the photos to add. */
  photoContents: string[];
}

export interface Operation {
  name: string;
  /** Runs before the fault is armed. */
  prepareState?: (context: OperationContext) => Promise<unknown>;
  runOperation: (context: OperationContext) => Promise<unknown>;
  /** The operation must succeed on a full disk. */
  needsNoSpace?: boolean;
  /** On a full disk other records keep the deleted ID, which their readers skip. */
  leavesReferences?: boolean;
  /** A kill after this many steps must not stop the operation from finishing by itself. */
  commitStepCount?: number;
}

const JOB_ID = '11111111-1111-4111-8111-111111111111';
const SNAP_DRAFT = {
  id: 'new-snap',
  date: '2027-01-10',
  outfitId: null,
  outfitName: null,
  itemIds: [],
};
const DRESS_UP_RESULT = {
  kind: 'dressUp',
  render: encodeBase64('render'),
  spriteConfig: SPRITE_CONFIG,
} as const;

function storePhotos({ device, session, photoContents }: OperationContext) {
  return storeUnsentPhotos(
    session,
    photoContents.map((content) => addFakePhoto(device.disk, content)),
  );
}

async function sendBatch(context: OperationContext) {
  await storePhotos(context);
  await queueUnsentPhotos(context.session);
}

async function keepBatch({ session }: OperationContext) {
  const progressById = session.getStore(createAiJobProgressStore).getState();
  const jobs = (await readBatchJobs(session)).flatMap(({ id: jobId }) => {
    const result = progressById[jobId]?.result;
    return result?.kind === 'candidates'
      ? { jobId, selections: listSelections(createDrafts(result.candidates)) }
      : [];
  });
  await keepBatchItems(session, jobs);
}

/** Starts the job `JOB_ID`, which the server answers with a picture. */
function startPictureJob({ device, session }: OperationContext, kind: 'avatar' | 'dressUp') {
  device.services.functions.setHandler(startAiJobCallable, () =>
    buildResultSnapshot({ ...DRESS_UP_RESULT, kind }),
  );
  const context =
    kind === 'avatar'
      ? { kind, bodyShape: FIGURE.bodyShape, rejectedTraits: [] }
      : { kind, figure: FIGURE, itemIds: [] };
  return startAiJob(
    session,
    { context, photoUri: addFakePhoto(device.disk, kind).uri },
    { id: JOB_ID },
  );
}

const findJob = (session: UserSession) => session.getStore(createAiJobStore).findRecord(JOB_ID)!;

async function pickBackup({ device }: OperationContext) {
  const items = [buildItem({ id: 'coat', name: 'Coat' })];
  const oldDevice = createFullDevice({
    items,
    avatars: [buildAvatar({ id: 'old-avatar', facePhotoPath: 'avatars/old.jpg' })],
  });
  device.disk.externalFiles.set(PICKED_URI, await exportBytes(oldDevice));
}

/** Deleting the records of each collection. Pending work and sharing have their own operations. */
const COLLECTION_OPERATIONS = BACKUP_COLLECTIONS.filter(
  ({ name, isPendingWork }) => !isPendingWork && !['snaps', 'visibilityChanges'].includes(name),
).map(({ name, createStore }): Operation => ({
  name: `delete the ${name}`,
  needsNoSpace: true,
  async runOperation({ session }) {
    const store = session.getStore(createStore);
    await store.deleteRecords((await store.readVersions()).map(({ record }) => record.id));
  },
}));

export const OPERATIONS: Operation[] = [
  ...COLLECTION_OPERATIONS,
  { name: 'choose photos', runOperation: storePhotos },
  {
    name: 'discard unsent photos',
    needsNoSpace: true,
    prepareState: storePhotos,
    runOperation: ({ session }) => discardUnsentPhotos(session),
  },
  {
    name: 'send one photo',
    prepareState: storePhotos,
    runOperation: async ({ session }) =>
      sendUnsentPhoto(session, (await readUnsentPhotos(session))[0]),
  },
  {
    name: 'add without AI',
    prepareState: storePhotos,
    async runOperation({ session }) {
      const [{ id, photoPath }] = await readUnsentPhotos(session);
      const details = { name: 'Plain', category: 'top', colour: null } as const;
      await addPhotoItem(session, { id, uri: session.files.getUri(photoPath!) }, details);
    },
  },
  {
    name: 'send a batch',
    prepareState: storePhotos,
    runOperation: ({ session }) => queueUnsentPhotos(session),
  },
  { name: 'keep a batch', prepareState: sendBatch, runOperation: keepBatch, commitStepCount: 1 },
  {
    name: 'discard a batch',
    prepareState: sendBatch,
    runOperation: ({ session }) => discardBatch(session),
  },
  {
    name: 'retry failed photos',
    prepareState: sendBatch,
    runOperation: async ({ session }) =>
      retryFailedEntries(
        session,
        (await readBatchJobs(session)).map(({ id }) => id),
      ),
  },
  {
    name: 'edit an item',
    runOperation: ({ session }) => updateItems(session, ['tee'], { notes: 'Cold wash' }),
  },
  {
    name: 'archive items',
    runOperation: ({ session }) => setItemsArchived(session, ['tee', 'jeans'], true),
  },
  {
    name: 'replace an item’s photo',
    runOperation: ({ device, session }) =>
      replaceItemPhoto(session, 'tee', addFakePhoto(device.disk).uri),
  },
  {
    name: 'save an edited cut-out',
    runOperation: ({ device, session }) =>
      saveCutoutEdit(session, buildEditedCutout(device, buildItem({ id: 'tee' }))),
  },
  {
    name: 'delete an item of an outfit',
    leavesReferences: true,
    needsNoSpace: true,
    runOperation: ({ session }) => deleteItems(session, ['tee']),
  },
  { name: 'generate an outfit', runOperation: (context) => startPictureJob(context, 'dressUp') },
  {
    name: 'save a generated outfit',
    prepareState: (context) => startPictureJob(context, 'dressUp'),
    runOperation: ({ session }) =>
      saveOutfit(session, findJob(session), DRESS_UP_RESULT, { name: 'Sunday', itemIds: [] }),
  },
  {
    name: 'save a combination',
    runOperation: ({ session }) => saveCombination(session, ['jeans']),
  },
  {
    name: 'replace an outfit with a combination',
    runOperation: ({ session }) =>
      replaceWithCombination(session, 'outfit-1', ['jeans'], DEFAULT_POSTURE),
  },
  {
    name: 'redraw an outfit',
    runOperation: ({ session }) =>
      redrawOutfit(session, buildOutfit(), { ...SPRITE_CONFIG, pose: 'wave' }),
  },
  {
    name: 'keep an avatar',
    prepareState: (context) => startPictureJob(context, 'avatar'),
    runOperation: ({ session }) =>
      keepAvatar(
        session,
        findJob(session),
        { ...DRESS_UP_RESULT, kind: 'avatar' },
        FIGURE.avatarTraits,
      ),
  },
  {
    name: 'save a snap',
    runOperation: ({ device, session }) =>
      saveCaptureSnap(session, SNAP_DRAFT, { mediaType: 'photo', ...addFakePhoto(device.disk) }),
  },
  {
    name: 'save a film',
    runOperation: ({ session }) => saveFilmSnap(session, SNAP_DRAFT, () => Buffer.from('film')),
  },
  {
    name: 'edit a snap',
    runOperation: ({ session }) =>
      editSnap(session, 'private', { date: '2027-01-09', wornOutfit: SNAP_DRAFT }),
  },
  {
    name: 'log a day',
    runOperation: ({ session }) =>
      saveDayOutfit(session, '2027-01-09', { ...SNAP_DRAFT, itemIds: ['tee'] }),
  },
  {
    name: 'tick a packing entry',
    runOperation: ({ session }) => togglePacked(session, 'trip-1', 'tee'),
  },
  {
    name: 'rename an outfit',
    runOperation: ({ session }) => renameOutfit(session, 'outfit-1', 'Museum'),
  },
  {
    name: 'share a snap',
    runOperation: ({ session }) => setSnapVisibility(session, 'private', 'friends'),
    commitStepCount: 1,
  },
  {
    name: 'hide a snap',
    needsNoSpace: true,
    runOperation: ({ session }) => setSnapVisibility(session, 'shared', 'private'),
    commitStepCount: 1,
  },
  {
    name: 'delete a shared snap',
    needsNoSpace: true,
    runOperation: ({ session }) => deleteSnap(session, 'shared'),
  },
  {
    name: 'delete a private snap',
    needsNoSpace: true,
    runOperation: ({ session }) => deleteSnap(session, 'private'),
  },
  {
    name: 'save a received sticker',
    runOperation: ({ device, session }) =>
      saveReceivedSticker(session, addFakePhoto(device.disk).uri),
  },
  {
    name: 'save a trip',
    runOperation: ({ session }) => saveTrip(session, 'new-trip', buildTrip()),
  },
  {
    name: 'export a backup',
    runOperation: ({ session }) => writeBackupArchive(session, createControls()),
  },
  {
    name: 'restore a backup',
    prepareState: pickBackup,
    runOperation: ({ session }) =>
      restoreBackup(session, PICKED_URI, {
        ...createControls(),
        chooseAvatar: async ({ archiveAvatar }) => archiveAvatar,
      }),
  },
];
