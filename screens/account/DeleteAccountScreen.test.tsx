import { act, screen } from '@testing-library/react-native';
import { deleteAccountCallable } from '../../common/callables/accountData';
import { AppError } from '../../common/errors';
import { openSettings } from '../../tests/support/app/accountSteps';
import { createFullDevice, readDisk } from '../../tests/support/app/backups';
import { APPLE_CREDENTIAL } from '../../tests/support/app/fakeAccountServices';
import { enterText, pressControl } from '../../tests/support/app/renderApp';

it('deletes nothing after a wrong password', async () => {
  const device = await openSettings(createFullDevice());
  device.services.functions.setHandler(deleteAccountCallable, () => ({}));
  device.services.auth.reauthenticate.mockRejectedValue(new AppError('invalidCredentials', 'Test'));
  await pressControl('Delete all data');
  await pressControl('Delete my account');

  await enterText('Password', 'wrong-password');
  await pressControl('Delete forever');

  expect(await screen.findByText('That’s not your password. Try again.')).toBeOnTheScreen();
  expect(device.services.functions.listRequests(deleteAccountCallable)).toEqual([]);
});

it('deletes an Apple user’s account with a code for revoking the tokens', async () => {
  const device = createFullDevice();
  device.services.auth.hasProvider.mockResolvedValue(true);
  device.services.functions.setHandler(deleteAccountCallable, () => {
    device.services.database.setDocument('users/mia', null);
    return {};
  });
  await openSettings(device);
  await pressControl('Delete all data');
  await pressControl('Delete my account');

  await pressControl('Delete forever');

  expect(await screen.findByText('Your data is deleted')).toBeOnTheScreen();
  expect(device.services.functions.listRequests(deleteAccountCallable)).toEqual([
    { requestId: expect.any(String), appleAuthorization: APPLE_CREDENTIAL.appleAuthorization },
  ]);
});

it('asks an Apple user for no password when Auth restores the user late', async () => {
  const device = createFullDevice();
  let resolveProvider = (_isLinked: boolean) => {};
  device.services.auth.hasProvider.mockReturnValue(
    new Promise((resolve) => (resolveProvider = resolve)),
  );
  await openSettings(device);
  await pressControl('Delete all data');
  await pressControl('Delete my account');
  expect(await screen.findByRole('button', { name: 'Delete forever' })).toBeDisabled();

  await act(async () => resolveProvider(true));

  expect(await screen.findByText(/Apple will ask you to confirm/)).toBeOnTheScreen();
});

it('leaves no record or file on the device', async () => {
  const device = await openSettings(createFullDevice());
  device.services.functions.setHandler(deleteAccountCallable, () => ({}));
  await pressControl('Delete all data');
  await pressControl('Delete my account');

  await enterText('Password', 'correct horse');
  await pressControl('Delete forever');

  await screen.findByText('Your data is deleted');
  expect(readDisk(device)).toEqual({ values: {}, files: {} });
});
