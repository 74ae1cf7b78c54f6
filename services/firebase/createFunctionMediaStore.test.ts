import { MAX_MEDIA_BYTES } from '../../common/social';
import { uploadDeviceFile } from '../device/uploadDeviceFile';
import { createFunctionMediaStore } from './createFunctionMediaStore';

const mockUpload = jest.fn();
jest.mock('firebase/app', () => ({ FirebaseError: class extends Error {} }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    upload: (url: string, options: any) => mockUpload(uri, url, options),
  })),
}));

const auth: any = {
  authStateReady: async () => undefined,
  currentUser: { getIdToken: async () => 'token' },
};
const options = { signal: new AbortController().signal, onProgress: jest.fn() };

function putFile(byteCount = 100) {
  const clients = { auth, functionsBaseUrl: 'https://functions.test' };
  const fileStore = { getByteCount: async () => byteCount };
  return createFunctionMediaStore(clients, fileStore, uploadDeviceFile).put(
    'file:///a.jpg',
    options,
  );
}

beforeEach(() => mockUpload.mockReset());

it('uploads the file with the ID token and reports progress', async () => {
  mockUpload.mockImplementation(async (_uri, _url, { onProgress }) => {
    onProgress({ bytesSent: 25, totalBytes: 100 });
    return { status: 201, body: '{"mediaKey":"key"}' };
  });

  expect(await putFile()).toBe('key');
  expect(mockUpload.mock.calls[0]).toMatchObject([
    'file:///a.jpg',
    'https://functions.test/snapMedia',
    { headers: { Authorization: 'Bearer token' } },
  ]);
  expect(options.onProgress).toHaveBeenCalledWith(0.25);
});

it('refuses a file over 12 MB without sending it', async () => {
  await expect(putFile(MAX_MEDIA_BYTES + 1)).rejects.toMatchObject({ code: 'mediaTooLarge' });
  expect(mockUpload).not.toHaveBeenCalled();
});

it.each([
  [415, '{"errorCode":"unsupportedMedia"}', 'unsupportedMedia'],
  [502, '<html>Bad gateway</html>', 'serverUnreachable'],
])('converts status %i with body %s to %s', async (status, body, code) => {
  mockUpload.mockResolvedValue({ status, body });

  await expect(putFile()).rejects.toMatchObject({ code });
});

describe('an upload without a reply', () => {
  beforeEach(() => jest.useFakeTimers());

  it('is aborted after 70 seconds', async () => {
    mockUpload.mockReturnValue(new Promise(() => undefined));

    const outcome = putFile().catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(70_000);

    expect(await outcome).toBe('serverUnreachable');
    expect(mockUpload.mock.calls[0][2].signal.aborted).toBe(true);
  });

  it('goes on while it makes progress', async () => {
    mockUpload.mockReturnValue(new Promise(() => undefined));
    void putFile();
    await jest.advanceTimersByTimeAsync(60_000);
    const { onProgress, signal } = mockUpload.mock.calls[0][2];

    onProgress({ bytesSent: 25, totalBytes: 100 });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(signal.aborted).toBe(false);
  });
});
