import type { z } from 'zod';
import { AppError } from '../../../../common/errors';

function omitNull(_key: string, value: unknown): unknown {
  return value ?? undefined;
}

/** Returns undefined when `text` is not JSON. The protocol writes an absent property as null. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text, omitNull);
  } catch {
    return undefined;
  }
}

/** Validates the JSON `text`. The error names property paths and never quotes `text`. */
export function parseReply<Reply>(text: string, schema: z.ZodType<Reply>, name: string): Reply {
  const json = parseJson(text);
  if (json === undefined) throw new AppError('aiFailed', `reply ${name} is not JSON`);
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [{ path, code }] = result.error.issues;
  throw new AppError('aiFailed', `reply ${name} has the error ${code} at "${path.join('.')}"`);
}
