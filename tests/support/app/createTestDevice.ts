import type { Account } from '../../../common/account';
import { confirmAiJobCallable, getAiRecipientCallable } from '../../../common/callables/aiJobs';
import type { Services } from '../../../services/Services';
import {
  AVATAR_COLLECTION,
  ITEM_COLLECTION,
  OUTFIT_COLLECTION,
  SNAP_COLLECTION,
  STICKER_COLLECTION,
} from '../../../services/storage/collections';
import {
  getUserKeyPrefix,
  type CollectionDefinition,
  type StoredRecord,
} from '../../../services/storage/RecordRepository';
import { getUserDirectoryPath } from '../../../services/storage/UserFiles';
import { DAY_OUTFIT_COLLECTION, TRIP_COLLECTION } from '../../../stores/plannerStores';
import { createUserSession, type UserSession } from '../../../stores/UserSession';
import type { DayOutfit, Trip } from '../../../types/plannerRecords';
import type { Avatar, Item, Outfit, Snap, Sticker } from '../../../types/records';
import { buildAccount } from './builders';
import { createFakeAccountServices } from './fakeAccountServices';
import { createFakeBillingServices } from './fakeBillingServices';
import { createFakeDevice } from './fakeDevice';
import { createFakeAuth, createFakeDatabase, createFakeFunctions } from './fakeServer';
import { createFakeSocialServices } from './fakeSocialServices';
import { createFakeDisk } from './fakeStorage';

export const TEST_USER = { uid: 'mia', email: 'mia@example.com' };

export interface TestDeviceOptions {
  isSignedIn?: boolean;
  /** Changes to the default account; null for a user who has not claimed a handle. */
  account?: Partial<Account> | null;
  items?: Item[];
  outfits?: Outfit[];
  avatars?: Avatar[];
  snaps?: Snap[];
  stickers?: Sticker[];
  dayOutfits?: DayOutfit[];
  trips?: Trip[];
}

const openSessions: UserSession[] = [];

afterEach(() => {
  for (const session of openSessions.splice(0)) session.endSession();
});

/** Fake services with `TEST_USER`'s data. They outlive a session, as a phone outlives a launch. */
export function createTestDevice(options: TestDeviceOptions = {}) {
  const { isSignedIn = true, account = {} } = options;
  const { uid } = TEST_USER;
  const disk = createFakeDisk();
  const deviceServices = createFakeDevice(disk);
  const services = {
    ...deviceServices,
    ...createFakeAccountServices(disk),
    ...createFakeBillingServices(),
    ...createFakeSocialServices(),
    auth: createFakeAuth(isSignedIn ? TEST_USER : null),
    database: createFakeDatabase(deviceServices.connectivity.isOnline),
    functions: createFakeFunctions(deviceServices.connectivity.isOnline),
    reportError: jest.fn(),
  } satisfies Services;
  services.connectivity.subscribe(services.database.notifyListeners);
  services.functions.setHandler(getAiRecipientCallable, () => ({ recipientName: null }));
  services.functions.setHandler(confirmAiJobCallable, () => ({}));

  /** Stores `records`, and each of their files with its own path as content. */
  function addRecords<Value extends StoredRecord>(
    collection: CollectionDefinition<Value>,
    records: Value[] = [],
  ) {
    for (const record of records) {
      const key = `${getUserKeyPrefix(uid)}${collection.name}/${record.id}`;
      disk.values.set(key, JSON.stringify(record));
      for (const path of collection.getFilePaths(record).filter((path) => path !== null)) {
        disk.files.set(`${getUserDirectoryPath(uid)}/${path}`, new Uint8Array(Buffer.from(path)));
      }
    }
  }

  /** Lists the records that storage holds for `collectionName`, without their edit times. */
  function listRecords(collectionName: string): any[] {
    return [...disk.values]
      .filter(([key]) => key.startsWith(`${getUserKeyPrefix(uid)}${collectionName}/`))
      .map(([, json]) =>
        JSON.parse(json, (name, value) => (name === 'recordEditedAt' ? undefined : value)),
      );
  }

  function startSession(user = TEST_USER) {
    const session = createUserSession(services, user);
    openSessions.push(session);
    return session;
  }

  addRecords(ITEM_COLLECTION, options.items);
  addRecords(OUTFIT_COLLECTION, options.outfits);
  addRecords(AVATAR_COLLECTION, options.avatars);
  addRecords(SNAP_COLLECTION, options.snaps);
  addRecords(STICKER_COLLECTION, options.stickers);
  addRecords(DAY_OUTFIT_COLLECTION, options.dayOutfits);
  addRecords(TRIP_COLLECTION, options.trips);
  if (account) {
    services.database.setDocument(`users/${uid}`, buildAccount(account));
    services.database.setDocument(`profiles/${uid}`, {
      handle: 'mia',
      displayName: 'Mia',
      portrait: null,
    });
  }
  return { disk, services, addRecords, listRecords, startSession };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
