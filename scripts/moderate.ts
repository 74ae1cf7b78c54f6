// Usage: npm run moderate -- --project <projectId> <command>. docs/friends.md lists the commands.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { createServerContext } from '../functions/src/ServerContext';
import { runModerationCommand } from '../functions/src/social/moderation/runModerationCommand';

async function runCommandLine(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.project) throw new Error('--project <projectId> is required');
  const context = createServerContext(initializeApp({ projectId: values.project }));
  for (const line of await runModerationCommand(context, positionals)) console.log(line);
}

runCommandLine().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
