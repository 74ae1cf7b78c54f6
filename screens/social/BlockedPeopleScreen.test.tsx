import { screen } from '@testing-library/react-native';
import { setBlockedCallable } from '../../common/callables/friends';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { pressControl } from '../../tests/support/app/renderApp';
import { launchOnMyPage } from '../../tests/support/app/socialSteps';

it('unblocks a person from the list in Settings', async () => {
  const device = createTestDevice();
  const { database, functions } = device.services;
  database.setDocument('users/mia/blockedUsers/zuri', {
    userId: 'zuri',
    handle: 'zuri',
    createdAt: 0,
  });
  functions.setHandler(setBlockedCallable, ({ userId, isBlocked }) => {
    if (!isBlocked) database.setDocument(`users/mia/blockedUsers/${userId}`, null);
    return {};
  });
  await launchOnMyPage(device);
  await pressControl('Settings');
  await pressControl(/^Blocked people/);

  await pressControl('Unblock zuri');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
