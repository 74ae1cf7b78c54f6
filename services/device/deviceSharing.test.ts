import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { deviceSharing } from './deviceSharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

it('shares a PNG with its MIME type and uniform type identifier', async () => {
  await deviceSharing.shareFile('file:///sticker.png', 'image/png');

  expect(shareAsync).toHaveBeenCalledWith('file:///sticker.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

it('reports a share sheet that does not open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));

  await expect(deviceSharing.shareFile('file:///a.png', 'image/png')).rejects.toMatchObject({
    code: 'sharingUnavailable',
  });
});

it('returns a cache copy of the picked file', async () => {
  const asset = { uri: 'file:///cache/1.zip', name: 'backup.zip', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const pickedFile = await deviceSharing.pickFile(['application/zip']);

  expect(pickedFile).toEqual({ uri: 'file:///cache/1.zip', name: 'backup.zip' });
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: ['application/zip'],
    copyToCacheDirectory: true,
  });
});

it('returns null when the file picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceSharing.pickFile(['application/zip'])).toBeNull();
});
