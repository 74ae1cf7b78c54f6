import { screen, waitFor } from '@testing-library/react-native';
import { openSettings } from '../../tests/support/app/accountSteps';
import { enterText, pressControl } from '../../tests/support/app/renderApp';

it('saves a display name without stray spaces', async () => {
  const { services } = await openSettings();
  await pressControl('Profile: Mia');
  await pressControl(/Display name/);

  await enterText('Your name', '  Mia   Rose ');
  await pressControl('Save');

  await waitFor(() =>
    expect(services.database.documents.get('profiles/mia')?.displayName).toBe('Mia Rose'),
  );
});

it('opens the plans from the profile', async () => {
  await openSettings();
  await pressControl('Profile: Mia');

  await pressControl(/^Plan/);

  expect(await screen.findByRole('heading', { name: 'Plan and Tokens' })).toBeOnTheScreen();
});
