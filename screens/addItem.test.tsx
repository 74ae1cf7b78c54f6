import { act, screen, waitFor } from '@testing-library/react-native';
import { settleCutoutJobCallable, startAiJobCallable } from '../common/callables/aiJobs';
import { AppError } from '../common/errors';
import { buildFailureSnapshot } from '../tests/support/app/builders';
import {
  createTestPhone,
  type TestPhone,
  type TestPhoneOptions,
} from '../tests/support/app/createTestPhone';
import { installCutoutServer } from '../tests/support/app/fakeCutoutServer';
import { addFakePhoto } from '../tests/support/app/fakeDevice';
import { enterText, launchApp, press } from '../tests/support/app/renderApp';

async function openAddItem(photoContents: string[], options?: TestPhoneOptions) {
  const phone = createTestPhone(options);
  const server = installCutoutServer(phone);
  const photos = photoContents.map((content) => addFakePhoto(phone.disk, content));
  phone.services.gallery.pickPhotos.mockResolvedValue(photos);
  const app = await launchApp(phone);
  await press('Add item');
  return { phone, server, app };
}

async function pickPhotos(photoContents: string[], options?: TestPhoneOptions) {
  const context = await openAddItem(photoContents, options);
  await press(/Pick photos/);
  return context;
}

function listItemNames(phone: TestPhone) {
  return phone.listRecords('items').map(({ name }) => name);
}

describe('adding from one photo', () => {
  it('saves the ticked candidate with its edits', async () => {
    const { phone } = await pickPhotos(['outfit']);
    await press('Keep Red skirt', 'checkbox');
    await press(/^Edit Navy tee/);
    await enterText('Name', '  Lucky   jacket ');
    await press('Outer', 'radio');
    await press('Green', 'radio');
    await press('Done');

    await press('Keep 1 item, 10 tokens');

    await screen.findByText('1 item added');
    expect(phone.listRecords('items')).toMatchObject([
      { name: 'Lucky jacket', category: 'outer', colour: 'Green' },
    ]);
  });

  it('charges a merged top and bottom as one dress', async () => {
    const { phone, server } = await pickPhotos(['outfit']);
    await press(/^Edit Navy tee/);
    await press(/Merge with Red skirt/);

    await press('Keep 1 item, 10 tokens');

    await screen.findByText('1 item added');
    expect(phone.services.functions.listRequests(settleCutoutJobCallable)).toMatchObject([
      { selections: [{ candidateIndexes: [0, 1] }] },
    ]);
    expect(phone.listRecords('items')).toMatchObject([{ name: 'Navy dress', category: 'dress' }]);
    expect(server.getBalance()).toBe(90);
  });

  it('sends nothing when consent is cancelled, and keeps the photo', async () => {
    const { phone } = await pickPhotos(['tee'], { account: { aiConsentVersion: null } });

    await press('Cancel');

    expect(await screen.findByRole('heading', { name: 'Your photo is ready' })).toBeTruthy();
    expect(phone.services.functions.listRequests(startAiJobCallable)).toEqual([]);
  });

  it('asks before dropping a photo that was not sent', async () => {
    await pickPhotos(['tee'], { account: { permanentTokens: 0 } });
    await press('Not now');

    await press('Close');

    expect(await screen.findByText('1 photo won’t be added to your closet.')).toBeTruthy();
  });

  it('adds a photo that the gate blocked without AI', async () => {
    const { phone } = await pickPhotos(['tee'], { account: { permanentTokens: 0 } });
    await press('Not now');

    await press(/Add without AI/);
    await press('Add to closet');

    await screen.findByRole('tab', { name: 'Closet' });
    expect(listItemNames(phone)).toEqual(['Top']);
  });

  it('names the cause when the photo cannot be opened', async () => {
    const { phone } = await openAddItem(['tee']);
    const decodeError = new AppError('unsupportedImage', 'source could not be decoded');
    phone.services.imageProcessor.resizeImage.mockRejectedValue(decodeError);

    await press(/Pick photos/);

    expect(await screen.findByText(/We can’t open that photo/)).toBeTruthy();
  });

  it('refunds the hold when the candidates are discarded', async () => {
    const { server } = await pickPhotos(['outfit']);
    await screen.findByText('We found 2 pieces');
    await press('Close');

    await press('Discard them');

    await screen.findByRole('button', { name: 'Add item' });
    await waitFor(() => expect(server.getBalance()).toBe(100));
  });

  it('refunds the hold when none is kept', async () => {
    const { phone, server } = await pickPhotos(['tee']);
    await press('Keep Navy tee', 'checkbox');

    await press('Keep none');

    await screen.findByRole('button', { name: 'Add item' });
    await waitFor(() => expect(server.getBalance()).toBe(100));
    expect(listItemNames(phone)).toEqual([]);
  });

  it('offers the edited candidates again after "Decide later" and a restart', async () => {
    const { phone, app } = await pickPhotos(['outfit']);
    await press('Keep Red skirt', 'checkbox');
    await press('Close');
    await press('Decide later');
    app.unmount();

    await launchApp(phone);
    await press('View');

    expect(await screen.findByRole('checkbox', { name: 'Keep Red skirt' })).not.toBeChecked();
  });

  it('offers a photo without clothing for adding without AI', async () => {
    const { phone } = await pickPhotos(['teapot']);
    await screen.findByText('No clothing found');

    await press('Add without AI');
    await press('Add to closet');

    await screen.findByText('1 item added');
    expect(phone.listRecords('items')).toMatchObject([{ isCutOut: false, appearance: null }]);
  });
});

