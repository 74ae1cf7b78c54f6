import { act, fireEvent, screen } from '@testing-library/react-native';
import { preparePurchaseCallable, verifyReceiptCallable } from '../../../common/callables/billing';
import { createTestDevice } from './createTestDevice';
import { launchApp, pressControl } from './renderApp';

export async function openPlanScreen(device = createTestDevice()) {
  device.services.functions.setHandler(preparePurchaseCallable, () => ({ accountToken: 'uuid' }));
  device.services.functions.setHandler(verifyReceiptCallable, () => ({
    outcome: 'granted' as const,
  }));
  await launchApp(device);
  await pressControl(/^Balance/);
  return device.services;
}

/** Presses a button in one act() scope with the updates that the server's reply causes. */
export async function pressWithinAct(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
