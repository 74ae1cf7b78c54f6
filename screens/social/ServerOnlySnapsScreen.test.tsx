import { screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { serveVisibility } from '../../tests/support/app/fakeSocialServer';
import { pressControl } from '../../tests/support/app/renderApp';
import { launchOnMyPage } from '../../tests/support/app/socialSteps';

it('withdraws a shared snap that a reinstall left on the server', async () => {
  const device = createTestDevice();
  const server = serveVisibility(device);
  server.setSnap('earlier');
  await launchOnMyPage(device);

  await pressControl(/^1 shared snap not on this phone/);
  await pressControl('Stop sharing');
  await screen.findByText('Stop sharing this snap?');
  await pressControl('Stop sharing');

  await waitFor(() => expect(server.findSnap('earlier')).toBeNull());
});
