import { act, screen, waitFor } from '@testing-library/react-native';
import {
  removeFriendCallable,
  reportUserCallable,
  setBlockedCallable,
} from '../../common/callables/friends';
import { setLikeCallable } from '../../common/callables/snaps';
import { AppError } from '../../common/errors';
import { createTestDevice, type TestDevice } from '../../tests/support/app/createTestDevice';
import {
  addPerson,
  buildSharedSnap,
  shareFriendSnap,
} from '../../tests/support/app/fakeSocialServer';
import { launchApp, pressControl } from '../../tests/support/app/renderApp';

const flashListMeasurements = jest.requireMock(
  '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
);

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function openFeed(snapCount = 1) {
  addPerson(device, 'Zuri', 'accepted');
  for (let index = 0; index < snapCount; index++) {
    const snap = buildSharedSnap({ createdAt: index, likeCount: index, mediaKey: `key-${index}` });
    device.services.database.setDocument(`users/zuri/snaps/snap-${index}`, snap);
  }
  await launchApp(device);
  await pressControl(/My Page/, 'tab');
  await pressControl(/^Friends/);
  await pressControl(/^Zuri/);
}

it('starts with the newest snap and loads older pages', async () => {
  await openFeed(12);

  const [firstButton] = await screen.findAllByRole('button', { name: /^Like/ });
  expect(firstButton).toHaveAccessibleName('Like, 11 likes');
  expect(await screen.findByText('@zuri · 12 snaps')).toBeOnTheScreen();
});

it('downloads the snaps of the next screen, and not the rest of the page', async () => {
  // The list is 900 points high, so two cards are in view.
  const measureCard = jest
    .spyOn(flashListMeasurements, 'measureItemLayout')
    .mockReturnValue({ x: 0, y: 0, width: 400, height: 500 });
  const getUrl = jest.spyOn(device.services.mediaStore, 'getUrl');

  await openFeed(10);

  await waitFor(() => expect(getUrl).toHaveBeenCalledWith('key-6'));
  expect(getUrl).not.toHaveBeenCalledWith('key-0');
  measureCard.mockRestore();
});

it('leads with a newly shared snap of an earlier day, and marks it', async () => {
  await openFeed(12);
  await screen.findByText('@zuri · 12 snaps');
  await pressControl('Back');
  act(() =>
    shareFriendSnap(device, 'zuri', 'backdated', '2027-01-11T09:00Z', {
      date: '1969-12-01',
      likeCount: 99,
    }),
  );
  await screen.findByText('New snap');

  await pressControl(/^Zuri/);

  expect(await screen.findByText('New')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Like/ })[0]).toHaveAccessibleName(
    'Like, 99 likes',
  );
});

it('shows a like before the reply, and takes it back when the server refuses', async () => {
  let rejectLike = (_error: Error) => {};
  device.services.functions.setHandler(
    setLikeCallable,
    () => new Promise((_resolve, reject) => (rejectLike = reject)),
  );
  await openFeed();

  await pressControl('Like, 0 likes');
  expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();

  await act(async () => rejectLike(new AppError('notFound', 'Not shared')));
  expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
});

it('removes a stored like', async () => {
  const { database, functions } = device.services;
  functions.setHandler(setLikeCallable, () => ({}));
  const likedSnap = { ownerId: 'zuri', snapId: 'snap-1' };
  const like = { ...likedSnap, userId: 'mia', createdAt: 0 };
  database.setDocument('users/zuri/snaps/snap-1/likes/mia', like);
  await openFeed(2);

  await pressControl('Unlike, 1 like');

  expect(screen.getAllByRole('button', { name: 'Like, 0 likes' })).toHaveLength(2);
  expect(functions.listRequests(setLikeCallable)).toEqual([{ ...likedSnap, isLiked: false }]);
});

it('hides the snaps when the friendship ends', async () => {
  await openFeed();
  await screen.findByRole('button', { name: 'Like, 0 likes' });

  act(() => device.services.database.setDocument('friendships/zuri', null));

  expect(screen.getByText('You’re not friends any more')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Like/ })).toBeNull();
});

it('removes the friend after a confirmation', async () => {
  const { functions } = device.services;
  functions.setHandler(removeFriendCallable, () => ({}));
  await openFeed();

  await pressControl('More');
  await pressControl('Remove friend');
  await pressControl('Remove');

  expect(await screen.findByText('Zuri was removed')).toBeOnTheScreen();
  expect(functions.listRequests(removeFriendCallable)).toEqual([{ userId: 'zuri' }]);
});

it('blocks the friend after a confirmation', async () => {
  device.services.functions.setHandler(setBlockedCallable, () => ({}));
  await openFeed();

  await pressControl('More');
  await pressControl('Block');
  await screen.findByText('Block Zuri?');
  await pressControl('Block');

  expect(await screen.findByText('Zuri was blocked')).toBeOnTheScreen();
  expect(device.services.functions.listRequests(setBlockedCallable)).toEqual([
    { userId: 'zuri', isBlocked: true },
  ]);
});

it('reports a snap with a reason', async () => {
  device.services.functions.setHandler(reportUserCallable, () => ({}));
  await openFeed();

  await pressControl('Options for this snap by Zuri');
  await pressControl('Report this snap');
  await pressControl('Bullying or hate', 'radio');
  await pressControl('Send report');

  await screen.findByText(/Report sent/);
  expect(device.services.functions.listRequests(reportUserCallable)).toEqual([
    { userId: 'zuri', snapId: 'snap-0', reason: 'harassment' },
  ]);
});
