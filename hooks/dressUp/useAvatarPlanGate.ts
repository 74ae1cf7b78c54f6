import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../useAccount';
import { useAppNavigation } from '../useAppNavigation';

interface AvatarPlanGate {
  isPlanActive: boolean;
  openPlans: () => void;
}

/** Opens the Plan screen when the builder mounts without a plan, and closes it when one starts. */
export function useAvatarPlanGate(): AvatarPlanGate {
  const navigation = useAppNavigation();
  const { isPlanActive } = useAccount();
  const openPlans = (): void => navigation.navigate('Plan', { reason: 'avatar' });

  const handleMount = useEffectEvent(() => {
    if (!isPlanActive) openPlans();
  });
  useEffect(() => handleMount(), []);

  useEffect(() => {
    if (isPlanActive && navigation.getState().routes.at(-1)?.name === 'Plan') navigation.pop();
  }, [isPlanActive, navigation]);

  return { isPlanActive, openPlans };
}
