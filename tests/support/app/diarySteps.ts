import { screen, userEvent } from '@testing-library/react-native';
import { startAiJobCallable } from '../../../common/callables/aiJobs';
import { buildOutfit, buildResultSnapshot, encodeBase64, SPRITE_CONFIG } from './builders';
import type { TestDeviceOptions } from './createTestDevice';
import { pressControl, renderApp } from './renderApp';

export async function openMyPage(options: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressControl('My Page', 'tab');
  return device;
}

export async function launchSnapCamera(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressControl('Snap', 'tab');
  return device;
}

export async function pressShutter(name = 'Take snap') {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function launchWithFilmServer() {
  const device = await launchSnapCamera({ outfits: [buildOutfit()] });
  device.services.functions.handle(startAiJobCallable, () =>
    buildResultSnapshot({
      kind: 'film',
      render: encodeBase64('render'),
      spriteConfig: SPRITE_CONFIG,
    }),
  );
  return device;
}

export async function takeFilm() {
  await pressControl('AI Film', 'radio');
  await pressControl('Choose an outfit');
  await pressControl('Gallery day', 'radio');
  await pressShutter('Take film, 10 tokens');
}

export function waitUntilSaved() {
  return screen.findByText('Saved to your diary');
}
