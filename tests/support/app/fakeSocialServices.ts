import type { SocialServices } from '../../../services/SocialServices';
import type { FakeDisk } from './fakeStorage';

export function createFakeSocialServices(_disk: FakeDisk) {
  return {} satisfies SocialServices;
}
