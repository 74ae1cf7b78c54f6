import React from 'react';
import { useTheme } from '../utils/theme';
import { InlineMessage } from './InlineMessage';

interface OfflineBannerProps {
  /** What still works, or what waits for the connection. */
  message?: string;
}

export const OfflineBanner: React.FC<OfflineBannerProps> = ({
  message = 'Your closet still works.',
}) => {
  const { spacing } = useTheme();
  return (
    <InlineMessage
      tone="warning"
      icon="cloud-offline"
      title="You’re offline."
      message={message}
      style={{ marginBottom: spacing.sm }}
    />
  );
};
