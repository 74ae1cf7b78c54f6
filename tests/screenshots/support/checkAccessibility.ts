import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { listSmallTargets } from './listSmallTargets';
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
 * under 44 points. Leaves `page` in the other color scheme, because each switch renders the whole app.
 */
export async function checkAccessibility(page: Page, name: string): Promise<void> {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [currentScheme, otherScheme] = isDark
    ? (['dark', 'light'] as const)
    : (['light', 'dark'] as const);

  await waitUntilRendered(page);
  const violations = await listSeriousViolations(createAxe(page).withTags(WCAG_TAGS));
  expect.soft(violations, `accessibility of ${name}, ${currentScheme}`).toEqual([]);

  await page.emulateMedia({ colorScheme: otherScheme });
  await waitUntilRendered(page);
  const colorViolations = await listSeriousViolations(createAxe(page).withRules(COLOR_RULES));
  expect.soft(colorViolations, `accessibility of ${name}, ${otherScheme}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `small touch targets of ${name}`).toEqual([]);
}
