import type { AccountServices } from '../../services/AccountServices';
import type { DevFeatureContext } from '../DevFeatureContext';

export const createDevAccountServices: (context: DevFeatureContext) => AccountServices = () => ({});
