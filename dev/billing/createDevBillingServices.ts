import type { BillingServices } from '../../services/BillingServices';
import type { DevFeatureContext } from '../DevFeatureContext';

export const createDevBillingServices: (context: DevFeatureContext) => BillingServices = () => ({});
