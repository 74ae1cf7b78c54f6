import type { Page } from '@playwright/test';
import { pickPhotosForAi, readDemoPhoto } from '../acceptance/support/addItemSteps';
import { chooseOption, getButton, pressButton } from '../acceptance/support/controlSteps';
import {
  openCutoutEditor,
  paintStroke,
  saveCutoutEdit,
} from '../acceptance/support/cutoutEditorSteps';
import { expect, test } from '../acceptance/support/fixtures';
import { captureScreen } from './support/captureScreen';

/** Playwright has no multi-touch API, so this sends the touches through the DevTools protocol. */
async function performPinchZoom(page: Page) {
  const session = await page.context().newCDPSession(page);
  for (let radius = 30; radius <= 120; radius += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: 240 + offset, y: 320 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('cut-out editor', async ({ page, device, openApp }) => {
  await openApp({ planTokens: 100, aiMode: 'real' });
  await pickPhotosForAi(device, [readDemoPhoto('one-garment.jpg')]);
  await pressButton(page, 'Keep 1 item, 10 tokens');
  await page.getByRole('button', { name: /, Not worn yet/ }).click();
  await openCutoutEditor(page);
  await paintStroke(page, [
    [0.3, 0.4],
    [0.7, 0.6],
  ]);
  await chooseOption(page, 'Restore');
  await paintStroke(page, [
    [0.5, 0.2],
    [0.5, 0.6],
    [0.85, 0.7],
  ]);
  await captureScreen(page, 'cutout-editor');

  await pressButton(page, 'Brighten');
  await page.getByRole('slider', { name: 'Light' }).click();
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Turn right');
  await captureScreen(page, 'cutout-editor-rotate');

  await saveCutoutEdit(page);
  await openCutoutEditor(page);
  await performPinchZoom(page);
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await paintStroke(page, [
    [0.3, 0.5],
    [0.7, 0.5],
  ]);
  await page.screenshot({ path: 'screenshots/cutout-editor-zoomed.png' });
});
