import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
// The fake camera's buttons are no part of the app.
const CONTROL_SELECTOR = `:is(${CONTROL_ROLES.map((role) => `[role=${role}]`).join()}, input, textarea):not([data-testid=sample-photos] *)`;

/** Describes each enabled, rendered control whose box is under 44 points wide or high. */
export function listSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(
          (control) =>
            control.checkVisibility() &&
            !control.closest('[aria-hidden=true], [aria-disabled=true], [inert], :disabled') &&
            // WCAG exempts a link inside a sentence.
            getComputedStyle(control).display !== 'inline' &&
            Math.min(control.offsetWidth, control.offsetHeight) < minSize,
        )
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} × ${control.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}
