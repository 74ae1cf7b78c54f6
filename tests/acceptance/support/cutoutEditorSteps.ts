import { expect, type Page } from '@playwright/test';
import { getButton, pressButton } from './controlSteps';

/** Opens the editor from Item Detail. */
export async function openCutoutEditor(page: Page): Promise<void> {
  await pressButton(page, /^(Edit cut-out|Cut out by hand)/);
  await page.getByRole('img', { name: 'Cut-out canvas' }).hover();
}

/** Drags the brush through `points`, which are fractions of the canvas. */
export async function paintStroke(page: Page, points: [x: number, y: number][]): Promise<void> {
  const box = (await page.getByRole('img', { name: 'Cut-out canvas' }).boundingBox())!;
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function saveCutoutEdit(page: Page): Promise<void> {
  await pressButton(page, 'Done');
  await expect(getButton(page, 'Done')).toHaveCount(0);
}
