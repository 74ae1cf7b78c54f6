import type { FirebaseClients } from '../firebase/FirebaseClients';
import type { DeviceServices, ServerServices } from '../Services';

/** What the services of a feature are built from. */
export interface FeatureContext {
  firebaseClients: FirebaseClients;
  baseServices: DeviceServices & ServerServices;
}
