import type { Environment } from '../ai/remote/aiServiceSettings';
import type { SocialDependencies } from './createSocialFunctions';

export const createReleaseSocialDependencies: (
  settings: Environment,
) => SocialDependencies = () => ({ pushSender: null });
