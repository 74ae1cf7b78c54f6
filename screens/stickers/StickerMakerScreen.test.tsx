import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import sharp from 'sharp';
import { AppError } from '../../common/errors';
import { buildItem, buildOutfit } from '../../tests/support/app/builders';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { pressControl, renderApp } from '../../tests/support/app/renderApp';
import { openTray } from '../../tests/support/app/stickerSteps';
import { readFirstPixelAlpha } from '../../utils/aiJobs/readFirstPixelAlpha';

const HIDDEN = { includeHiddenElements: true };

it('shares a draft as a PNG with a transparent corner', async () => {
  const { services } = await openTray();
  await pressControl('Make a sticker');

  await pressControl('Share');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [uri, mimeType] = services.sharing.shareFile.mock.calls[0];
  const png = await services.fileStore.readBytes(uri);
  expect([mimeType, readFirstPixelAlpha(png)]).toEqual(['image/png', 0]);
});

it('saves a face sticker into the empty tray', async () => {
  const device = await openTray();

  await pressControl('Make a sticker');
  await pressControl('Face', 'radio');
  await pressControl('Wink', 'radio');
  await pressControl('Pink', 'radio');
  await pressControl('Save sticker');

  expect(await screen.findByRole('button', { name: 'Avatar sticker 1' })).toBeOnTheScreen();
  expect(device.listRecords('stickers')[0].aspectRatio).toBeGreaterThan(0.8);
});

it('saves a sticker of the chosen outfit', async () => {
  const newerOutfit = buildOutfit({ id: 'newer', name: 'Picnic', createdAt: 1 });
  const device = await openTray({ outfits: [buildOutfit(), newerOutfit] });

  await pressControl('Make a sticker');
  await pressControl('Outfit', 'radio');
  await pressControl('Gallery day', 'radio');
  await pressControl('Yellow', 'radio');
  await pressControl('Save sticker');

  expect(await screen.findByRole('button', { name: 'Outfit sticker 1' })).toBeOnTheScreen();
  expect(device.listRecords('stickers')).toMatchObject([{ sourceId: 'outfit-1' }]);
});

it('explains an item whose photo cannot be opened, and saves nothing', async () => {
  const device = await openTray({ items: [buildItem()] });
  const error = new AppError('unsupportedImage', 'uri could not be decoded');
  device.services.imageProcessor.resizeImage.mockRejectedValue(error);

  await pressControl('Make a sticker');
  await pressControl('Item', 'radio');

  expect(await screen.findByText(/We can’t open that photo/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save sticker' })).toBeDisabled();
});

it('starts with the outfit whose screen opened it', async () => {
  const newerOutfit = buildOutfit({ id: 'newer', name: 'Picnic', createdAt: 1 });
  const device = await renderApp({ outfits: [buildOutfit(), newerOutfit] });
  await pressControl('Outfits', 'radio');
  await pressControl(/^Gallery day/);

  await pressControl('Make sticker');
  await pressControl('Save sticker');

  await screen.findByText('Saved to Stickers in your closet');
  expect(device.listRecords('stickers')).toMatchObject([{ sourceId: 'outfit-1' }]);
});

it('starts with the item whose screen opened it', async () => {
  const newerItem = buildItem({ id: 'newer', name: 'Jeans', createdAt: 1 });
  const device = await renderApp({ items: [buildItem(), newerItem] });
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
  const photo = addFakePhoto(device.disk, await image.png().toBuffer());
  device.services.imageProcessor.resizeImage.mockResolvedValue(photo);
  await pressControl(/^Yellow tee/);

  await pressControl('Make sticker');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save sticker' })).toBeEnabled());
  await pressControl('Save sticker');
  const capture = await screen.findByTestId('hidden-capture', HIDDEN);
  fireEvent(within(capture).getByTestId('sticker-photo', HIDDEN), 'display');

  await screen.findByText('Saved to Stickers in your closet');
  expect(device.listRecords('stickers')).toMatchObject([{ sourceId: 'item-1' }]);
});
