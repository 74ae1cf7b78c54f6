import { screen } from '@testing-library/react-native';
import { openSettings } from '../../tests/support/app/accountSteps';
import { createFullDevice } from '../../tests/support/app/backups';
import { pressControl } from '../../tests/support/app/renderApp';

async function createBackup() {
  await openSettings(createFullDevice());
  await pressControl(/^Export all data/);
  await pressControl('Make a backup');
}

it('asks before leaving a backup that has not been shared', async () => {
  await createBackup();

  await pressControl('Done');
  await pressControl('Stay');

  expect(await screen.findByRole('button', { name: 'Save or share' })).toBeOnTheScreen();
});

it('leaves a shared backup without asking', async () => {
  await createBackup();
  await pressControl('Save or share');

  await pressControl('Done');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('makes a big backup part by part, and asks before leaving it incomplete', async () => {
  const device = await openSettings(createFullDevice());
  const paths = ['users/mia/items/tee.png', 'users/mia/items/jeans.png'];
  const files = paths.map((path) => ({ path, byteCount: 1.5e9 }));
  jest.spyOn(device.services.fileStore, 'listFiles').mockResolvedValue(files);
  await pressControl(/^Export all data/);
  await pressControl('Make a backup');
  await pressControl('Save or share');
  await pressControl('Make part 2');
  await screen.findByText('Part 2 of 2 is ready');

  await pressControl('Done');

  expect(await screen.findByText(/You’ve saved 1 of 2 parts/)).toBeOnTheScreen();
});

it('shows the date of the last backup in Settings', async () => {
  await openSettings();
  await pressControl(/No backup yet/);
  await pressControl('Make a backup');

  await pressControl('Save or share');
  await pressControl('Done');

  expect(await screen.findByText(/^Last backup \d+ \w+ \d{4}$/)).toBeOnTheScreen();
});
