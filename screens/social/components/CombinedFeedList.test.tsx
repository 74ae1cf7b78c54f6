import { screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../tests/support/app/createTestDevice';
import { addPerson, shareFriendSnap } from '../../../tests/support/app/fakeSocialServer';
import { launchApp, pressControl } from '../../../tests/support/app/renderApp';

it('invites a user without friends to add some', async () => {
  await launchApp(createTestDevice());
  await pressControl('Today', 'tab');
  await screen.findByText('See what friends wear');

  await pressControl('Add friends');

  expect(await screen.findByLabelText('Add by ID')).toBeOnTheScreen();
});

it('omits a snap that the user has reported', async () => {
  const device = createTestDevice();
  addPerson(device, 'Zuri', 'accepted');
  shareFriendSnap(device, 'zuri', 'spam', '2027-01-11T09:00Z', { caption: 'Buy now' });
  shareFriendSnap(device, 'zuri', 'coat', '2027-01-10T09:00Z', { caption: 'New coat' });
  const report = { reporterId: 'mia', reportedId: 'zuri', reason: 'spam', createdAt: 0 };
  device.services.database.setDocument('reports/report', { ...report, snapId: 'spam' });
  await launchApp(device);

  await pressControl('Today', 'tab');

  expect(await screen.findByText('New coat')).toBeOnTheScreen();
  expect(screen.queryByText('Buy now')).toBeNull();
});
