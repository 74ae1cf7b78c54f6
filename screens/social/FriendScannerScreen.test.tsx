import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../tests/support/app/renderApp';
import {
  createRequestingDevice,
  listSentRequests,
  openFriends,
  ZURI_LINK,
} from '../../tests/support/app/socialSteps';

async function scanCode(text: string, callbackCount: number) {
  const device = createRequestingDevice();
  await openFriends(device);
  await pressControl('Scan');
  const preview = await screen.findByTestId('camera-preview');
  for (let index = 0; index < callbackCount; index++) {
    await act(async () => fireEvent(preview, 'qrCode', text));
  }
  return device;
}

describe('adding a friend', () => {
  it('sends one request for thirty scanner callbacks', async () => {
    const device = await scanCode(ZURI_LINK, 30);

    expect(await screen.findByText('Request sent to @zuri')).toBeOnTheScreen();
    expect(listSentRequests(device)).toEqual([{ handle: 'zuri' }]);
  });

  it('says that a foreign QR code is not a friend code', async () => {
    await scanCode('https://example.com/menu', 1);

    expect(await screen.findByText('That isn’t a Pixdrobe friend code.')).toBeOnTheScreen();
  });
});
