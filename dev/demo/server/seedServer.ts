import type { ServerContext } from '../../../functions/src/ServerContext';
import { DEMO_ACCOUNTS } from '../demoAccounts';
import { createDevUser } from './createDevUser';
import { seedFriends } from './seedFriends';

type ServerSeedStep = (context: ServerContext) => Promise<void>;

async function seedDemoAccounts(context: ServerContext): Promise<void> {
  await Promise.all(DEMO_ACCOUNTS.map((account) => createDevUser(context, account)));
}

/** Steps run in this order at every start, on data that may persist, so each must be idempotent. */
const SERVER_SEED_STEPS: ServerSeedStep[] = [seedDemoAccounts, seedFriends];

export async function seedServer(context: ServerContext): Promise<void> {
  for (const runStep of SERVER_SEED_STEPS) await runStep(context);
}
