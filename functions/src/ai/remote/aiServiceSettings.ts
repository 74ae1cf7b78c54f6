export type Environment = Record<string, string | undefined>;

export interface AiServiceSettings {
  /** Ends with a slash, as in `https://ai.example.com/v1/`. */
  baseUrl: string;
  key: string;
  chatModel: string;
  imageModel: string;
  imageQuality: string;
}

const DEFAULT_BASE_PATH = '/v1';
const IMAGE_QUALITIES = ['low', 'medium', 'high'];
const DEFAULT_IMAGE_QUALITY = 'medium';
/** Equals the limit of `aiConsentRecipient` in firestore.rules. */
const MAX_RECIPIENT_NAME_LENGTH = 60;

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

function parseImageQuality(text: string | undefined): string {
  const quality = text?.trim().toLowerCase() || DEFAULT_IMAGE_QUALITY;
  if (!IMAGE_QUALITIES.includes(quality)) {
    throw new Error(`AI_SERVICE_IMAGE_QUALITY must be one of ${IMAGE_QUALITIES.join(', ')}`);
  }
  return quality;
}

/** Returns the name that the consent sheet shows, or null when `AI_SERVICE_URL` is unset. */
export function parseAiRecipientName(environment: Environment): string | null {
  if (!environment.AI_SERVICE_URL?.trim()) return null;
  const name = readVariable(environment, 'AI_SERVICE_NAME');
  if (name.length > MAX_RECIPIENT_NAME_LENGTH) {
    throw new Error(`AI_SERVICE_NAME must have at most ${MAX_RECIPIENT_NAME_LENGTH} characters`);
  }
  return name;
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
    imageQuality: parseImageQuality(environment.AI_SERVICE_IMAGE_QUALITY),
  };
}
