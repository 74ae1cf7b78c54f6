import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import type { DevUser } from '../../../dev/demo/demoAccounts';
import type { DevSettings } from '../../../dev/settings/devSettings';
import { BrowserDevice } from './BrowserDevice';
import { TestServer, type UserOptions } from './TestServer';

interface OpenAppOptions extends UserOptions {
  permissions?: Partial<DevSettings['permissions']>;
}

interface TestFixtures {
  /** Every uncaught error of every device. One left here at the end fails the test. */
  pageErrors: Error[];
  /** Controls the test's `page`. */
  device: BrowserDevice;
  /** Creates a user and opens the app on `page`, signed in as that user. */
  openApp: (options?: OpenAppOptions) => Promise<DevUser>;
  /** Opens the app on another phone, signed in as `user` if one is given. */
  openSecondDevice: (user?: DevUser) => Promise<BrowserDevice>;
}

export const test = baseTest.extend<TestFixtures, { server: TestServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  server: [({}, provide) => provide(new TestServer()), { scope: 'worker' }],

  pageErrors: [
    async ({ page }, provide, testInfo) => {
      const pageErrors: Error[] = [];
      page.on('pageerror', (error) => pageErrors.push(error));
      const loggedErrors: string[] = [];
      page.on('console', (message) => {
        if (message.type() === 'error') loggedErrors.push(message.text());
      });
      await provide(pageErrors);
      // The error boundary catches a render error, which then appears only in the console.
      if (testInfo.status !== testInfo.expectedStatus) {
        expect.soft(loggedErrors, 'console errors of the failed test').toEqual([]);
      }
      expect(
        pageErrors.map((error) => error.stack),
        'uncaught page errors',
      ).toEqual([]);
    },
    { auto: true },
  ],

  device: ({ page }, provide) => provide(new BrowserDevice(page)),

  openApp: ({ server, device }, provide) =>
    provide(async ({ permissions, ...userOptions } = {}) => {
      const [user] = await Promise.all([server.createUser(userOptions), device.launchApp()]);
      if (permissions) await device.setPermissions(permissions);
      await device.signIn(user);
      return user;
    }),

  openSecondDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (user) => {
      const context = await browser.newContext();
      contexts.push(context);
      const device = new BrowserDevice(await context.newPage());
      device.page.on('pageerror', (error) => pageErrors.push(error));
      await device.launchApp();
      if (user) await device.signIn(user);
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };

/** The network modes in which no request reaches the server. */
export const DISCONNECTED_MODES = ['offline', 'stalled'] as const;
