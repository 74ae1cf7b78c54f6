import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, getPermissionsAsync } from 'expo-media-library';
import { deviceGallery } from './deviceGallery';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('returns the picked photos without reading a permission', async () => {
  const photo = { uri: 'file:///a.heic', width: 6048, height: 8064, mimeType: 'image/heic' };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [photo] });

  expect(await deviceGallery.pickPhotos(1)).toEqual([photo]);
  expect(getPermissionsAsync).not.toHaveBeenCalled();
});

it('returns the photos of a pick that outlived the app', async () => {
  const photo = { uri: 'file:///a.jpg', width: 300, height: 400, mimeType: 'image/jpeg' };
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [photo] });

  expect(await deviceGallery.takeInterruptedPick()).toEqual([photo]);
});

it('limits the selection to maxPhotoCount', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [] });

  await deviceGallery.pickPhotos(5);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 5 }),
  );
});

it('returns no photo when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceGallery.pickPhotos(1)).toEqual([]);
});

it('saves an image with write-only access', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ status: 'granted' } as never);

  await deviceGallery.saveImage('file:///a.png');

  expect(getPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith('file:///a.png');
});

it('refuses to save without the permission', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ status: 'denied' } as never);

  await expect(deviceGallery.saveImage('file:///a.png')).rejects.toMatchObject({
    code: 'galleryPermissionDenied',
  });
});
