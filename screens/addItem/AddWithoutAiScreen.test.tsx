import { act, screen, waitFor } from '@testing-library/react-native';
import { listItemNames, openAddItem, pickPhotos } from '../../tests/support/app/addItemSteps';
import { enterText, pressControl } from '../../tests/support/app/renderApp';

it('adds a photo that the gate blocked without AI', async () => {
  const { device } = await pickPhotos(['tee'], { account: { permanentTokens: 0 } });
  await pressControl('Not now');

  await pressControl(/Add without AI/);
  await pressControl('Add to closet');

  await screen.findByRole('tab', { name: 'Closet' });
  expect(listItemNames(device)).toEqual(['Top']);
});

it('offers a photo without clothing for adding without AI', async () => {
  const { device } = await pickPhotos(['teapot']);
  await screen.findByText('No clothing found');

  await pressControl('Add without AI');
  await pressControl('Add to closet');

  await screen.findByText('1 item added');
  expect(device.listRecords('items')).toMatchObject([{ isCutOut: false, appearance: null }]);
});

it('adds without AI while offline, without consent or tokens', async () => {
  const account = { aiConsentVersion: null, permanentTokens: 0 };
  const { device } = await openAddItem(['tee', 'tee'], { account });
  act(() => device.services.connectivity.setOnline(false));
  await pressControl(/Add without AI/);
  await pressControl(/Pick from photos/);

  await pressControl('Shoes', 'radio');
  await pressControl('Edit photo 1');
  await enterText('Name', 'Band tee');
  await pressControl('Done');
  await pressControl('Add 2 items');

  await screen.findByText('2 items added');
  expect(listItemNames(device)).toEqual(['Band tee', 'Shoes']);
});

it('leaves a skipped photo waiting', async () => {
  const { device } = await openAddItem(['tee', 'tee']);
  await pressControl(/Add without AI/);
  await pressControl(/Pick from photos/);

  await pressControl('Skip photo 2');
  await pressControl('Add to closet');

  await waitFor(() => expect(listItemNames(device)).toEqual(['Top']));
  await waitFor(() => expect(device.listRecords('batchPhotos')).toHaveLength(1));
});
