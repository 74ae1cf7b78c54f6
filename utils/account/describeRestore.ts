import { formatCount } from '../format';
import { formatRecordCounts, joinPhrases } from './describeBackup';

/** Each set of counts is by collection name. */
export interface RestoreSummary {
  addedCounts: Record<string, number>;
  updatedCounts: Record<string, number>;
  /** Records that differ from the backup's, and of which the phone's version stayed. */
  keptCounts: Record<string, number>;
  fileCount: number;
  missingPartNumbers: number[];
}

function describeMissingParts(partNumbers: number[]): string {
  const list = joinPhrases(partNumbers.map(String));
  return partNumbers.length === 1
    ? `Part ${list} is still missing`
    : `Parts ${list} are still missing`;
}

export function describeRestore(summary: RestoreSummary): { title: string; message: string } {
  const { addedCounts, updatedCounts, keptCounts, fileCount, missingPartNumbers } = summary;
  const updates = formatRecordCounts(updatedCounts);
  const missingFiles = !updates && fileCount > 0 ? formatCount(fileCount, 'missing picture') : null;
  const additions = formatRecordCounts(addedCounts) ?? missingFiles;
  const keptRecords = formatRecordCounts(keptCounts);
  const hiddenCount = addedCounts.visibilityChanges + updatedCounts.visibilityChanges;
  const changes = [
    additions && `We added ${additions}.`,
    updates && `We updated ${updates} with newer edits.`,
    hiddenCount > 0 && `We’ll finish hiding ${formatCount(hiddenCount, 'snap')} from your friends.`,
  ].filter(Boolean);
  const sentences = [...changes, keptRecords && `We kept this phone’s version of ${keptRecords}.`];
  const title = changes.length > 0 ? 'Your closet is back' : 'Nothing to add';
  return {
    title: missingPartNumbers.length > 0 ? describeMissingParts(missingPartNumbers) : title,
    message:
      sentences.filter(Boolean).join(' ') || 'Everything in that file is already on this phone.',
  };
}
