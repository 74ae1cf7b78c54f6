import type { Services } from '../services/Services';
import type { DevLogin } from './demo/demoAccounts';
import type { DevSettingsStore } from './settings/devSettings';

/** What the dev panel and the acceptance tests control. */
export interface DevEnvironment {
  services: Services;
  settings: DevSettingsStore;
  /** Seeds the device first if `login.hasDemoData` and this device has not been seeded for it. */
  signIn: (login: DevLogin) => Promise<void>;
}

declare global {
  interface Window {
    /** Defined in a browser once the services are ready. */
    devEnvironment?: DevEnvironment;
  }
}
