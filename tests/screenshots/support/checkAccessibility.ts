import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { listSmallTargets } from './listSmallTargets';
import { LARGE_VIEWPORT, SMALL_VIEWPORT } from './viewports';
import { waitUntilRendered } from './waitUntilRendered';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** The rules of `WCAG_TAGS` whose result depends on the color scheme. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

function createAxe(page: Page): AxeBuilder {
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

async function listSeriousViolations(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 300)}`),
    );
}

/**
 * Fails the test at its end on a serious axe violation in either color scheme, or on a touch target
 * under 44 points in either viewport. `page` starts and ends light, at `LARGE_VIEWPORT`.
 */
export async function checkAccessibility(page: Page, name: string): Promise<void> {
  await waitUntilRendered(page);
  const lightViolations = await listSeriousViolations(createAxe(page).withTags(WCAG_TAGS));
  expect.soft(lightViolations, `accessibility of ${name}, light`).toEqual([]);
  expect.soft(await listSmallTargets(page), `small touch targets of ${name}, 390`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await waitUntilRendered(page);
  const darkViolations = await listSeriousViolations(createAxe(page).withRules(COLOR_RULES));
  expect.soft(darkViolations, `accessibility of ${name}, dark`).toEqual([]);

  await page.setViewportSize(SMALL_VIEWPORT);
  await waitUntilRendered(page);
  expect.soft(await listSmallTargets(page), `small touch targets of ${name}, 320`).toEqual([]);

  await page.setViewportSize(LARGE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
  await waitUntilRendered(page);
}
