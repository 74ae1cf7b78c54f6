import { screen } from '@testing-library/react-native';
import { openSettings } from '../../tests/support/app/accountSteps';
import { createFullDevice } from '../../tests/support/app/backups';
import { pressControl } from '../../tests/support/app/renderApp';

async function makeBackup() {
  await openSettings(createFullDevice());
  await pressControl('Export all data');
  await pressControl('Make a backup');
}

it('asks before leaving a backup that has not been shared', async () => {
  await makeBackup();

  await pressControl('Done');
  await pressControl('Stay');

  expect(await screen.findByRole('button', { name: 'Save or share' })).toBeOnTheScreen();
});

it('leaves a shared backup without asking', async () => {
  await makeBackup();
  await pressControl('Save or share');

  await pressControl('Done');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
