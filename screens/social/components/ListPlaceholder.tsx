import React from 'react';
import { Button } from '../../../components/Button';
import { DelayedReveal } from '../../../components/DelayedReveal';
import { Skeleton } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTheme } from '../../../utils/theme';

const SKELETON_KEYS = ['first', 'second', 'third'];

interface ListPlaceholderProps {
  status: 'loading' | 'ready' | 'failed';
  /** A plural that starts a sentence, such as "Your friends". */
  subject: string;
  /** The size of the offline and failed states. */
  size?: 'screen' | 'section';
  skeletonHeight?: number;
  onRetry: () => void;
  /** The empty state. */
  children: React.ReactNode;
}

/** Replaces a server list without rows: loading, offline, failed or empty. */
export const ListPlaceholder: React.FC<ListPlaceholderProps> = ({
  status,
  subject,
  size,
  skeletonHeight = 64,
  onRetry,
  children,
}) => {
  const { spacing } = useTheme();
  const isOnline = useIsOnline();
  if (status === 'ready') return children;
  if (status === 'loading' && isOnline) {
    return (
      <DelayedReveal style={{ gap: spacing.md }}>
        {SKELETON_KEYS.map((key) => (
          <Skeleton key={key} height={skeletonHeight} radius="card" />
        ))}
      </DelayedReveal>
    );
  }
  return (
    <StateView
      isAlert
      size={size}
      illustration={isOnline ? 'state-failed' : 'state-offline'}
      title={isOnline ? 'That didn’t load' : 'You’re offline'}
      message={
        isOnline
          ? 'Check your connection and try again.'
          : `${subject} will be here as soon as you reconnect.`
      }
    >
      {isOnline && (
        <Button variant="secondary" icon="refresh" label="Try again" onPress={onRetry} />
      )}
    </StateView>
  );
};
