import type { ServerContext } from '../../../functions/src/ServerContext';

export const seedFriends: (context: ServerContext) => Promise<void> = () => Promise.resolve();
