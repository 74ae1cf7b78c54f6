import { screen } from '@testing-library/react-native';
import { openSettings } from '../../tests/support/app/accountSteps';
import { PICKED_URI } from '../../tests/support/app/backups';
import { pressControl } from '../../tests/support/app/renderApp';

it('names the cause when a picked file is no backup', async () => {
  const { disk, services } = await openSettings();
  disk.externalFiles.set(PICKED_URI, Buffer.from('A shopping list'));
  services.sharing.pickFile.mockResolvedValue({ uri: PICKED_URI, name: 'list.zip' });
  await pressControl('Restore from a backup');

  await pressControl('Choose a backup');

  expect(await screen.findByText('That file isn’t a Pixdrobe backup.')).toBeOnTheScreen();
});
