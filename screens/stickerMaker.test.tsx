import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { AppError } from '../common/errors';
import { buildItem, buildOutfit, buildSticker } from '../tests/support/app/builders';
import type { TestPhoneOptions } from '../tests/support/app/createTestPhone';
import { addFakePhoto } from '../tests/support/app/fakeDevice';
import { press, renderApp } from '../tests/support/app/renderApp';

async function openTray(options?: TestPhoneOptions) {
  const phone = await renderApp(options);
  await press('Stickers', 'radio');
  return phone;
}

describe('the Sticker Maker and the tray', () => {
  it('saves a face sticker into the empty tray', async () => {
    const phone = await openTray();

    await press('Make a sticker');
    await press('Face', 'radio');
    await press('Wink', 'radio');
    await press('Save sticker');

    expect(await screen.findByRole('button', { name: 'Avatar sticker 1' })).toBeOnTheScreen();
    expect(phone.listRecords('stickers')[0].aspectRatio).toBeGreaterThan(0.8);
  });

  it('explains an item whose photo cannot be opened, and saves nothing', async () => {
    const phone = await openTray({ items: [buildItem()] });
    const error = new AppError('unsupportedImage', 'uri could not be decoded');
    phone.services.imageProcessor.resizeImage.mockRejectedValue(error);

    await press('Make a sticker');
    await press('Item', 'radio');

    expect(await screen.findByText(/We can’t open that photo/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save sticker' })).toBeDisabled();
  });

  it('starts with the outfit whose screen opened it', async () => {
    const newerOutfit = buildOutfit({ id: 'newer', name: 'Picnic', createdAt: 1 });
    const phone = await renderApp({ outfits: [buildOutfit(), newerOutfit] });
    await press('Outfits', 'radio');
    await press(/^Gallery day/);

    await press('Make sticker');
    await press('Save sticker');

    await screen.findByText('Saved to Stickers in your closet');
    expect(phone.listRecords('stickers')).toMatchObject([{ sourceId: 'outfit-1' }]);
  });

  it('starts with the item whose screen opened it', async () => {
    const newerItem = buildItem({ id: 'newer', name: 'Jeans', createdAt: 1 });
    const phone = await renderApp({ items: [buildItem(), newerItem] });
    const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
    const photo = addFakePhoto(phone.disk, await image.png().toBuffer());
    phone.services.imageProcessor.resizeImage.mockResolvedValue(photo);
    await press(/^Yellow tee/);

    await press('Make sticker');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Save sticker' })).toBeEnabled());
    await press('Save sticker');

    await screen.findByText('Saved to Stickers in your closet');
    expect(phone.listRecords('stickers')).toMatchObject([{ sourceId: 'item-1' }]);
  });

  it('adds a received sticker from Photos', async () => {
    await openTray();

    await press('Add one from a friend');
    await press(/^From Photos/);

    expect(await screen.findByRole('button', { name: 'Received sticker 1' })).toBeOnTheScreen();
  });

  it('deletes a sticker and its file after a confirmation', async () => {
    const phone = await openTray({ stickers: [buildSticker()] });

    await press('Avatar sticker 1');
    await press('Delete');
    await press('Delete sticker');

    expect(await screen.findByText('No stickers yet')).toBeOnTheScreen();
    expect([...phone.disk.files.keys()]).toEqual([]);
  });
});
