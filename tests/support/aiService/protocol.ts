import sharp from 'sharp';
import { z } from 'zod';

export const AI_SERVICE_KEY = 'test-key';
export const CHAT_MODEL = 'test-chat-model';
export const IMAGE_MODEL = 'test-image-model';

export type Endpoint = 'chat/completions' | 'images/edits';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface ChatRequest {
  endpoint: 'chat/completions';
  prompt: string;
  images: Buffer[];
  schemaName: string;
  schema: JsonSchema;
}

export interface EditRequest {
  endpoint: 'images/edits';
  prompt: string;
  images: Buffer[];
  size: string;
  background?: string;
}

export type AiServiceRequest = ChatRequest | EditRequest;

const DATA_URL_PATTERN = /^data:image\/(jpeg|png|webp);base64,/;

const contentPartSchema = z.union([
  z.strictObject({ type: z.literal('text'), text: z.string().min(1) }),
  z.strictObject({
    type: z.literal('image_url'),
    image_url: z.strictObject({ url: z.string().regex(DATA_URL_PATTERN) }),
  }),
]);

const chatBodySchema = z.strictObject({
  model: z.literal(CHAT_MODEL),
  messages: z.tuple([
    z.strictObject({ role: z.literal('user'), content: z.array(contentPartSchema) }),
  ]),
  response_format: z.strictObject({
    type: z.literal('json_schema'),
    json_schema: z.strictObject({
      name: z.string().regex(/^[\w-]{1,64}$/),
      strict: z.literal(true),
      schema: z.looseObject({ type: z.literal('object') }),
    }),
  }),
});

// `response_format` is absent on purpose: some image models reject it.
const editFieldsSchema = z.strictObject({
  model: z.literal(IMAGE_MODEL),
  prompt: z.string().min(1).max(32_000),
  'image[]': z.file().mime(['image/jpeg', 'image/png', 'image/webp']),
  size: z.enum(['1024x1024', '1024x1536', '1536x1024', 'auto']),
  quality: z.enum(['low', 'medium', 'high']),
  output_format: z.literal('png'),
  background: z.enum(['transparent', 'opaque', 'auto']).optional(),
});

/** Strict mode needs every object to require all of its properties and to allow no others. */
function assertStrictSchema(node: unknown) {
  if (typeof node !== 'object' || node === null) return;
  const { type, properties = {}, required = [], additionalProperties } = node as JsonSchema;
  if (type === 'object') {
    const optionalNames = Object.keys(properties).filter((name) => !required.includes(name));
    if (optionalNames.length > 0) throw new Error(`required lacks ${optionalNames.join(', ')}`);
    if (additionalProperties !== false) throw new Error('additionalProperties is not false');
  }
  Object.values(node).forEach(assertStrictSchema);
}

async function assertCleanImages(images: Buffer[]) {
  if (images.length === 0) throw new Error('request has 0 images');
  for (const image of images) {
    const { exif, xmp, iptc, icc, comments } = await sharp(image).metadata();
    if (exif ?? xmp ?? iptc ?? icc ?? comments) throw new Error('image has metadata');
  }
}

async function parseChatRequest(message: Response): Promise<ChatRequest> {
  if (message.headers.get('content-type') !== 'application/json') {
    throw new Error('content-type is not application/json');
  }
  const body = chatBodySchema.parse(await message.json());
  const { name: schemaName, schema } = body.response_format.json_schema;
  assertStrictSchema(schema);
  const [{ content }] = body.messages;
  const prompt = content.flatMap((part) => (part.type === 'text' ? [part.text] : [])).join('\n');
  const images = content
    .flatMap((part) => (part.type === 'image_url' ? [part.image_url.url] : []))
    .map((url) => Buffer.from(url.replace(DATA_URL_PATTERN, ''), 'base64'));
  return { endpoint: 'chat/completions', prompt, images, schemaName, schema };
}

async function parseEditRequest(message: Response): Promise<EditRequest> {
  const entries = (await message.formData()) as unknown as Iterable<[string, unknown]>;
  const fields = editFieldsSchema.parse(Object.fromEntries(entries));
  const { prompt, size, background } = fields;
  const images = [Buffer.from(await fields['image[]'].arrayBuffer())];
  return { endpoint: 'images/edits', prompt, images, size, background };
}

const PARSERS: Record<string, ((message: Response) => Promise<AiServiceRequest>) | undefined> = {
  'POST /v1/chat/completions': parseChatRequest,
  'POST /v1/images/edits': parseEditRequest,
};

/** Rejects when the request to `route`, such as "POST /v1/images/edits", breaks the protocol. */
export async function parseRequest(route: string, contentType: string, body: Buffer) {
  const parseMessage = PARSERS[route];
  if (!parseMessage) throw new Error(`route ${route} does not exist`);
  const headers = { 'content-type': contentType };
  const request = await parseMessage(new Response(new Uint8Array(body), { headers }));
  await assertCleanImages(request.images);
  return request;
}
