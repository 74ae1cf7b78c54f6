import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { buildSticker } from '../../../tests/support/app/builders';
import { addFakePhoto } from '../../../tests/support/app/fakeDevice';
import { pressControl } from '../../../tests/support/app/renderApp';
import { openTray } from '../../../tests/support/app/stickerSteps';

it('adds a received sticker from Photos', async () => {
  await openTray();

  await pressControl('Add one from a friend');
  await pressControl(/^From Photos/);

  expect(await screen.findByRole('button', { name: 'Received sticker 1' })).toBeOnTheScreen();
});

it('adds a received sticker from Files', async () => {
  const { disk, services } = await openTray({ stickers: [buildSticker()] });
  services.sharing.pickFile.mockResolvedValue({ uri: addFakePhoto(disk).uri, name: 'sticker.png' });

  await pressControl('Add from a friend');
  await pressControl(/^From Files/);

  expect(await screen.findByRole('button', { name: 'Received sticker 2' })).toBeOnTheScreen();
});

it('shares a saved sticker as a PNG with transparent corners', async () => {
  const { sharing, fileStore } = (await openTray()).services;
  await pressControl('Make a sticker');
  await pressControl('Save sticker');
  await pressControl('Avatar sticker 1');

  await pressControl('Share');

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalledTimes(1));
  const image = sharp(Buffer.from(await fileStore.readBytes(sharing.shareFile.mock.calls[0][0])));
  const { format, width } = await image.metadata();
  const alphas = await image.extractChannel('alpha').raw().toBuffer();
  expect(format).toBe('png');
  expect([0, width - 1, -width, -1].map((index) => alphas.at(index))).toEqual([0, 0, 0, 0]);
});

it('deletes a sticker and its file after a confirmation', async () => {
  const device = await openTray({ stickers: [buildSticker()] });

  await pressControl('Avatar sticker 1');
  await pressControl('Delete');
  await pressControl('Delete sticker');

  expect(await screen.findByText('No stickers yet')).toBeOnTheScreen();
  expect([...device.disk.files.keys()]).toEqual([]);
});
