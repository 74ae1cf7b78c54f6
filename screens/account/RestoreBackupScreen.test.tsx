import { screen } from '@testing-library/react-native';
import { openSettings } from '../../tests/support/app/accountSteps';
import { createFullDevice, exportBytes, PICKED_URI } from '../../tests/support/app/backups';
import { buildAvatar } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { pressControl } from '../../tests/support/app/renderApp';

it('names the cause when a picked file is no backup', async () => {
  const { disk, services } = await openSettings();
  disk.externalFiles.set(PICKED_URI, Buffer.from('A shopping list'));
  services.sharing.pickFile.mockResolvedValue({ uri: PICKED_URI, name: 'list.zip' });
  await pressControl('Restore from a backup');

  await pressControl('Choose a backup');

  expect(await screen.findByText('That file isn’t a Pixdrobe backup.')).toBeOnTheScreen();
});

it('lets the user choose between two avatars', async () => {
  const avatars = [buildAvatar({ id: 'archived', facePhotoPath: 'avatars/archived.jpg' })];
  const device = await openSettings(createFullDevice());
  device.disk.externalFiles.set(PICKED_URI, await exportBytes(createTestDevice({ avatars })));
  device.services.sharing.pickFile.mockResolvedValue({ uri: PICKED_URI, name: 'backup.zip' });
  await pressControl('Restore from a backup');
  await pressControl('Choose a backup');

  await pressControl('In the backup', 'radio');
  await pressControl('Use this avatar');

  await screen.findByText(/We added 1\savatar/);
  expect(device.listRecords('avatars')).toMatchObject([{ id: 'archived' }]);
});
