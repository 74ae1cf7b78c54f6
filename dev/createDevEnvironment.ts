import { createDevServices } from './createDevServices';
import { seedDevice } from './demo/device/seedDevice';
import type { DevEnvironment } from './DevEnvironment';
import { loadDevSettings } from './settings/devSettings';

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const settings = await loadDevSettings();
  const services = await createDevServices(settings);
  return {
    services,
    settings,
    async signIn({ uid, email, password, hasDemoData }) {
      if (hasDemoData) await seedDevice(services, uid);
      await services.auth.signIn(email, password);
    },
  };
}
