import { z } from 'zod';

/** The contract of one callable function, shared by the app and the server. */
export interface CallableDefinition<
  RequestSchema extends z.ZodType = z.ZodType,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  name: string;
  requestSchema: RequestSchema;
  responseSchema: ResponseSchema;
}

export const emptyObjectSchema = z.object({});

export function defineCallable<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
  name: string,
  requestSchema: RequestSchema,
  responseSchema: ResponseSchema,
): CallableDefinition<RequestSchema, ResponseSchema> {
  return { name, requestSchema, responseSchema };
}
