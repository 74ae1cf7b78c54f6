import { act, screen, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import {
  confirmQuote,
  listItemNames,
  openAddItem,
  pickPhotos,
} from '../../tests/support/app/addItemSteps';
import { buildFailureSnapshot } from '../../tests/support/app/builders';
import { pressControl } from '../../tests/support/app/renderApp';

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
  await screen.findByText('Nothing kept. You get 10 back.');
  act(() => device.services.connectivity.setOnline(true));

  await waitFor(() => expect(server.getBalance()).toBe(100));
});

it('retries all photos that the AI failed on with one tap', async () => {
  const { device, server } = await openAddItem(['tee', 'tee']);
  device.services.functions.setHandler(startAiJobCallable, () => buildFailureSnapshot('aiFailed'));
  await pressControl(/Pick photos/);
  await confirmQuote();
  await screen.findByText(/2 photos didn’t work/);
  server.installHandlers();

  await pressControl('Retry all');

  expect(await screen.findByText('We found 2 pieces')).toBeTruthy();
});

it('adds a waiting photo without AI', async () => {
  const { device } = await pickPhotos(['tee', 'tee'], { account: { permanentTokens: 10 } });
  await screen.findByText(/You’re out of tokens/);

  await pressControl('Photo 2: Waiting');
  await pressControl('Add without AI');
  await pressControl('Add to closet');

  await screen.findByText('1 of 1 photo done');
  expect(listItemNames(device)).toEqual(['Top']);
});

it('says that a refund goes to the waiting photos', async () => {
  await pickPhotos(['tee', 'tee'], { account: { permanentTokens: 10 } });

  await pressControl('Keep Navy tee', 'checkbox');

  expect(await screen.findByText('10 go on hold for waiting photos')).toBeTruthy();
});

it('asks about a photo without clothing after the others are kept, and leaves no banner', async () => {
  await pickPhotos(['tee', 'teapot']);
  await screen.findByText('We found 1 piece');
  await pressControl('Keep 1 item, 10 tokens');
  await screen.findByText('1 item added');

  await pressControl('Close');
  await pressControl('Discard 1 photo');

  await screen.findByRole('button', { name: 'Add item' });
  expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
});
