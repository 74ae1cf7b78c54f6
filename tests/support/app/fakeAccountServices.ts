import type { AccountServices } from '../../../services/AccountServices';
import type { FakeDisk } from './fakeStorage';

export function createFakeAccountServices(_disk: FakeDisk) {
  return {} satisfies AccountServices;
}
