export interface HttpReply {
  status: number;
  headers?: Record<string, string>;
  body: string;
}

/** 'stall' never answers, and 'disconnect' closes the connection without an answer. */
export type AiServiceReply = HttpReply | 'stall' | 'disconnect';

export function createChoiceReply(message: object, finishReason = 'stop'): HttpReply {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', content: null, refusal: null, ...message },
  };
  return { status: 200, body: JSON.stringify({ object: 'chat.completion', choices: [choice] }) };
}

export function createCompletionReply(answer: object): HttpReply {
  return createChoiceReply({ content: JSON.stringify(answer) });
}

export function createImageReply(image: Buffer): HttpReply {
  return { status: 200, body: JSON.stringify({ data: [{ b64_json: image.toString('base64') }] }) };
}

/** `Retry-After: 0` lets the client repeat a transient error without a delay. */
export function createErrorReply(status: number, error: object = {}): HttpReply {
  const defaults = { message: 'Request failed', type: 'error', param: null, code: null };
  const body = JSON.stringify({ error: { ...defaults, ...error } });
  return { status, headers: { 'retry-after': '0' }, body };
}
