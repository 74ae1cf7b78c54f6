import type { BillingServices } from '../../../services/BillingServices';
import type { FakeDisk } from './fakeStorage';

export function createFakeBillingServices(_disk: FakeDisk) {
  return {} satisfies BillingServices;
}
