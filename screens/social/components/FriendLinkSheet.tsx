import React, { useEffect, useEffectEvent, useState } from 'react';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Illustration } from '../../../components/Illustration';
import { useFriendActions } from '../../../hooks/social/useFriendActions';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { parseFriendLink } from '../../../utils/social/friendLinks';

/** Asks before it acts on a friend link, because any app or web page can open one. */
export const FriendLinkSheet: React.FC = () => {
  const { appLinks } = useServices();
  const { sendRequest } = useFriendActions();
  const [handle, setHandle] = useState<string | null>(null);
  const request = useAsyncAction(async () => {
    if (handle) await sendRequest(handle);
    setHandle(null);
  }, 'inline');

  const handleLink = useEffectEvent((url: string) => {
    const linkedHandle = parseFriendLink(url);
    if (!linkedHandle) return;
    request.clearError();
    setHandle(linkedHandle);
  });
  useEffect(() => appLinks.subscribe(handleLink), [appLinks]);

  return (
    <ConfirmationSheet
      isVisible={handle !== null}
      artwork={<Illustration name="empty-friends" scale={2} />}
      title="Send a friend request?"
      message={`@${handle} will see your name and pixel portrait, and once you’re friends, the snaps that you share.`}
      confirmLabel="Send request"
      isBusy={request.isRunning}
      error={request.errorMessage}
      onConfirm={() => request.runAction()}
      onCancel={() => setHandle(null)}
    />
  );
};
