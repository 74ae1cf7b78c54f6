import { act, screen } from '@testing-library/react-native';
import {
  removeFriendCallable,
  respondToFriendRequestCallable,
  sendFriendRequestCallable,
} from '../../common/callables/friends';
import { AppError } from '../../common/errors';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { addPerson } from '../../tests/support/app/fakeSocialServer';
import { enterText, launchApp, pressControl } from '../../tests/support/app/renderApp';
import { listSentRequests, openFriends } from '../../tests/support/app/socialSteps';

describe('adding a friend', () => {
  it('sends " @Zuri " as zuri and shows that the ID is unknown', async () => {
    const device = createTestDevice();
    device.services.functions.setHandler(sendFriendRequestCallable, () => {
      throw new AppError('unknownHandle', 'Unknown handle');
    });
    await openFriends(device);

    await enterText('Add by ID', ' @Zuri ');
    await pressControl('Add');

    expect(await screen.findByText('No user with that ID')).toBeOnTheScreen();
    expect(listSentRequests(device)).toEqual([{ handle: 'zuri' }]);
  });

  it('leads from a push banner to the request', async () => {
    const device = createTestDevice();
    addPerson(device, 'Yuna', 'pending');
    await launchApp(device);

    const message = { senderName: 'Yuna', subject: { kind: 'friendRequest' } } as const;
    act(() => device.services.push.deliverMessage(message));
    await pressControl('View');

    expect(await screen.findByRole('button', { name: 'Accept Yuna' })).toBeOnTheScreen();
  });
});

it('shows the QR code after one tap', async () => {
  await openFriends(createTestDevice());

  await pressControl('My QR code');

  expect(await screen.findByRole('img', { name: 'Your friend QR code' })).toBeOnTheScreen();
});

describe('a pending request', () => {
  it('is declined', async () => {
    const device = createTestDevice();
    const { functions } = device.services;
    functions.setHandler(respondToFriendRequestCallable, () => ({}));
    addPerson(device, 'Yuna', 'pending');
    await openFriends(device);

    await pressControl('Decline Yuna');

    expect(functions.listRequests(respondToFriendRequestCallable)).toEqual([
      { userId: 'yuna', isAccepted: false },
    ]);
  });

  it('is cancelled by its sender', async () => {
    const device = createTestDevice();
    const { database, functions } = device.services;
    functions.setHandler(removeFriendCallable, () => ({}));
    addPerson(device, 'Yuna', 'pending');
    const direction = { requesterId: 'mia', addresseeId: 'yuna', addresseeHandle: 'yuna' };
    database.setDocument('friendships/yuna', direction);
    await openFriends(device);

    await pressControl('Cancel request to yuna');

    expect(functions.listRequests(removeFriendCallable)).toEqual([{ userId: 'yuna' }]);
  });
});
