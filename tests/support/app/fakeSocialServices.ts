import type { PushMessage } from '../../../common/social';
import { createAppLinks } from '../../../services/device/createAppLinks';
import type { SocialServices, UploadOptions } from '../../../services/SocialServices';

function createFakeMediaStore() {
  const fileUrisByKey = new Map<string, string>();
  let uploadCount = 0;
  return {
    fileUrisByKey,
    put: jest.fn(async (fileUri: string, _options: UploadOptions) => {
      const mediaKey = `media-${++uploadCount}`;
      fileUrisByKey.set(mediaKey, fileUri);
      return mediaKey;
    }),
    getUrl: jest.fn(async (mediaKey: string) => ({ uri: `fake-media:${mediaKey}` })),
    delete: jest.fn(async (mediaKey: string) => void fileUrisByKey.delete(mediaKey)),
  };
}

function createFakePush() {
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    register: jest.fn((_uid: string) => () => undefined),
    onMessage(listener: (message: PushMessage) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    deliverMessage: (message: PushMessage) => listeners.forEach((listener) => listener(message)),
  };
}

function createFakeAppLinks() {
  let handleLink: (event: { url: string }) => void;
  const appLinks = createAppLinks({
    getInitialURL: async () => null,
    addEventListener: (_type, listener) => (handleLink = listener),
  });
  return { ...appLinks, openLink: (url: string) => handleLink({ url }) };
}

export function createFakeSocialServices() {
  return {
    mediaStore: createFakeMediaStore(),
    push: createFakePush(),
    appLinks: createFakeAppLinks(),
  } satisfies SocialServices;
}
