import type { SocialDependencies } from '../../functions/src/social/createSocialFunctions';
import type { ServerContext } from '../../functions/src/ServerContext';

export const createDevSocialDependencies: (
  context: ServerContext,
) => SocialDependencies = () => ({});
