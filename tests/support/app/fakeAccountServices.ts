import type { AccountServices } from '../../../services/AccountServices';
import type { DeviceCredential } from '../../../services/AuthService';
import type { FakeDisk } from './fakeStorage';
import type { EmailStatus } from '../../../services/EmailAddressService';
import type { Services } from '../../../services/Services';

export const APPLE_CREDENTIAL: DeviceCredential = {
  provider: 'apple.com',
  idToken: 'mia@example.com',
  rawNonce: 'nonce',
  appleAuthorization: { code: 'apple-code', redirectUri: 'https://relay.test' },
};

export function createFakeAccountServices(disk: FakeDisk) {
  return {
    emailAddress: {
      fetchStatus: jest.fn(async (): Promise<EmailStatus> => ({
        email: 'mia@example.com',
        isVerified: true,
        hasPassword: true,
      })),
      sendVerification: jest.fn(async () => undefined),
      requestChange: jest.fn(async (_newEmail: string) => undefined),
    },
    appInfo: { version: '1.2.3', contactEmail: 'help@pixdrobe.test' },
    archiveFiles: {
      readRange: async (uri, offset, byteCount) =>
        disk.externalFiles.get(uri)!.slice(offset, offset + byteCount),
      deletePickedCopy: async (uri) => void disk.externalFiles.delete(uri),
      deleteCachedMedia: jest.fn(async () => undefined),
      async deleteExports() {
        for (const uri of disk.externalFiles.keys()) {
          if (uri.startsWith('file:///cache/')) disk.externalFiles.delete(uri);
        }
      },
    },
    deviceSignIn: {
      provider: 'apple.com',
      requestCredential: jest.fn(async (): Promise<DeviceCredential | null> => APPLE_CREDENTIAL),
    },
    refreshTokens: {
      getCurrentToken: jest.fn((): string | null => 'refresh-token'),
      isUserDeleted: jest.fn(async (_refreshToken: string) => false as boolean),
    },
    setNativeColorScheme: jest.fn(),
  } satisfies AccountServices & Pick<Services, 'emailAddress' | 'refreshTokens'>;
}
