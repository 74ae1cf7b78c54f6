import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';
import { createDefaultReply } from './defaultReplies';
import {
  AI_SERVICE_KEY,
  CHAT_MODEL,
  IMAGE_MODEL,
  parseRequest,
  type AiServiceRequest,
  type Endpoint,
} from './protocol';
import { createErrorReply, type AiServiceReply } from './replies';

export interface AiServiceServer {
  /** The four `AI_SERVICE_*` variables that select this server. */
  environment: Record<string, string>;
  /** The requests that followed the protocol, in order of arrival. */
  requests: AiServiceRequest[];
  /** Why each of the other requests was rejected. */
  violations: string[];
  /** Answers the next requests to `endpoint` with `replies`, then with the default reply again. */
  enqueueReplies(endpoint: Endpoint, ...replies: AiServiceReply[]): void;
  /** Returns the number of stalled requests that the client has not aborted. */
  countStalledRequests(): number;
  closeServer(): Promise<void>;
}

function createEnvironment(port: number): Record<string, string> {
  return {
    AI_SERVICE_URL: `http://127.0.0.1:${port}/v1`,
    AI_SERVICE_KEY,
    AI_SERVICE_CHAT_MODEL: CHAT_MODEL,
    AI_SERVICE_IMAGE_MODEL: IMAGE_MODEL,
  };
}

/** Starts a strict OpenAI-compatible server on the loopback `port`, by default a free one. */
export async function startAiServiceServer({ port = 0 } = {}): Promise<AiServiceServer> {
  const requests: AiServiceRequest[] = [];
  const violations: string[] = [];
  const stalledResponses = new Set<ServerResponse>();
  const replyQueues: Record<Endpoint, AiServiceReply[]> = {
    'chat/completions': [],
    'images/edits': [],
  };

  function rejectRequest(status: number, message: string) {
    violations.push(message);
    return createErrorReply(status, { message, type: 'invalid_request_error' });
  }

  async function selectReply(message: IncomingMessage): Promise<AiServiceReply> {
    const { method, url, headers } = message;
    const body = await readBuffer(message);
    if (headers.authorization !== `Bearer ${AI_SERVICE_KEY}`) {
      return rejectRequest(401, 'authorization is not the bearer key');
    }
    const request = await parseRequest(`${method} ${url}`, headers['content-type'] ?? '', body);
    requests.push(request);
    return replyQueues[request.endpoint].shift() ?? createDefaultReply(request);
  }

  const server = createServer(async (message, response) => {
    const reply = await selectReply(message).catch((error) => rejectRequest(400, String(error)));
    if (reply === 'disconnect') {
      response.destroy();
    } else if (reply === 'stall') {
      stalledResponses.add(response);
    } else {
      response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
      response.end(reply.body);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    environment: createEnvironment((server.address() as AddressInfo).port),
    requests,
    violations,
    enqueueReplies: (endpoint, ...replies) => replyQueues[endpoint].push(...replies),
    countStalledRequests: () => [...stalledResponses].filter(({ closed }) => !closed).length,
    closeServer: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
