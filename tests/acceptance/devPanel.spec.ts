import { seedServer } from '../../dev/demo/server/seedServer';
import { expect, test } from './support/fixtures';

test('the dev panel signs the framed app in to the demo account', async ({ page, server }) => {
  await seedServer(server.context);
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByRole('button', { name: 'Mia (full closet)' }).click();

  const app = page.frameLocator('iframe');
  await expect(app.getByRole('button', { name: '300 tokens' })).toBeVisible();
});