describe('adding several photos', () => {
  it('keeps a batch with one tap', async () => {
    const { phone } = await pickPhotos(['tee', 'outfit']);
    await screen.findByText('We found 3 pieces');

    await press('Keep 3 items, 30 tokens');

    await screen.findByText('3 items added');
    expect(listItemNames(phone).sort()).toEqual(['Navy tee', 'Navy tee', 'Red skirt']);
  });

  it('keeps none of a batch offline, and is refunded on reconnection', async () => {
    const { phone, server } = await pickPhotos(['tee', 'teapot']);
    await screen.findByText('We found 1 piece');
    await press('Keep Navy tee', 'checkbox');
    act(() => phone.services.connectivity.setOnline(false));

    await press('Keep none');
    await screen.findByRole('button', { name: 'Add item' });
    act(() => phone.services.connectivity.setOnline(true));

    await waitFor(() => expect(server.getBalance()).toBe(100));
  });

  it('retries all photos that the AI failed on with one tap', async () => {
    const { phone, server } = await openAddItem(['tee', 'tee']);
    phone.services.functions.handle(startAiJobCallable, () => buildFailureSnapshot('aiFailed'));
    await press(/Pick photos/);
    await screen.findByText(/2 photos didn’t work/);
    server.installHandlers();

    await press('Retry all');

    expect(await screen.findByText('We found 2 pieces')).toBeTruthy();
  });

  it('does not offer photos again that were sent behind the Plan screen', async () => {
    const { phone } = await openAddItem(['tee', 'tee']);
    const { fileStore } = phone.services;
    const { copyFile } = fileStore;
    let resumeCopy = () => {};
    const resumePromise = new Promise<void>((resolve) => (resumeCopy = resolve));
    jest.spyOn(fileStore, 'copyFile').mockImplementationOnce(async (uri, path) => {
      await resumePromise;
      return copyFile(uri, path);
    });
    await press(/Pick photos/);
    await screen.findByText('Your 2 photos are ready');
    await press('Balance: 100 tokens');
    resumeCopy();
    await waitFor(() => expect(phone.listRecords('aiJobs')).toHaveLength(2));

    await press('Close');

    expect(await screen.findByText('One photo, every piece')).toBeTruthy();
  });

  it('adds without AI while offline, without consent or tokens', async () => {
    const account = { aiConsentVersion: null, permanentTokens: 0 };
    const { phone } = await openAddItem(['tee', 'tee'], { account });
    act(() => phone.services.connectivity.setOnline(false));
    await press(/Add without AI/);
    await press(/Pick from photos/);

    await enterText('Name', 'Band tee');
    await press('Add and go to next');
    await screen.findByText('Photo 2 of 2');
    await press('Shoes', 'radio');
    await press('White', 'radio');
    await press('Add to closet');

    await screen.findByText('2 items added');
    expect(listItemNames(phone)).toEqual(['Band tee', 'White shoes']);
  });
});
