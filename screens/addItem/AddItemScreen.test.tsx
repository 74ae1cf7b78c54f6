import { screen, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { AppError } from '../../common/errors';
import { openAddItem, pickPhotos } from '../../tests/support/app/addItemSteps';
import { pressControl } from '../../tests/support/app/renderApp';

it('sends nothing when consent is cancelled, and keeps the photo', async () => {
  const { device } = await pickPhotos(['tee'], { account: { aiConsentVersion: null } });

  await pressControl('Cancel');

  expect(await screen.findByRole('heading', { name: 'Your photo is ready' })).toBeTruthy();
  expect(device.services.functions.listRequests(startAiJobCallable)).toEqual([]);
});

it('asks before dropping a photo that was not sent', async () => {
  await pickPhotos(['tee'], { account: { permanentTokens: 0 } });
  await pressControl('Not now');

  await pressControl('Close');

  expect(await screen.findByText('1 photo won’t be added to your closet.')).toBeTruthy();
});

it('names the cause when the photo cannot be opened', async () => {
  const { device } = await openAddItem(['tee']);
  const decodeError = new AppError('unsupportedImage', 'source could not be decoded');
  device.services.imageProcessor.resizeImage.mockRejectedValue(decodeError);

  await pressControl(/Pick photos/);

  expect(await screen.findByText(/We can’t open that photo/)).toBeTruthy();
});

it('does not offer photos again that were sent behind the Plan screen', async () => {
  const { device } = await openAddItem(['tee', 'tee']);
  const { fileStore } = device.services;
  const { copyFile } = fileStore;
  let resumeCopy = () => {};
  const resumePromise = new Promise<void>((resolve) => (resumeCopy = resolve));
  jest.spyOn(fileStore, 'copyFile').mockImplementationOnce(async (uri, path) => {
    await resumePromise;
    return copyFile(uri, path);
  });
  await pressControl(/Pick photos/);
  await screen.findByText('Your 2 photos are ready');
  await pressControl('Balance: 100 tokens');
  resumeCopy();
  await waitFor(() => expect(device.listRecords('aiJobs')).toHaveLength(2));

  await pressControl('Close');

  expect(await screen.findByText('One photo, every piece')).toBeTruthy();
});
