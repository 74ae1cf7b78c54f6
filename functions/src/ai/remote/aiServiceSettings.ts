export type Environment = Record<string, string | undefined>;

export interface AiServiceSettings {
  /** Ends with a slash, as in `https://ai.example.com/v1/`. */
  baseUrl: string;
  key: string;
  chatModel: string;
  imageModel: string;
}

const DEFAULT_BASE_PATH = '/v1';

// No message here quotes a value: a misplaced key would reach the logs.

function readVariable(environment: Environment, name: string): string {
  const value = environment[name]?.trim();
  if (!value) throw new Error(`${name} is required when AI_SERVICE_URL is set`);
  return value;
}

function parseBaseUrl(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password || url.search) {
    throw new Error('AI_SERVICE_URL must be an http or https URL without credentials or a query');
  }
  return `${url.origin}${url.pathname.replace(/\/+$/, '') || DEFAULT_BASE_PATH}/`;
}

function parseKey(text: string): string {
  if (!/^[!-~]+$/.test(text)) {
    throw new Error('AI_SERVICE_KEY must consist of ASCII characters without whitespace');
  }
  return text;
}

/** Returns null when `AI_SERVICE_URL` is unset. Throws when a variable is missing or invalid. */
export function parseAiServiceSettings(environment: Environment): AiServiceSettings | null {
  const url = environment.AI_SERVICE_URL?.trim();
  if (!url) return null;
  return {
    baseUrl: parseBaseUrl(url),
    key: parseKey(readVariable(environment, 'AI_SERVICE_KEY')),
    chatModel: readVariable(environment, 'AI_SERVICE_CHAT_MODEL'),
    imageModel: readVariable(environment, 'AI_SERVICE_IMAGE_MODEL'),
  };
}
