import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../tests/support/app/renderApp';

it('opens the privacy policy while signed out', async () => {
  await renderApp({ isSignedIn: false });

  await pressControl('Privacy Policy', 'link');

  expect(await screen.findByRole('heading', { name: 'On our server' })).toBeOnTheScreen();
});
