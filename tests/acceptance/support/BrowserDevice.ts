import path from 'node:path';
import type { FileChooser, Locator, Page } from '@playwright/test';
import type { DevLogin } from '../../../dev/demo/demoAccounts';
import type {} from '../../../dev/DevEnvironment';
import type { DevSettings, NetworkMode } from '../../../dev/settings/devSettings';

export function getDemoPhotoPath(fileName: string): string {
  return path.resolve('dev/demo/assets/photos', fileName);
}

/** One phone: a page in a browser context of its own, with the controls of the dev panel. */
export class BrowserDevice {
  constructor(readonly page: Page) {}

  /** Loads the app at `urlPath`. The session, the device's data and the switches persist. */
  async launchApp(urlPath = '/'): Promise<void> {
    await this.page.goto(`${urlPath}${urlPath.includes('?') ? '&' : '?'}panel=hidden`);
    await this.page.waitForFunction(() => window.devEnvironment);
  }

  /** Kills the app, whatever it is doing, and launches it again. */
  restartApp(): Promise<void> {
    return this.launchApp();
  }

  /** Signs in without the screens, and resolves once the signed-in app shows its tabs. */
  async signIn(login: DevLogin): Promise<void> {
    await this.page.evaluate((value) => window.devEnvironment!.signIn(value), login);
    await this.page.getByRole('tablist').first().waitFor();
  }

  async signOut(): Promise<void> {
    await this.page.evaluate(() => window.devEnvironment!.services.auth.signOut());
    await this.page.getByRole('tablist').first().waitFor({ state: 'detached' });
  }

  /** Sets the connection to the emulators. The page itself still loads. */
  async setNetworkMode(networkMode: NetworkMode): Promise<void> {
    await this.page.evaluate(
      (value) => window.devEnvironment!.settings.setState({ networkMode: value }),
      networkMode,
    );
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.setNetworkMode(isOffline ? 'offline' : 'online');
  }

  async setPermissions(permissions: Partial<DevSettings['permissions']>): Promise<void> {
    await this.page.evaluate((changes) => {
      window.devEnvironment!.settings.setState((settings) => ({
        permissions: { ...settings.permissions, ...changes },
      }));
    }, permissions);
  }

  /** Presses `trigger` and answers the file picker that it opens. */
  async pickFiles(trigger: Locator, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await fileChooser.setFiles(files);
  }
}
