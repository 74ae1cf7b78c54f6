import type { Page } from '@playwright/test';
import { pressButton } from '../../acceptance/support/controlSteps';

/** Presses the button that shares a file, and writes that file to `screenshots/<fileName>`. */
export async function saveDownload(
  page: Page,
  buttonName: string,
  fileName: string,
): Promise<void> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  await download.saveAs(`screenshots/${fileName}`);
}
