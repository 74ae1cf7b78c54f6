import { AppError } from '../../common/errors';
import { buildItem, SPRITE_CONFIG } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { createSpriteArtwork } from '../../utils/stickers/stickerArtwork';
import { createItemStore } from '../recordStores';
import { saveReceivedSticker, saveSticker, shareSticker, type StickerDraft } from './stickerFiles';

const AVATAR_DRAFT: StickerDraft = {
  sourceType: 'avatar',
  sourceId: null,
  artwork: createSpriteArtwork(SPRITE_CONFIG, 'face'),
  outlineColor: '#FFFFFF',
};

it('still shares a sticker after its item is deleted', async () => {
  const item = buildItem();
  const device = createTestDevice({ items: [item] });
  const session = device.startSession();
  const { uri } = addFakePhoto(device.disk, 'sticker');
  await saveSticker(session, { ...AVATAR_DRAFT, sourceType: 'item', sourceId: item.id }, uri);

  await session.getStore(createItemStore).deleteRecord(item.id);
  await shareSticker(session, device.listRecords('stickers')[0]);

  const [sharedUri] = device.services.sharing.shareFile.mock.calls[0];
  expect(Buffer.from(await device.services.fileStore.readBytes(sharedUri)).toString()).toBe(
    'sticker',
  );
});

it('stores no record when the disk is full', async () => {
  const device = createTestDevice();
  device.disk.isFull = true;

  const saving = saveSticker(device.startSession(), AVATAR_DRAFT, addFakePhoto(device.disk).uri);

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
