const REMINDER_INTERVAL_MS = 30 * 24 * 60 * 60 * 1000;

interface BackupHistory {
  lastBackupAt: number | null;
  /** When the user last postponed the reminder, or restored a backup. */
  backupPostponedAt: number | null;
}

/** True when one of `records` has been in no backup for 30 days, unless that was postponed since. */
export function isBackupDue(
  records: { createdAt: number }[],
  { lastBackupAt, backupPostponedAt }: BackupHistory,
  nowMs: number,
): boolean {
  const dueMs = nowMs - REMINDER_INTERVAL_MS;
  if (backupPostponedAt !== null && backupPostponedAt > dueMs) return false;
  return records.some(({ createdAt }) => createdAt > (lastBackupAt ?? 0) && createdAt <= dueMs);
}
