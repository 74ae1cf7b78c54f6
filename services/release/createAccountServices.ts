import type { AccountServices } from '../AccountServices';
import type { FeatureContext } from './FeatureContext';

export const createAccountServices: (context: FeatureContext) => AccountServices = () => ({});
