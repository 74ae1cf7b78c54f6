import type { FunctionMap } from '../FunctionMap';
import type { ServerContext } from '../ServerContext';

export type SocialDependencies = object;

export const createSocialFunctions: (
  context: ServerContext,
  dependencies: SocialDependencies,
) => FunctionMap = () => ({});
