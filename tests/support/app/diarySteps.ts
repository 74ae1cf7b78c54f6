import { screen, userEvent } from '@testing-library/react-native';
import type { AiJobResultOf } from '../../../common/aiJobs';
import { startAiJobCallable } from '../../../common/callables/aiJobs';
import { FILM_PLACE } from '../filmPlace';
import { buildOutfit, buildResultSnapshot, encodeBase64, SPRITE_CONFIG } from './builders';
import type { TestDeviceOptions } from './createTestDevice';
import { pressControl, renderApp } from './renderApp';

export async function openMyPage(options: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressControl('My Page', 'tab');
  return device;
}

export async function openToday(options: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressControl('Today', 'tab');
  return device;
}

export async function openSnapCamera() {
  await pressControl('Today', 'tab');
  await pressControl('Open camera');
}

/** Opens the only snap of the day whose accessible name is `dayName`. */
export async function openSnapOfDay(dayName: string) {
  await pressControl(dayName);
  await pressControl(/^Open snap/);
}

export async function launchSnapCamera(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await openSnapCamera();
  return device;
}

export async function pressShutter(name = 'Take snap') {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function launchWithFilmServer(
  result: Partial<AiJobResultOf<'film'>> = {},
  options: TestDeviceOptions = {},
) {
  const device = await launchSnapCamera({ outfits: [buildOutfit()], ...options });
  device.services.functions.setHandler(startAiJobCallable, () =>
    buildResultSnapshot({
      kind: 'film',
      render: encodeBase64('render'),
      spriteConfig: SPRITE_CONFIG,
      place: FILM_PLACE,
      ...result,
    }),
  );
  return device;
}

export async function takeFilm() {
  await pressControl('AI Film', 'radio');
  await pressShutter('Take film, 10 tokens');
}

export function waitUntilSaved() {
  return screen.findByText('Saved to your diary');
}
