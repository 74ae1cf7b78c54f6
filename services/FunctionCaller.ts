import type { z } from 'zod';
import type { CallableDefinition } from '../common/callables/defineCallable';

export interface FunctionCaller {
  /**
   * Rejects with the server's `AppError`, or with 'serverUnreachable' when no reply arrived.
   * After 'serverUnreachable' the function may or may not have run.
   */
  callFunction<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
    definition: CallableDefinition<RequestSchema, ResponseSchema>,
    request: z.input<RequestSchema>,
    options?: { timeoutMs: number },
  ): Promise<z.output<ResponseSchema>>;
}
