import { describe, expect, it } from 'vitest';
import { parseAiRecipientName, parseAiServiceSettings } from './aiServiceSettings';

const ENVIRONMENT = {
  AI_SERVICE_URL: 'https://ai.example.com/v1',
  AI_SERVICE_KEY: 'secret\n',
  AI_SERVICE_CHAT_MODEL: ' chat ',
  AI_SERVICE_IMAGE_MODEL: 'image',
};

describe('parseAiServiceSettings', () => {
  it.each([undefined, '', ' '])('returns null when AI_SERVICE_URL is %j', (url) => {
    expect(parseAiServiceSettings({ ...ENVIRONMENT, AI_SERVICE_URL: url })).toBeNull();
  });

  it('trims every value', () => {
    expect(parseAiServiceSettings(ENVIRONMENT)).toEqual({
      baseUrl: 'https://ai.example.com/v1/',
      key: 'secret',
      chatModel: 'chat',
      imageModel: 'image',
      imageQuality: 'medium',
    });
  });

  it.each([
    ['https://ai.example.com', 'https://ai.example.com/v1/'],
    ['https://ai.example.com/v1/', 'https://ai.example.com/v1/'],
    ['https://example.com:8443/proxy/v2', 'https://example.com:8443/proxy/v2/'],
  ])('normalises %s to %s', (url, expectedUrl) => {
    const settings = parseAiServiceSettings({ ...ENVIRONMENT, AI_SERVICE_URL: url });

    expect(settings?.baseUrl).toBe(expectedUrl);
  });

  it.each(['AI_SERVICE_KEY', 'AI_SERVICE_CHAT_MODEL', 'AI_SERVICE_IMAGE_MODEL'])(
    'names a missing %s',
    (name) => {
      expect(() => parseAiServiceSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(
        `${name} is required when AI_SERVICE_URL is set`,
      );
    },
  );

  it.each(['ai.example.com', 'ftp://ai.example.com', 'https://user:secret@ai.example.com'])(
    'rejects the address %s',
    (url) => {
      expect(() => parseAiServiceSettings({ ...ENVIRONMENT, AI_SERVICE_URL: url })).toThrow(
        'AI_SERVICE_URL must be an http or https URL without credentials or a query',
      );
    },
  );

  it('rejects a key that is not a valid header value', () => {
    expect(() => parseAiServiceSettings({ ...ENVIRONMENT, AI_SERVICE_KEY: 'a\nb' })).toThrow(
      'AI_SERVICE_KEY must consist of ASCII characters without whitespace',
    );
  });
});

it('rejects an unknown image quality', () => {
  expect(() => parseAiServiceSettings({ ...ENVIRONMENT, AI_SERVICE_IMAGE_QUALITY: 'hd' })).toThrow(
    'AI_SERVICE_IMAGE_QUALITY must be one of low, medium, high',
  );
});

it('requires the name of a configured service', () => {
  expect(() => parseAiRecipientName(ENVIRONMENT)).toThrow('AI_SERVICE_NAME is required');
});

it('names no recipient without a service', () => {
  expect(parseAiRecipientName({ AI_SERVICE_NAME: 'Acme AI' })).toBeNull();
});
