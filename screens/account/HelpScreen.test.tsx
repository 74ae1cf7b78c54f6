import { waitFor } from '@testing-library/react-native';
import { openSettings } from '../../tests/support/app/accountSteps';
import { pressControl } from '../../tests/support/app/renderApp';

it('opens an email to the contact address', async () => {
  const { sharing } = (await openSettings()).services;
  await pressControl('Help, terms and privacy');

  await pressControl(/Contact us/);

  expect(sharing.openUrl).toHaveBeenCalledWith('mailto:help@pixdrobe.test');
});

it('copies the contact address when no mail app opens', async () => {
  const { sharing } = (await openSettings()).services;
  sharing.openUrl.mockRejectedValue(new Error('No handler for mailto'));
  await pressControl('Help, terms and privacy');

  await pressControl(/Contact us/);

  await waitFor(() => expect(sharing.copyText).toHaveBeenCalledWith('help@pixdrobe.test'));
});
