// After a failure here, add an example as tests/fixtures/README.md describes.
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { z } from 'zod';
import type { Account } from '../../common/account';
import { aiJobResultSchema } from '../../common/aiJobs';
import { errorCodeSchema } from '../../common/errors';
import { filmSceneNameSchema } from '../../common/film/filmPlace';
import type { Report } from '../../common/social';
import { spriteConfigSchema } from '../../common/sprite/schemas';
import type { AccountRecord } from '../../functions/src/accounts/accountDocuments';
import type { JobRecord } from '../../functions/src/ai/jobs/jobDocuments';
import { jobOutputSchema } from '../../functions/src/ai/jobs/jobOutput';
import type {
  BillingAccountRecord,
  GrantRecord,
  SubscriptionRecord,
} from '../../functions/src/billing/billingDocuments';
import type {
  FriendshipCleanup,
  ReportRecord,
  UserCollections,
} from '../../functions/src/social/socialDocuments';
import { signInMarkerSchema } from '../../services/storage/signInMarkers';
import { BACKUP_COLLECTIONS } from '../../stores/account/backupCollections';
import { restoredPartsSchema } from '../../stores/account/restoredParts';
import { accountCacheSchema } from '../../stores/accountStore';
import { unconfirmedJobSchema } from '../../stores/aiJobs/confirmations';
import { avatarHistorySchema } from '../../stores/dressUp/avatarHistory';
import { preferencesSchema } from '../../stores/preferenceStore';
import { feedVisitSchema } from '../../stores/social/friendStores';
import { sharedSnapCacheSchema } from '../../stores/social/sharedSnapStore';
import { lastUserSchema } from '../../stores/watchSessionUser';
import { batchDecisionSchema } from '../../types/aiJobRecords';
import { MANIFEST_ENTRY_NAME, manifestSchema } from '../../utils/account/backupFormat';
import { DOCUMENT_SCHEMAS } from '../support/formats/documentSchemas';
import {
  FORMATS,
  KEY_PREFIX,
  listStoredDocuments,
  listStoredRecords,
  listStoredResults,
  readDeviceFixture,
  readFirestoreFixture,
  readFixture,
  readSpriteFixture,
} from '../support/formats/formatFixtures';
import { listMissingExamples, type SchemaExamples } from '../support/formats/listMissingExamples';

const RECORD_SCHEMAS: Record<string, z.ZodType> = {
  ...Object.fromEntries(BACKUP_COLLECTIONS.map(({ name, schema }) => [name, schema])),
  avatarHistory: avatarHistorySchema,
  batchDecisions: batchDecisionSchema,
  feedVisits: feedVisitSchema,
  restoredParts: restoredPartsSchema,
  unconfirmedJobs: unconfirmedJobSchema,
};

const VALUE_SCHEMAS: Record<string, z.ZodType> = {
  'pixdrobe/v1/lastUser': lastUserSchema,
  [`${KEY_PREFIX}cache/account`]: accountCacheSchema,
  [`${KEY_PREFIX}cache/preferences`]: preferencesSchema,
  [`${KEY_PREFIX}cache/sharedSnaps`]: sharedSnapCacheSchema,
  [`${KEY_PREFIX}cache/signIn`]: signInMarkerSchema,
};

/** A result of the kind 'cutout' becomes items, and is never stored. */
const storedResultSchema = z.union(
  aiJobResultSchema.options.filter(({ shape }) => shape.kind.value !== 'cutout'),
);

const devices = FORMATS.map(readDeviceFixture);
const databases = FORMATS.map((format) => readFirestoreFixture(format).documents);

function listDocuments(collectionId: string) {
  return databases.flatMap((documents) => listStoredDocuments(documents, collectionId));
}

function listJobOutputs() {
  return databases.flatMap((documents) =>
    Object.keys(documents)
      .filter((path) => documents[path].contentType === 'application/json')
      .map((path) => JSON.parse(documents[`${path}/chunks/0`].bytes.toString())),
  );
}

