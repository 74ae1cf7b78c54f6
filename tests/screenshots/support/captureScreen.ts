import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { listSmallTargets } from './listSmallTargets';
import { writeContactSheet } from './writeContactSheet';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_FONT_SCALE = 2;
const SETTLE_FRAME_COUNT = 10;

/** Waits for the layout passes that follow a resize, then for fonts, images and transitions. */
async function waitUntilRendered(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
    for (const image of document.images) image.loading = 'eager';
    await document.fonts.ready;
  }, SETTLE_FRAME_COUNT);
  await page.waitForFunction(() => {
    const isLoading = [...document.images].some((image) => !image.complete);
    const isAnimating = document
      .getAnimations()
      .some(
        (animation) =>
          animation.playState === 'running' &&
          animation.effect?.getComputedTiming().endTime !== Infinity,
      );
    return !isLoading && !isAnimating;
  });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 300)}`),
    );
}

async function captureLargeText(page: Page, name: string): Promise<Buffer> {
  await page.evaluate((fontScale) => window.setFontScale(fontScale), LARGE_FONT_SCALE);
  await waitUntilRendered(page);
  const screenshot = await page.screenshot({ path: `screenshots/${name}.large-text.png` });
  await page.evaluate(() => window.setFontScale(1));
  return screenshot;
}

/**
 * Writes `screenshots/<name>.<light|dark>.<390|320>.png`, `screenshots/<name>.large-text.png` (200%
 * text), and all five side by side as `screenshots/<name>.sheet.png`. A serious accessibility
 * violation or a touch target under 44 points fails the test at its end.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const screenshots: Buffer[] = [];
  for (const viewport of [LARGE_VIEWPORT, SMALL_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitUntilRendered(page);
      const path = `screenshots/${name}.${colorScheme}.${viewport.width}.png`;
      screenshots.push(await page.screenshot({ path }));
      if (viewport === LARGE_VIEWPORT) {
        const violations = await listSeriousViolations(page);
        expect.soft(violations, `accessibility of ${name}, ${colorScheme}`).toEqual([]);
      }
    }
  }
  await page.setViewportSize(LARGE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
  screenshots.push(await captureLargeText(page, name));
  await waitUntilRendered(page);
  expect.soft(await listSmallTargets(page), `small touch targets of ${name}`).toEqual([]);
  await writeContactSheet(screenshots, `screenshots/${name}.sheet.png`);
}
