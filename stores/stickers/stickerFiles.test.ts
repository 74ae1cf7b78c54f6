import sharp from 'sharp';
import { AppError } from '../../common/errors';
import { buildItem, SPRITE_CONFIG } from '../../tests/support/app/builders';
import { createTestDevice, type TestDevice } from '../../tests/support/app/createTestDevice';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { createSpriteArtwork } from '../../utils/stickers/stickerArtwork';
import { createItemStore } from '../recordStores';
import {
  loadItemArtwork,
  saveReceivedSticker,
  saveSticker,
  shareSticker,
  shareStickerDraft,
  type StickerDraft,
} from './stickerFiles';

const AVATAR_DRAFT: StickerDraft = {
  sourceType: 'avatar',
  sourceId: null,
  artwork: createSpriteArtwork(SPRITE_CONFIG, 'face'),
  outlineColor: '#FFFFFF',
};

const TRANSPARENT_PNG = { mimeType: 'image/png', format: 'png', cornerAlphas: [0, 0, 0, 0] };

async function inspectSharedFile({ services }: TestDevice) {
  const [uri, mimeType] = services.sharing.shareFile.mock.calls[0];
  const image = sharp(Buffer.from(await services.fileStore.readBytes(uri)));
  const { format, width } = await image.metadata();
  const alphas = await image.extractChannel('alpha').raw().toBuffer();
  const cornerAlphas = [0, width - 1, -width, -1].map((index) => alphas.at(index));
  return { uri, mimeType, format, cornerAlphas };
}

it('shares a draft as a PNG with transparent corners', async () => {
  const device = createTestDevice();

  await shareStickerDraft(device.startSession(), AVATAR_DRAFT);

  expect(await inspectSharedFile(device)).toEqual({
    ...TRANSPARENT_PNG,
    uri: expect.stringMatching(/\.png$/),
  });
});

it('still shares a sticker after its item is deleted', async () => {
  const item = buildItem({ isCutOut: false });
  const device = createTestDevice({ items: [item] });
  const session = device.startSession();
  const photo = sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } });
  await session.files.writeBytes(item.imagePath, await photo.png().toBuffer());
  const artwork = await loadItemArtwork(session, item);
  await saveSticker(session, { ...AVATAR_DRAFT, sourceType: 'item', sourceId: item.id, artwork });

  await session.getStore(createItemStore).deleteRecord(item.id);
  await shareSticker(session, device.listRecords('stickers')[0]);

  expect(await inspectSharedFile(device)).toMatchObject(TRANSPARENT_PNG);
});

it('stores no record when the disk is full', async () => {
  const device = createTestDevice();
  device.disk.isFull = true;

  const saving = saveSticker(device.startSession(), AVATAR_DRAFT);

  await expect(saving).rejects.toMatchObject({ code: 'diskFull' });
  expect(device.listRecords('stickers')).toEqual([]);
});

it('stores a received image as a PNG of at most 1,024 px', async () => {
  const device = createTestDevice();
  const { uri } = addFakePhoto(device.disk);

  await saveReceivedSticker(device.startSession(), uri);

  expect(device.services.imageProcessor.resizeImage).toHaveBeenCalledWith(uri, {
    maxSizePx: 1024,
    format: 'png',
  });
  expect(device.listRecords('stickers')).toMatchObject([
    { sourceType: 'received', aspectRatio: 0.75 },
  ]);
});

it('stores nothing for a received file that is not an image', async () => {
  const device = createTestDevice();
  const error = new AppError('unsupportedImage', 'uri could not be decoded');
  device.services.imageProcessor.resizeImage.mockRejectedValue(error);

  await expect(saveReceivedSticker(device.startSession(), 'file:///a.png')).rejects.toBe(error);

  expect(device.listRecords('stickers')).toEqual([]);
});
