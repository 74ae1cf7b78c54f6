import type { Services } from '../../../services/Services';

export const seedStickers: (services: Services, uid: string) => Promise<void> = () =>
  Promise.resolve();
