import sharp, { type Color } from 'sharp';
import type { ErrorCode } from '../../../common/errors';
import { MAX_REPLY_BYTES } from '../../../functions/src/ai/remote/postToService';
import { STRIPED_TEE_DETECTION } from './defaultReplies';
import { AI_SERVICE_KEY } from './protocol';
import {
  createChoiceReply,
  createCompletionReply,
  createErrorReply,
  createImageReply,
  type AiServiceReply,
} from './replies';
import type { AiServiceServer } from './startAiServiceServer';

/** A way in which the service can fail a cut-out job. */
interface AiServiceFailure {
  name: string;
  expectedCode: ErrorCode;
  applyTo(server: AiServiceServer): Promise<void> | void;
}

const VALID_ANSWER = JSON.stringify({ garments: [STRIPED_TEE_DETECTION] });

function failChat(name: string, expectedCode: ErrorCode, ...replies: AiServiceReply[]) {
  const applyTo = (server: AiServiceServer) =>
    server.enqueueReplies('chat/completions', ...replies);
  return { name, expectedCode, applyTo };
}

function failDetection(name: string, fields: object) {
  const garments = [{ ...STRIPED_TEE_DETECTION, ...fields }];
  return failChat(name, 'aiFailed', createCompletionReply({ garments }));
}

function failEdit(
  name: string,
  expectedCode: ErrorCode,
  createReply: () => AiServiceReply | Promise<AiServiceReply>,
) {
  const applyTo = async (server: AiServiceServer) =>
    server.enqueueReplies('images/edits', await createReply());
  return { name, expectedCode, applyTo };
}

async function createFlatImageReply(background: Color) {
  const image = sharp({ create: { width: 64, height: 64, channels: 4, background } });
  return createImageReply(await image.png().toBuffer());
}

export const AI_SERVICE_FAILURES: AiServiceFailure[] = [
  failChat('a body that is not JSON', 'aiFailed', { status: 200, body: '<html>Gateway</html>' }),
  failChat('a malformed JSON answer', 'aiFailed', createChoiceReply({ content: '{"garments":[' })),
  failChat('no choice', 'aiFailed', { status: 200, body: '{"choices":[]}' }),
  failChat(
    'a truncated completion',
    'aiFailed',
    createChoiceReply({ content: VALID_ANSWER }, 'length'),
  ),
  failChat('a refused completion', 'moderationRefused', createChoiceReply({ refusal: 'No.' })),
  failChat('a filtered completion', 'moderationRefused', createChoiceReply({}, 'content_filter')),
  failChat('an empty list', 'noClothingFound', createCompletionReply({ garments: [] })),
  failDetection('an unknown category', { category: 'spacesuit' }),
  failDetection('a box outside the photo', { box: { x: 0.6, y: 0.1, width: 0.6, height: 0.5 } }),
  failDetection('a box without an area', { box: { x: 0.6, y: 0.1, width: 0, height: 0.5 } }),
  failChat('an oversized body', 'aiFailed', {
    status: 200,
    body: createChoiceReply({ content: VALID_ANSWER }).body.padEnd(MAX_REPLY_BYTES + 1),
  }),
  failChat(
    'a 401 that echoes the key',
    'aiFailed',
    createErrorReply(401, { message: `Incorrect key: ${AI_SERVICE_KEY}` }),
  ),
  failChat('a 422 with a detail body', 'aiFailed', { status: 422, body: '{"detail":"Invalid"}' }),
  failChat('a redirect', 'aiFailed', {
    status: 307,
    headers: { location: '/v1/chat/completions' },
    body: '',
  }),
  failChat('a lasting 503', 'aiFailed', ...Array(4).fill(createErrorReply(503))),
  failChat('a closed connection', 'aiFailed', 'disconnect'),
  {
    name: 'an unreachable host',
    expectedCode: 'aiFailed',
    applyTo: (server) => server.closeServer(),
  },
  failEdit('a moderation block', 'moderationRefused', () =>
    createErrorReply(400, { code: 'moderation_blocked' }),
  ),
];

/** Unusable replies to an image edit, after which the embedded models make the cut-out. */
export const UNUSABLE_EDIT_REPLIES = [
  { name: 'a 403', createReply: () => createErrorReply(403) },
  { name: 'no image', createReply: () => ({ status: 200, body: '{"data":[]}' }) },
  { name: 'an undecodable image', createReply: () => createImageReply(Buffer.from('not a PNG')) },
  { name: 'a white image', createReply: () => createFlatImageReply('white') },
  { name: 'a transparent image', createReply: () => createFlatImageReply('transparent') },
];
