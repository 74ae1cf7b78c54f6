import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ServicesContext } from '../../hooks/useServices';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { CrashBoundary } from './components/CrashBoundary';

it('reports a rendering error, and restarts from the crash screen', async () => {
  const { services } = createTestDevice();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  const Content = () => {
    if (isBroken) throw new Error('Test crash');
    return <Text>Closet</Text>;
  };
  render(
    <ServicesContext value={services}>
      <CrashBoundary onError={services.reportError}>
        <Content />
      </CrashBoundary>
    </ServicesContext>,
  );
  consoleError.mockRestore();
  isBroken = false;

  await userEvent.press(screen.getByRole('button', { name: 'Restart Pixdrobe' }));

  expect(services.reportError).toHaveBeenCalledWith(new Error('Test crash'));
  expect(screen.getByText('Closet')).toBeOnTheScreen();
});
