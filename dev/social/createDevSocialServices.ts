import type { SocialServices } from '../../services/SocialServices';
import type { DevFeatureContext } from '../DevFeatureContext';

export const createDevSocialServices: (context: DevFeatureContext) => SocialServices = () => ({});
