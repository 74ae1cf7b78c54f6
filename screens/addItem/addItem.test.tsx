import { act, screen, waitFor } from '@testing-library/react-native';
import { settleCutoutJobCallable, startAiJobCallable } from '../../common/callables/aiJobs';
import { AppError } from '../../common/errors';
import { buildFailureSnapshot } from '../../tests/support/app/builders';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from '../../tests/support/app/createTestDevice';
import { installCutoutServer } from '../../tests/support/app/fakeCutoutServer';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { enterText, launchApp, pressControl } from '../../tests/support/app/renderApp';

async function openAddItem(photoContents: string[], options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  const server = installCutoutServer(device);
  const photos = photoContents.map((content) => addFakePhoto(device.disk, content));
  device.services.gallery.pickPhotos.mockResolvedValue(photos);
  const app = await launchApp(device);
  await pressControl('Add item');
  return { device, server, app };
}

async function pickPhotos(photoContents: string[], options?: TestDeviceOptions) {
  const context = await openAddItem(photoContents, options);
  await pressControl(/Pick photos/);
  return context;
}

function listItemNames(device: TestDevice) {
  return device.listRecords('items').map(({ name }) => name);
}

describe('adding from one photo', () => {
  it('saves the ticked candidate with its edits', async () => {
    const { device } = await pickPhotos(['outfit']);
    await pressControl('Keep Red skirt', 'checkbox');
    await pressControl(/^Edit Navy tee/);
    await enterText('Name', '  Lucky   jacket ');
    await pressControl('Outer', 'radio');
    await pressControl('Green', 'radio');
    await pressControl('Done');

    await pressControl('Keep 1 item, 10 tokens');

    await screen.findByText('1 item added');
    expect(device.listRecords('items')).toMatchObject([
      { name: 'Lucky jacket', category: 'outer', colour: 'Green' },
    ]);
  });

  it('charges a merged top and bottom as one dress', async () => {
    const { device, server } = await pickPhotos(['outfit']);
    await pressControl(/^Edit Navy tee/);
    await pressControl(/Merge with Red skirt/);

    await pressControl('Keep 1 item, 10 tokens');

    await screen.findByText('1 item added');
    expect(device.services.functions.listRequests(settleCutoutJobCallable)).toMatchObject([
      { selections: [{ candidateIndexes: [0, 1] }] },
    ]);
    expect(device.listRecords('items')).toMatchObject([{ name: 'Navy dress', category: 'dress' }]);
    expect(server.getBalance()).toBe(90);
  });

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

  it('adds a photo that the gate blocked without AI', async () => {
    const { device } = await pickPhotos(['tee'], { account: { permanentTokens: 0 } });
    await pressControl('Not now');

    await pressControl(/Add without AI/);
    await pressControl('Add to closet');

    await screen.findByRole('tab', { name: 'Closet' });
    expect(listItemNames(device)).toEqual(['Top']);
  });

  it('names the cause when the photo cannot be opened', async () => {
    const { device } = await openAddItem(['tee']);
    const decodeError = new AppError('unsupportedImage', 'source could not be decoded');
    device.services.imageProcessor.resizeImage.mockRejectedValue(decodeError);

    await pressControl(/Pick photos/);

    expect(await screen.findByText(/We can’t open that photo/)).toBeTruthy();
  });

  it('refunds the hold when the candidates are discarded', async () => {
    const { server } = await pickPhotos(['outfit']);
    await screen.findByText('We found 2 pieces');
    await pressControl('Close');

    await pressControl('Discard them');

    await screen.findByRole('button', { name: 'Add item' });
    await waitFor(() => expect(server.getBalance()).toBe(100));
  });

  it('refunds the hold when none is kept', async () => {
    const { device, server } = await pickPhotos(['tee']);
    await pressControl('Keep Navy tee', 'checkbox');

    await pressControl('Keep none');

    await screen.findByRole('button', { name: 'Add item' });
    await waitFor(() => expect(server.getBalance()).toBe(100));
    expect(listItemNames(device)).toEqual([]);
  });

  it('offers the edited candidates again after "Decide later" and a restart', async () => {
    const { device, app } = await pickPhotos(['outfit']);
    await pressControl('Keep Red skirt', 'checkbox');
    await pressControl('Close');
    await pressControl('Decide later');
    app.unmount();

    await launchApp(device);
    await pressControl('View');

    expect(await screen.findByRole('checkbox', { name: 'Keep Red skirt' })).not.toBeChecked();
  });

  it('offers a photo without clothing for adding without AI', async () => {
    const { device } = await pickPhotos(['teapot']);
    await screen.findByText('No clothing found');

    await pressControl('Add without AI');
    await pressControl('Add to closet');

    await screen.findByText('1 item added');
    expect(device.listRecords('items')).toMatchObject([{ isCutOut: false, appearance: null }]);
  });
});

describe('adding several photos', () => {
  it('keeps a batch with one tap', async () => {
    const { device } = await pickPhotos(['tee', 'outfit']);
    await screen.findByText('We found 3 pieces');

    await pressControl('Keep 3 items, 30 tokens');

    await screen.findByText('3 items added');
    expect(listItemNames(device).sort()).toEqual(['Navy tee', 'Navy tee', 'Red skirt']);
  });

  it('keeps none of a batch offline, and is refunded on reconnection', async () => {
    const { device, server } = await pickPhotos(['tee', 'teapot']);
    await screen.findByText('We found 1 piece');
    await pressControl('Keep Navy tee', 'checkbox');
    act(() => device.services.connectivity.setOnline(false));

    await pressControl('Keep none');
    await screen.findByRole('button', { name: 'Add item' });
    act(() => device.services.connectivity.setOnline(true));

    await waitFor(() => expect(server.getBalance()).toBe(100));
  });

  it('retries all photos that the AI failed on with one tap', async () => {
    const { device, server } = await openAddItem(['tee', 'tee']);
    device.services.functions.handle(startAiJobCallable, () => buildFailureSnapshot('aiFailed'));
    await pressControl(/Pick photos/);
    await screen.findByText(/2 photos didn’t work/);
    server.installHandlers();

    await pressControl('Retry all');

    expect(await screen.findByText('We found 2 pieces')).toBeTruthy();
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

  it('adds without AI while offline, without consent or tokens', async () => {
    const account = { aiConsentVersion: null, permanentTokens: 0 };
    const { device } = await openAddItem(['tee', 'tee'], { account });
    act(() => device.services.connectivity.setOnline(false));
    await pressControl(/Add without AI/);
    await pressControl(/Pick from photos/);

    await enterText('Name', 'Band tee');
    await pressControl('Add and go to next');
    await screen.findByText('Photo 2 of 2');
    await pressControl('Shoes', 'radio');
    await pressControl('White', 'radio');
    await pressControl('Add to closet');

    await screen.findByText('2 items added');
    expect(listItemNames(device)).toEqual(['Band tee', 'White shoes']);
  });
});
