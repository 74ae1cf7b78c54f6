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
  prepare?: (context: OperationContext) => Promise<unknown>;
  run: (context: OperationContext) => Promise<unknown>;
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
  device.services.functions.handle(startAiJobCallable, () =>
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
  async run({ session }) {
    const store = session.getStore(createStore);
    await store.deleteRecords((await store.readVersions()).map(({ record }) => record.id));
  },
}));

export const OPERATIONS: Operation[] = [
  ...COLLECTION_OPERATIONS,
  { name: 'choose photos', run: storePhotos },
  {
    name: 'discard unsent photos',
    needsNoSpace: true,
    prepare: storePhotos,
    run: ({ session }) => discardUnsentPhotos(session),
  },
  {
    name: 'send one photo',
    prepare: storePhotos,
    run: async ({ session }) => sendUnsentPhoto(session, (await readUnsentPhotos(session))[0]),
  },
  {
    name: 'add without AI',
    prepare: storePhotos,
    async run({ session }) {
      const [{ id, photoPath }] = await readUnsentPhotos(session);
      const details = { name: 'Plain', category: 'top', colour: null } as const;
      await addPhotoItem(session, { id, uri: session.files.getUri(photoPath!) }, details);
    },
  },
  { name: 'send a batch', prepare: storePhotos, run: ({ session }) => queueUnsentPhotos(session) },
  { name: 'keep a batch', prepare: sendBatch, run: keepBatch, commitStepCount: 1 },
  { name: 'discard a batch', prepare: sendBatch, run: ({ session }) => discardBatch(session) },
  {
    name: 'retry failed photos',
    prepare: sendBatch,
    run: async ({ session }) =>
      retryFailedEntries(
        session,
        (await readBatchJobs(session)).map(({ id }) => id),
      ),
  },
  {
    name: 'edit an item',
    run: ({ session }) => updateItems(session, ['tee'], { notes: 'Cold wash' }),
  },
  {
    name: 'archive items',
    run: ({ session }) => setItemsArchived(session, ['tee', 'jeans'], true),
  },
  {
    name: 'replace an item’s photo',
    run: ({ device, session }) => replaceItemPhoto(session, 'tee', addFakePhoto(device.disk).uri),
  },
  {
    name: 'save an edited cut-out',
    run: ({ device, session }) =>
      saveCutoutEdit(session, buildEditedCutout(device, buildItem({ id: 'tee' }))),
  },
  {
    name: 'delete an item of an outfit',
    leavesReferences: true,
    needsNoSpace: true,
    run: ({ session }) => deleteItems(session, ['tee']),
  },
  { name: 'generate an outfit', run: (context) => startPictureJob(context, 'dressUp') },
  {
    name: 'save a generated outfit',
    prepare: (context) => startPictureJob(context, 'dressUp'),
    run: ({ session }) =>
      saveOutfit(session, findJob(session), DRESS_UP_RESULT, { name: 'Sunday', itemIds: [] }),
  },
  { name: 'save a combination', run: ({ session }) => saveCombination(session, ['jeans']) },
  {
    name: 'replace an outfit with a combination',
    run: ({ session }) => replaceWithCombination(session, 'outfit-1', ['jeans'], DEFAULT_POSTURE),
  },
  {
    name: 'redraw an outfit',
    run: ({ session }) => redrawOutfit(session, buildOutfit(), { ...SPRITE_CONFIG, pose: 'wave' }),
  },
  {
    name: 'keep an avatar',
    prepare: (context) => startPictureJob(context, 'avatar'),
    run: ({ session }) =>
      keepAvatar(
        session,
        findJob(session),
        { ...DRESS_UP_RESULT, kind: 'avatar' },
        FIGURE.avatarTraits,
      ),
  },
  {
    name: 'save a snap',
    run: ({ device, session }) =>
      saveCaptureSnap(session, SNAP_DRAFT, { mediaType: 'photo', ...addFakePhoto(device.disk) }),
  },
  {
    name: 'save a film',
    run: ({ session }) => saveFilmSnap(session, SNAP_DRAFT, () => Buffer.from('film')),
  },
  {
    name: 'edit a snap',
    run: ({ session }) =>
      editSnap(session, 'private', { date: '2027-01-09', wornOutfit: SNAP_DRAFT }),
  },
  {
    name: 'log a day',
    run: ({ session }) => saveDayOutfit(session, '2027-01-09', { ...SNAP_DRAFT, itemIds: ['tee'] }),
  },
  { name: 'tick a packing entry', run: ({ session }) => togglePacked(session, 'trip-1', 'tee') },
  { name: 'rename an outfit', run: ({ session }) => renameOutfit(session, 'outfit-1', 'Museum') },
  {
    name: 'share a snap',
    run: ({ session }) => setSnapVisibility(session, 'private', 'friends'),
    commitStepCount: 1,
  },
  {
    name: 'hide a snap',
    needsNoSpace: true,
    run: ({ session }) => setSnapVisibility(session, 'shared', 'private'),
    commitStepCount: 1,
  },
  {
    name: 'delete a shared snap',
    needsNoSpace: true,
    run: ({ session }) => deleteSnap(session, 'shared'),
  },
  {
    name: 'delete a private snap',
    needsNoSpace: true,
    run: ({ session }) => deleteSnap(session, 'private'),
  },
  {
    name: 'save a received sticker',
    run: ({ device, session }) => saveReceivedSticker(session, addFakePhoto(device.disk).uri),
  },
  { name: 'save a trip', run: ({ session }) => saveTrip(session, 'new-trip', buildTrip()) },
  { name: 'export a backup', run: ({ session }) => writeBackupArchive(session, createControls()) },
  {
    name: 'restore a backup',
    prepare: pickBackup,
    run: ({ session }) =>
      restoreBackup(session, PICKED_URI, {
        ...createControls(),
        chooseAvatar: async ({ archiveAvatar }) => archiveAvatar,
      }),
  },
];
