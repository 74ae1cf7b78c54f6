import sharp from 'sharp';
import type { TestDevice } from './createTestDevice';
import { addFakePhoto } from './fakeDevice';

/** Makes the gallery return a transparent PNG, which loses its alpha when it is encoded as JPEG. */
export async function stubTransparentPick({ disk, services }: TestDevice) {
  const photo = {
    uri: 'file:///cache/transparent.png',
    width: 1,
    height: 1,
    mimeType: 'image/png',
  };
  const image = sharp({ create: { width: 1, height: 1, channels: 4, background: 'transparent' } });
  disk.externalFiles.set(photo.uri, new Uint8Array(await image.png().toBuffer()));
  services.gallery.pickPhotos.mockResolvedValue([photo]);
  services.imageProcessor.resizeImage.mockImplementation(async (uri, { format }) =>
    format === 'png' ? { ...photo, uri } : addFakePhoto(disk),
  );
}
