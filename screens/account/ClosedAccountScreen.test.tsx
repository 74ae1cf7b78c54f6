import { act, screen } from '@testing-library/react-native';
import { markSignIns } from '../../services/storage/signInMarkers';
import { createFullDevice } from '../../tests/support/app/backups';
import { launchApp, pressControl } from '../../tests/support/app/renderApp';

/** Launches the app on a phone that marks its sign-ins. `serverAuth` signs out as the server does. */
async function launchMarkedDevice() {
  const device = createFullDevice();
  const serverAuth = device.services.auth;
  const auth = markSignIns(serverAuth, device.services.keyValueStore) as typeof serverAuth;
  await launchApp({ ...device, services: { ...device.services, auth } });
  return { device, auth, serverAuth };
}

it('erases the copy of an account that another phone deleted', async () => {
  const { device } = await launchMarkedDevice();
  act(() => device.services.database.setDocument('users/mia', null));
  await screen.findByRole('heading', { name: 'This account was deleted' });

  await pressControl('Erase this copy');
  await pressControl('Erase forever');

  await screen.findByText('Your data is deleted');
  expect([...device.disk.files.keys(), ...device.disk.values.keys()]).toEqual([]);
});

it('exports the copy after the server has ended the sign-in', async () => {
  const { serverAuth } = await launchMarkedDevice();
  await act(() => serverAuth.signOut());

  await pressControl(/^Export this copy/);
  await pressControl('Make a backup');

  expect(await screen.findByText('Your backup is ready')).toBeOnTheScreen();
});

it('offers nothing of a user who signed out', async () => {
  const { auth } = await launchMarkedDevice();

  await act(() => auth.signOut());

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(screen.queryByText('You were signed out')).toBeNull();
});
