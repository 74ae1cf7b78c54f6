import { test, type Page } from '@playwright/test';
import { checkAccessibility } from './checkAccessibility';
import { waitUntilRendered } from './waitUntilRendered';
import { writeContactSheet } from './writeContactSheet';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 2;

async function captureLargeText(page: Page, name: string): Promise<Buffer> {
  await page.evaluate((fontScale) => window.setFontScale(fontScale), LARGE_FONT_SCALE);
  await waitUntilRendered(page);
  const screenshot = await page.screenshot({ path: `screenshots/${name}.large-text.png` });
  await page.evaluate(() => window.setFontScale(1));
  return screenshot;
}

/**
 * Writes `screenshots/<name>.<light|dark>.<390|320>.png`, `screenshots/<name>.large-text.png` (200%
 * text), and all five side by side as `screenshots/<name>.sheet.png`.
 */
async function writeScreenshots(page: Page, name: string): Promise<void> {
  const screenshots: Buffer[] = [];
  for (const viewport of [LARGE_VIEWPORT, SMALL_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitUntilRendered(page);
      const path = `screenshots/${name}.${colorScheme}.${viewport.width}.png`;
      screenshots.push(await page.screenshot({ path }));
    }
  }
  await page.setViewportSize(LARGE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
  screenshots.push(await captureLargeText(page, name));
  await waitUntilRendered(page);
  await writeContactSheet(screenshots, `screenshots/${name}.sheet.png`);
}

/** Checks the accessibility of the current state. The `screenshots` project also writes its images. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await checkAccessibility(page, name);
  if (test.info().project.name === 'screenshots') await writeScreenshots(page, name);
}
