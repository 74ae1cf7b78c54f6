import type { SocialServices } from '../SocialServices';
import type { FeatureContext } from './FeatureContext';

export const createSocialServices: (context: FeatureContext) => SocialServices = () => ({});
