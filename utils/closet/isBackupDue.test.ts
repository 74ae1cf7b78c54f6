import { isBackupDue } from './isBackupDue';

const DAY_MS = 86_400_000;

it.each([
  ['a record of 30 days in no backup', 70, null, null, true],
  ['a record of 29 days', 71, null, null, false],
  ['an old record that the last backup holds', 10, 20, null, false],
  ['an old record made after the last backup', 30, 20, null, true],
  ['a reminder postponed 29 days ago', 10, null, 71, false],
  ['a reminder postponed 30 days ago', 10, null, 70, true],
])('handles %s', (_description, createdDay, backupDay, postponedDay, expected) => {
  const history = {
    lastBackupAt: backupDay && backupDay * DAY_MS,
    backupPostponedAt: postponedDay && postponedDay * DAY_MS,
  };

  expect(isBackupDue([{ createdAt: createdDay * DAY_MS }], history, 100 * DAY_MS)).toBe(expected);
});
