import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { InlineMessage } from '../../../components/InlineMessage';
import { ProgressBar } from '../../../components/ProgressBar';
import type { SharingStatus } from '../../../hooks/social/useSharingStatus';
import { useTheme } from '../../../utils/theme';

const CONFIRMED_TEXTS = {
  private: 'Only you. It stays on this phone.',
  friends: 'Your friends can see and like this snap.',
};
const QUEUED_TEXTS = {
  private: 'Friends can still see this snap until you reconnect.',
  friends: 'We’ll share this snap when you reconnect.',
};

interface SharingStatusMessageProps {
  status: SharingStatus;
}

export const SharingStatusMessage: React.FC<SharingStatusMessageProps> = ({ status }) => {
  const { spacing } = useTheme();
  const { visibility, phase, uploadProgress, errorMessage } = status;

  if (errorMessage) return <InlineMessage title="Not shared." message={errorMessage} />;
  if (phase === 'offline' || phase === 'retrying') {
    return (
      <InlineMessage
        tone="warning"
        icon="cloud-offline"
        title={phase === 'offline' ? 'You’re offline.' : 'We can’t reach Pixdrobe.'}
        message={QUEUED_TEXTS[visibility]}
      />
    );
  }

  const isUploading = phase === 'sending' && visibility === 'friends';
  const sendingText = isUploading
    ? `Sharing with friends… ${Math.round(uploadProgress * 100)}%`
    : 'Making it private… Friends can still see this snap.';
  return (
    <View style={{ gap: spacing.sm }}>
      {isUploading && <ProgressBar label="Sharing with friends" progress={uploadProgress} />}
      <AppText variant="footnote" color="textSecondary">
        {phase === 'sending' ? sendingText : CONFIRMED_TEXTS[visibility]}
      </AppText>
    </View>
  );
};
