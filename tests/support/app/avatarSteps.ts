import { screen } from '@testing-library/react-native';
import type { AiJobSnapshot } from '../../../common/aiJobs';
import { startAiJobCallable } from '../../../common/callables/aiJobs';
import { pressControl, renderApp } from './renderApp';

/** The server replies with `snapshots`, in order. */
export async function openEmptyBuilder(...snapshots: AiJobSnapshot[]) {
  const device = await renderApp({
    account: { planTier: 'pro', planRenewsAt: Number.MAX_SAFE_INTEGER },
  });
  device.services.functions.setHandler(startAiJobCallable, () => snapshots.shift()!);
  await pressControl('Dress-Up', 'tab');
  await pressControl('Make it you');
  return device;
}

export async function pickFacePhoto() {
  await pressControl('Pick from photos');
  await screen.findByRole('button', { name: 'Retake the selfie' });
}

export async function openBuilder(...snapshots: AiJobSnapshot[]) {
  const device = await openEmptyBuilder(...snapshots);
  await pickFacePhoto();
  return device;
}
