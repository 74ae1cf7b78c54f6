import { screen } from '@testing-library/react-native';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { launchApp } from '../../tests/support/app/renderApp';

describe('launching offline', () => {
  it('reaches the Closet with the cached account', async () => {
    const device = createTestDevice();
    (await launchApp(device)).unmount();
    device.services.connectivity.setOnline(false);

    await launchApp(device);

    expect(await screen.findByRole('heading', { name: 'Closet' })).toBeOnTheScreen();
  });

  it('explains that the first sign-in on a phone needs a connection', async () => {
    const device = createTestDevice();
    device.services.connectivity.setOnline(false);

    await launchApp(device);

    expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  });
});
