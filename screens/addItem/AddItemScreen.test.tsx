import { act, screen, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { AppError } from '../../common/errors';
import { openAddItem, pickPhotos } from '../../tests/support/app/addItemSteps';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { installCutoutServer } from '../../tests/support/app/fakeCutoutServer';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { launchApp, pressControl } from '../../tests/support/app/renderApp';

it('offers free tokens in place of a top-up while the storefront is unavailable', async () => {
  const { device } = await openAddItem(['tee'], {
    account: { permanentTokens: 0, trialUsed: true },
  });
  const { billing, connectivity } = device.services;
  billing.getProducts.mockRejectedValue(new AppError('storeUnavailable', 'Test outage'));
  // A reconnection reloads the products.
  act(() => connectivity.setOnline(false));
  act(() => connectivity.setOnline(true));

  await pressControl(/Pick photos/);

  expect(await screen.findByRole('button', { name: 'Get free tokens' })).toBeOnTheScreen();
});

it('quotes several photos before it sends any', async () => {
  const { device } = await openAddItem(['tee', 'tee', 'tee'], { account: { permanentTokens: 20 } });

  await pressControl(/Pick photos/);

  await screen.findByRole('button', { name: 'Find my clothes', busy: false });
  expect(screen.getByText(/About 30 tokens.*Your 20 cover 2 items/)).toBeOnTheScreen();
  expect(device.services.functions.listRequests(startAiJobCallable)).toEqual([]);
});

it('sends nothing when consent is cancelled, and keeps the photo', async () => {
  const { device } = await pickPhotos(['tee'], { account: { aiConsentVersion: null } });

  await pressControl('Cancel');

  expect(await screen.findByRole('heading', { name: 'Your photo is ready' })).toBeTruthy();
  expect(device.services.functions.listRequests(startAiJobCallable)).toEqual([]);
});

it('still has the photos that the gate blocked after a restart', async () => {
  const { device, server, app } = await pickPhotos(['tee', 'outfit'], {
    account: { permanentTokens: 0 },
  });
  await pressControl('Not now');
  app.unmount();
  device.disk.externalFiles.clear();
  server.setBalance(100);

  await launchApp(device);
  await screen.findByText('You have 2 photos to add.');
  await pressControl('View');
  await pressControl('Find my clothes');

  expect(await screen.findByText('We found 3 pieces')).toBeTruthy();
});

it('deletes an unsent photo only when the user discards it', async () => {
  const { device } = await pickPhotos(['tee'], { account: { permanentTokens: 0 } });
  await pressControl('Not now');
  await pressControl('Close');

  await pressControl('Discard 1 photo');

  await screen.findByRole('button', { name: 'Add item' });
  expect([...device.disk.files.keys()]).toEqual([]);
});

it('offers a pick during which Android ended the app', async () => {
  const device = createTestDevice();
  installCutoutServer(device);
  device.services.gallery.takeInterruptedPick.mockResolvedValue([
    addFakePhoto(device.disk, 'outfit'),
  ]);
  await launchApp(device);

  await pressControl('Find my clothes');

  expect(await screen.findByText('We found 2 pieces')).toBeTruthy();
});

it('names the cause when the photo cannot be opened', async () => {
  const { device } = await openAddItem(['tee']);
  const decodeError = new AppError('unsupportedImage', 'source could not be decoded');
  device.services.imageProcessor.resizeImage.mockRejectedValue(decodeError);

  await pressControl(/Pick photos/);

  expect(await screen.findByText(/We can’t open that photo/)).toBeTruthy();
});

it('does not offer a photo again that was sent behind the Plan screen', async () => {
  const { device } = await openAddItem(['tee']);
  const { fileStore } = device.services;
  const { copyFile } = fileStore;
  let resumeCopy = () => {};
  const resumePromise = new Promise<void>((resolve) => (resumeCopy = resolve));
  jest.spyOn(fileStore, 'copyFile').mockImplementationOnce(async (uri, path) => {
    await resumePromise;
    return copyFile(uri, path);
  });
  await pressControl(/Pick photos/);
  await screen.findByText('Your photo is ready');
  await pressControl('Balance: 100 tokens');
  resumeCopy();
  await waitFor(() => expect(device.listRecords('aiJobs')).toHaveLength(1));

  await pressControl('Close');

  expect(await screen.findByText('One photo, every piece')).toBeTruthy();
});
