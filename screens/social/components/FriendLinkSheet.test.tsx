import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, pressControl } from '../../../tests/support/app/renderApp';
import {
  createRequestingDevice,
  listSentRequests,
  ZURI_LINK,
} from '../../../tests/support/app/socialSteps';

describe('adding a friend', () => {
  it('sends nothing for a link from outside until the user agrees', async () => {
    const device = createRequestingDevice();
    device.services.appLinks.openLink(ZURI_LINK);
    await launchApp(device);
    await screen.findByText(/^@zuri will see your name/);
    expect(listSentRequests(device)).toEqual([]);

    await pressControl('Send request');

    await waitFor(() => expect(listSentRequests(device)).toEqual([{ handle: 'zuri' }]));
  });
});
