import type { Services } from '../../../services/Services';

export const seedSnaps: (services: Services, uid: string) => Promise<void> = () =>
  Promise.resolve();
