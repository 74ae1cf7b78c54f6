import { waitFor } from '@testing-library/react-native';
import { TEE } from '../../tests/support/app/closetRecords';
import { pressControl, renderApp } from '../../tests/support/app/renderApp';

it('restores an item from the archive', async () => {
  const device = await renderApp({ items: [{ ...TEE, isArchived: true }] });
  await pressControl('1 archived item');
  await pressControl(/^Yellow tee/);

  await pressControl('Restore to closet');

  await waitFor(() => expect(device.listRecords('items')).toEqual([TEE]));
});
