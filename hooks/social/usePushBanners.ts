import { useEffect, useEffectEvent } from 'react';
import type { PushMessage } from '../../common/social';
import { formatPushMessage } from '../../utils/social/socialTexts';
import { useAppNavigation } from '../useAppNavigation';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

/** Registers the user for push messages, and shows each as a banner that leads to its subject. */
export function usePushBanners(): void {
  const session = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();

  const showBanner = useEffectEvent((message: PushMessage) => {
    const { subject } = message;
    const openSubject = (): void =>
      subject.kind === 'like'
        ? navigation.navigate('SnapLikers', { snapId: subject.snapId })
        : navigation.navigate('Friends');
    const action = { label: 'View', onPress: openSubject };
    showToast({ tone: 'info', message: formatPushMessage(message), action });
  });

  useEffect(() => {
    const { push } = session.services;
    if (!push) return undefined;
    const unsubscribe = push.onMessage(showBanner);
    const unregister = push.register(session.user.uid);
    return () => {
      unregister();
      unsubscribe();
    };
  }, [session]);
}
