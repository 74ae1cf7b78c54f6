import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../../App';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';

/** Launches the whole app on `phone`. Unmount the result and call this again to simulate a restart. */
export async function launchApp(device: TestDevice) {
  const renderResult = render(<App services={device.services} />);
  await screen.findAllByRole('button');
  return renderResult;
}

/** Launches the app on a new test phone. A signed-in user with an account starts on the Closet. */
export async function renderApp(options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  await launchApp(device);
  return device;
}

/** Waits for the control with this role and accessible name, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the text field with this label, then replaces its text. */
export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
