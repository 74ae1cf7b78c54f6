import type { Unsubscribe } from '../types/subscription';

export interface Connectivity {
  /** True until the device reports that it has no connection. */
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}
