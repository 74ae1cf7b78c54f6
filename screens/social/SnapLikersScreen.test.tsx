import { screen, waitFor } from '@testing-library/react-native';
import { createSharedSnapStore, PUBLISH_OVERLAP_MS } from '../../stores/social/sharedSnapStore';
import { buildSnap } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { addPerson, serveVisibility } from '../../tests/support/app/fakeSocialServer';
import { pressControl } from '../../tests/support/app/renderApp';
import { launchOnMyPage } from '../../tests/support/app/socialSteps';

it('lists the friends who like a snap that was shared before the previous launch', async () => {
  const device = createTestDevice({
    snaps: [buildSnap({ visibility: 'friends', remoteKey: 'media-0' })],
  });
  addPerson(device, 'Zuri', 'accepted');
  const server = serveVisibility(device);
  server.setSnap('snap-1');
  server.setSnap('latest', { publishedAt: 2 * PUBLISH_OVERLAP_MS });
  const previousSession = device.startSession();
  const store = previousSession.getStore(createSharedSnapStore);
  await waitFor(() => expect(store.getState().status).toBe('ready'));
  previousSession.endSession();
  server.setSnap('snap-1', { likeCount: 1 });
  const like = { ownerId: 'mia', snapId: 'snap-1', userId: 'zuri', createdAt: 0 };
  device.services.database.setDocument('users/mia/snaps/snap-1/likes/zuri', like);
  await launchOnMyPage(device);

  await pressControl('List', 'radio');
  await pressControl(/Photo, Friends, 1 like$/);
  await pressControl(/^1 like/);

  expect(await screen.findByText('@zuri')).toBeOnTheScreen();
});
