import { writeFile } from 'node:fs/promises';
import type { SharedSnap } from '../../../../common/social';
import { getProfileReference } from '../../accounts/accountDocuments';
import { iterateDocuments } from '../../iterateDocuments';
import type { ServerContext } from '../../ServerContext';
import { withdrawSnap } from '../snaps/snapVisibility';
import { getReportCollection, getUserCollection, type ReportRecord } from '../socialDocuments';
import { setSuspended } from './suspension';

interface Command {
  parameterNames: string[];
  /** Resolves to the lines to print, if any. */
  runCommand: (context: ServerContext, ...parameters: string[]) => Promise<string[] | void>;
}

async function findSnap(
  { firestore }: ServerContext,
  uid: string,
  snapId: string,
): Promise<SharedSnap | undefined> {
  return (await getUserCollection(firestore, uid, 'snaps').doc(snapId).get()).data();
}

async function requireSnap(
  context: ServerContext,
  uid: string,
  snapId: string,
): Promise<SharedSnap> {
  const snap = await findSnap(context, uid, snapId);
  if (!snap) throw new Error(`snapId ${snapId} of uid ${uid} is not shared`);
  return snap;
}

/** JSON keeps users' text from reaching the terminal as control characters. */
async function formatReport(
  context: ServerContext,
  reportId: string,
  { reportedId, reporterId, snapId, reason, createdAt }: ReportRecord,
): Promise<string> {
  const profile = (await getProfileReference(context.firestore, reportedId).get()).data();
  const snap = snapId ? await findSnap(context, reportedId, snapId) : undefined;
  return JSON.stringify({
    reportId,
    filedAt: new Date(createdAt).toISOString(),
    reason,
    uid: reportedId,
    handle: profile?.handle,
    displayName: profile?.displayName,
    ...(snapId && { snapId, isShared: snap !== undefined, caption: snap?.caption }),
    reporterId,
  });
}

async function listOpenReports(context: ServerContext): Promise<string[]> {
  const lines: string[] = [];
  const reports = getReportCollection(context.firestore).orderBy('createdAt');
  for await (const report of iterateDocuments(reports)) {
    if (!report.data().isClosed) lines.push(await formatReport(context, report.id, report.data()));
  }
  return lines;
}

const COMMANDS: Record<string, Command> = {
  list: { parameterNames: [], runCommand: listOpenReports },
  download: {
    parameterNames: ['uid', 'snapId', 'outputPath'],
    async runCommand(context, uid, snapId, outputPath) {
      const { mediaKey } = await requireSnap(context, uid, snapId);
      const bytes = await context.blobStore.readBlob(mediaKey);
      if (!bytes) throw new Error(`mediaKey ${mediaKey} has no blob`);
      await writeFile(outputPath, bytes, { flag: 'wx' });
    },
  },
  remove: {
    parameterNames: ['uid', 'snapId'],
    async runCommand(context, uid, snapId) {
      await requireSnap(context, uid, snapId);
      await withdrawSnap(context, uid, snapId);
    },
  },
  suspend: {
    parameterNames: ['uid'],
    runCommand: (context, uid) => setSuspended(context, uid, true),
  },
  reinstate: {
    parameterNames: ['uid'],
    runCommand: (context, uid) => setSuspended(context, uid, false),
  },
  close: {
    parameterNames: ['reportId'],
    async runCommand({ firestore }, reportId) {
      await getReportCollection(firestore).doc(reportId).update({ isClosed: true });
    },
  },
};

/** Runs the operator's command line and resolves to its output. Rejects with the usage if it is invalid. */
export async function runModerationCommand(
  context: ServerContext,
  [commandName, ...parameters]: string[],
): Promise<string[]> {
  const entries = Object.entries(COMMANDS);
  const command = entries.find(([name]) => name === commandName)?.[1];
  if (command?.parameterNames.length !== parameters.length) {
    const usages = entries.map(([name, { parameterNames }]) =>
      [name, ...parameterNames.map((parameterName) => `<${parameterName}>`)].join(' '),
    );
    throw new Error(`Expected one of: ${usages.join(', ')}`);
  }
  return (await command.runCommand(context, ...parameters)) ?? [];
}
