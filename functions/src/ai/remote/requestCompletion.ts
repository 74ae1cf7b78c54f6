import { z } from 'zod';
import { AppError } from '../../../../common/errors';
import type { AiServiceSettings } from './aiServiceSettings';
import { parseReply } from './parseReply';
import { getSuccessText, postToService } from './postToService';

const PATH = 'chat/completions';

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().optional(),
        message: z.object({ content: z.string().optional(), refusal: z.string().optional() }),
      }),
    )
    .min(1),
});

interface CompletionRequest<Reply> {
  schemaName: string;
  schema: z.ZodType<Reply>;
  prompt: string;
  jpegImages: Buffer[];
}

/** Strict mode requires every property, so an optional property becomes a nullable one. */
function convertToStrictJsonSchema(schema: z.ZodType): object {
  return z.toJSONSchema(schema, {
    override: ({ jsonSchema }) => {
      const { properties, required = [] } = jsonSchema;
      if (!properties) return;
      for (const [name, property] of Object.entries(properties)) {
        if (required.includes(name) || typeof property === 'boolean') continue;
        properties[name] = { anyOf: [property, { type: 'null' }] };
      }
      jsonSchema.required = Object.keys(properties);
    },
  });
}

function createBody(model: string, request: CompletionRequest<unknown>): string {
  const imageParts = request.jpegImages.map((image) => ({
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` },
  }));
  const schema = convertToStrictJsonSchema(request.schema);
  return JSON.stringify({
    model,
    messages: [{ role: 'user', content: [{ type: 'text', text: request.prompt }, ...imageParts] }],
    response_format: {
      type: 'json_schema',
      json_schema: { name: request.schemaName, strict: true, schema },
    },
  });
}

/** Asks the chat model about `request.jpegImages` and resolves to its validated answer. */
export async function requestCompletion<Reply>(
  settings: AiServiceSettings,
  request: CompletionRequest<Reply>,
  signal: AbortSignal,
): Promise<Reply> {
  const body = createBody(settings.chatModel, request);
  const reply = await postToService(settings, { path: PATH, body }, signal);
  const completion = parseReply(getSuccessText(reply, PATH), completionSchema, PATH);
  const [{ message, finish_reason: finishReason }] = completion.choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new AppError('moderationRefused', `completion ${request.schemaName} was refused`);
  }
  if (finishReason === 'length') {
    throw new AppError('aiFailed', `completion ${request.schemaName} has finish_reason length`);
  }
  return parseReply(message.content ?? '', request.schema, request.schemaName);
}
