import type { BillingServices } from '../BillingServices';
import type { FeatureContext } from './FeatureContext';

export const createBillingServices: (context: FeatureContext) => BillingServices = () => ({});
