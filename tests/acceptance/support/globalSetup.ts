import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { assertFunctionsLoaded } from '../../../scripts/assertFunctionsLoaded';
import { APP_PORT } from './appPort';

/** Serves the exported dev site, and returns the teardown function. */
export default async function setUpSite(): Promise<() => void> {
  await assertFunctionsLoaded(APP_PORT);
  const server = createServer(sirv('dev/dist', { single: true, etag: true }));
  await once(server.listen(APP_PORT, '127.0.0.1'), 'listening');
  return () => {
    server.closeAllConnections();
    server.close();
  };
}
