import type { Page } from '@playwright/test';

const SETTLE_FRAME_COUNT = 10;

/** Waits for the layout passes that follow a resize, then for fonts, images and transitions. */
export async function waitUntilRendered(page: Page): Promise<void> {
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