function readManifest(format: number) {
  const entries = unzipSync(readFixture(format, 'backup-full.zip'));
  return JSON.parse(strFromU8(entries[MANIFEST_ENTRY_NAME]));
}

function listStoredSchemas(): SchemaExamples[] {
  const spriteConfigs = FORMATS.flatMap(readSpriteFixture).map(({ config }) => config);
  return [
    ...Object.entries(RECORD_SCHEMAS).map(([name, schema]) => ({
      name,
      schema,
      examples: devices.flatMap((device) => listStoredRecords(device, name)),
    })),
    ...Object.entries(VALUE_SCHEMAS).map(([key, schema]) => ({
      name: key,
      schema,
      examples: devices.flatMap(({ values }) => values[key] ?? []),
    })),
    ...Object.entries(DOCUMENT_SCHEMAS).map(([collectionId, schema]) => ({
      name: `firestore/${collectionId}`,
      schema,
      examples: listDocuments(collectionId),
    })),
    { name: 'jobResult', schema: storedResultSchema, examples: devices.flatMap(listStoredResults) },
    { name: 'jobOutput', schema: jobOutputSchema, examples: listJobOutputs() },
    { name: 'manifest', schema: manifestSchema, examples: FORMATS.map(readManifest) },
    { name: 'sprite', schema: spriteConfigSchema, examples: spriteConfigs },
  ];
}

it('has an example of every field, union member and enum value of the stored schemas', () => {
  // A film's scene names are those of `sceneNameSchema`, which is checked.
  const ignoredSchemas = [errorCodeSchema, filmSceneNameSchema];

  expect(listMissingExamples(listStoredSchemas(), ignoredSchemas)).toEqual([]);
});

/** The type check fails until `fields` names every field of `Document`. */
function listFieldNames<Document>(fields: Record<keyof Document, true>): string[] {
  return Object.keys(fields);
}

it.each(
  Object.entries({
    users: listFieldNames<Omit<AccountRecord, keyof Account>>({
      planCheckAt: true,
      ledgerEntryCount: true,
      extendedPeriodId: true,
      signUpHashes: true,
      isSuspended: true,
    }),
    aiJobs: listFieldNames<JobRecord>({
      kind: true,
      status: true,
      errorCode: true,
      createdAt: true,
      tokensHeld: true,
      hold: true,
      deadlineAt: true,
      refundedAt: true,
      refundedTokens: true,
      cleanupAt: true,
      candidateCount: true,
      additionAttemptCount: true,
      additions: true,
      selections: true,
    }),
    billingAccounts: listFieldNames<BillingAccountRecord>({
      accountToken: true,
      inviterUid: true,
      inviteRewardCount: true,
    }),
    purchases: listFieldNames<GrantRecord>({
      store: true,
      productId: true,
      lookupKey: true,
      grantKey: true,
      uid: true,
      tokenCount: true,
      period: true,
      grantedAt: true,
      revokedAt: true,
      revokedTokenCount: true,
      refundCheckAt: true,
    }),
    subscriptions: listFieldNames<SubscriptionRecord>({
      store: true,
      productId: true,
      lookupKey: true,
      uid: true,
      renewalTier: true,
      status: true,
      firstRejectedAt: true,
    }),
    reports: listFieldNames<Omit<ReportRecord, keyof Report>>({ isClosed: true }),
    friendshipCleanups: listFieldNames<FriendshipCleanup>({ memberIds: true }),
    rateLimits: listFieldNames<UserCollections['rateLimits']>({
      windowEndsAt: true,
      requestCount: true,
      byteCount: true,
    }),
    snapRevisions: listFieldNames<UserCollections['snapRevisions']>({
      revision: true,
      expiresAt: true,
    }),
    uploads: listFieldNames<UserCollections['uploads']>({
      ownerId: true,
      mediaType: true,
      expiresAt: true,
    }),
  }),
)('has an example of every field of %s that only the server reads', (collectionId, fieldNames) => {
  const storedNames = listDocuments(collectionId).flatMap(Object.keys);

  expect(fieldNames.filter((name) => !storedNames.includes(name))).toEqual([]);
});
