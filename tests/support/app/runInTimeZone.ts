import { runInThisContext } from 'node:vm';

/** Jest gives a test a copy of `process.env`, and only the original sets the time zone of `Date`. */
const { env } = runInThisContext('process') as NodeJS.Process;

/** Runs `task` with the local time zone set to the IANA name `timeZone`. */
export async function runInTimeZone<Result>(timeZone: string, task: () => Result) {
  const previousTimeZone = env.TZ;
  env.TZ = timeZone;
  try {
    return await task();
  } finally {
    if (previousTimeZone === undefined) delete env.TZ;
    else env.TZ = previousTimeZone;
  }
}
