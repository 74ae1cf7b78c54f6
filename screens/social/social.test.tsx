import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  removeFriendCallable,
  respondToFriendRequestCallable,
  sendFriendRequestCallable,
  setBlockedCallable,
} from '../../common/callables/friends';
import { AppError } from '../../common/errors';
import { createSharedSnapStore, PUBLISH_OVERLAP_MS } from '../../stores/social/sharedSnapStore';
import { buildSnap } from '../../tests/support/app/builders';
import { createTestDevice, type TestDevice } from '../../tests/support/app/createTestDevice';
import { addPerson, serveVisibility } from '../../tests/support/app/fakeSocialServer';
import { enterText, launchApp, pressControl } from '../../tests/support/app/renderApp';

const ZURI_LINK = 'pixdrobe://add-friend/zuri';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
  device.services.functions.handle(sendFriendRequestCallable, () => ({
    status: 'pending' as const,
  }));
});

const listSentRequests = () => device.services.functions.listRequests(sendFriendRequestCallable);

async function openMyPage() {
  await launchApp(device);
  await pressControl(/My Page/, 'tab');
}

async function openFriends() {
  await openMyPage();
  await pressControl(/^Friends/);
}

async function scanCode(text: string, callbackCount: number) {
  await openFriends();
  await pressControl('Scan');
  const preview = await screen.findByTestId('camera-preview');
  for (let index = 0; index < callbackCount; index++) {
    await act(async () => fireEvent(preview, 'qrCode', text));
  }
}

describe('adding a friend', () => {
  it('sends " @Zuri " as zuri and shows that the ID is unknown', async () => {
    device.services.functions.handle(sendFriendRequestCallable, () => {
      throw new AppError('unknownHandle', 'Unknown handle');
    });
    await openFriends();

    await enterText('Add by ID', ' @Zuri ');
    await pressControl('Add');

    expect(await screen.findByText('No user with that ID')).toBeOnTheScreen();
    expect(listSentRequests()).toEqual([{ handle: 'zuri' }]);
  });

  it('sends one request for thirty scanner callbacks', async () => {
    await scanCode(ZURI_LINK, 30);

    expect(await screen.findByText('Request sent to @zuri')).toBeOnTheScreen();
    expect(listSentRequests()).toEqual([{ handle: 'zuri' }]);
  });

  it('says that a foreign QR code is not a friend code', async () => {
    await scanCode('https://example.com/menu', 1);

    expect(await screen.findByText('That isn’t a Pixdrobe friend code.')).toBeOnTheScreen();
  });

  it('sends nothing for a link from outside until the user agrees', async () => {
    device.services.appLinks.openLink(ZURI_LINK);
    await launchApp(device);
    await screen.findByText(/^@zuri will see your name/);
    expect(listSentRequests()).toEqual([]);

    await pressControl('Send request');

    await waitFor(() => expect(listSentRequests()).toEqual([{ handle: 'zuri' }]));
  });

  it('leads from a push banner to the request', async () => {
    addPerson(device, 'Yuna', 'pending');
    await launchApp(device);

    const message = { senderName: 'Yuna', subject: { kind: 'friendRequest' } } as const;
    act(() => device.services.push.deliverMessage(message));
    await pressControl('View');

    expect(await screen.findByRole('button', { name: 'Accept Yuna' })).toBeOnTheScreen();
  });
});

describe('a pending request', () => {
  it('is declined', async () => {
    const { functions } = device.services;
    functions.handle(respondToFriendRequestCallable, () => ({}));
    addPerson(device, 'Yuna', 'pending');
    await openFriends();

    await pressControl('Decline Yuna');

    expect(functions.listRequests(respondToFriendRequestCallable)).toEqual([
      { userId: 'yuna', isAccepted: false },
    ]);
  });

  it('is cancelled by its sender', async () => {
    const { database, functions } = device.services;
    functions.handle(removeFriendCallable, () => ({}));
    addPerson(device, 'Yuna', 'pending');
    const direction = { requesterId: 'mia', addresseeId: 'yuna', addresseeHandle: 'yuna' };
    database.setDocument('friendships/yuna', direction);
    await openFriends();

    await pressControl('Cancel request to yuna');

    expect(functions.listRequests(removeFriendCallable)).toEqual([{ userId: 'yuna' }]);
  });
});

it('unblocks a person from the list in Settings', async () => {
  const { database, functions } = device.services;
  database.setDocument('users/mia/blockedUsers/zuri', {
    userId: 'zuri',
    handle: 'zuri',
    createdAt: 0,
  });
  functions.handle(setBlockedCallable, ({ userId, isBlocked }) => {
    if (!isBlocked) database.setDocument(`users/mia/blockedUsers/${userId}`, null);
    return {};
  });
  await openMyPage();
  await pressControl('Settings');
  await pressControl(/^Blocked people/);

  await pressControl('Unblock zuri');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

it('lists the friends who like a snap that was shared before the previous launch', async () => {
  device = createTestDevice({
    snaps: [buildSnap({ visibility: 'friends', remoteKey: 'media-0' })],
  });
  addPerson(device, 'Zuri', 'accepted');
  const server = serveVisibility(device);
  server.setSnap('snap-1');
  server.setSnap('latest', { publishedAt: 2 * PUBLISH_OVERLAP_MS });
  const previousSession = device.startSession();
  const store = previousSession.getStore(createSharedSnapStore);
  await waitFor(() => expect(store.getState().status).toBe('ready'));
  previousSession.end();
  server.setSnap('snap-1', { likeCount: 1 });
  const like = { ownerId: 'mia', snapId: 'snap-1', userId: 'zuri', createdAt: 0 };
  device.services.database.setDocument('users/mia/snaps/snap-1/likes/zuri', like);
  await openMyPage();

  await pressControl('List', 'radio');
  await pressControl(/Photo, Friends, 1 like$/);
  await pressControl(/^1 like/);

  expect(await screen.findByText('@zuri')).toBeOnTheScreen();
});

it('withdraws a shared snap that a reinstall left on the server', async () => {
  const server = serveVisibility(device);
  server.setSnap('earlier');
  await openMyPage();

  await pressControl(/^1 shared snap not on this phone/);
  await pressControl('Stop sharing');
  await screen.findByText('Stop sharing this snap?');
  await pressControl('Stop sharing');

  await waitFor(() => expect(server.findSnap('earlier')).toBeNull());
});
