import { act, screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { markSignIns } from '../../services/storage/signInMarkers';
import { createFullDevice } from '../../tests/support/app/backups';
import { launchApp, pressControl } from '../../tests/support/app/renderApp';

/** Launches the app on a phone that marks its sign-ins. `serverAuth` signs out as the server does. */
async function launchMarkedDevice() {
  const device = createFullDevice();
  const serverAuth = device.services.auth;
  const auth = markSignIns(device.services) as typeof serverAuth;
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

it('exports the copy, without its refresh token, after a deletion ended the sign-in', async () => {
  const { device, serverAuth } = await launchMarkedDevice();
  device.services.refreshTokens.isUserDeleted.mockResolvedValue(true);
  await act(() => serverAuth.signOut());

  await pressControl(/^Export this copy/);
  await pressControl('Make a backup');

  await screen.findByText('Your backup is ready');
  const [, zipBytes] = [...device.disk.externalFiles].find(([uri]) => uri.endsWith('.zip'))!;
  expect(strFromU8(unzipSync(zipBytes)['other-records.json'])).not.toContain('refresh-token');
});

it('offers nothing after a new password ended the sign-in', async () => {
  const { device, serverAuth } = await launchMarkedDevice();

  await act(() => serverAuth.signOut());

  expect(device.services.refreshTokens.isUserDeleted).toHaveBeenCalledWith('refresh-token');
  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(screen.queryByText('Export this copy')).toBeNull();
});

it('offers nothing of a user who signed out', async () => {
  const { device, auth } = await launchMarkedDevice();
  device.services.refreshTokens.isUserDeleted.mockResolvedValue(true);

  await act(() => auth.signOut());

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(screen.queryByText('Export this copy')).toBeNull();
});
