import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

/** Starts a loopback JSON server for the current test. A request without a reply gets a 404. */
export async function startStorefrontServer() {
  /** JSON bodies or error statuses, by "METHOD /path". */
  const replies = new Map<string, object | number>();
  const requests: { line: string; bearerToken?: string }[] = [];
  const server = createServer(({ method, url, headers }, response) => {
    const line = `${method} ${url}`;
    requests.push({ line, bearerToken: headers.authorization?.replace('Bearer ', '') });
    const reply = replies.get(line) ?? 404;
    if (typeof reply === 'number') response.writeHead(reply).end();
    else response.end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, replies, requests };
}
