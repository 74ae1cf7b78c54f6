import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { InlineMessage } from '../../../components/InlineMessage';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { SharingStatus } from '../../../hooks/social/useSharingStatus';
import { useTheme } from '../../../utils/theme';

const CONFIRMED_TEXTS = {
  private: 'Only you. It stays on this phone.',
  friends: 'Your friends can see and like this snap.',
};
const SENDING_TEXTS = {
  private: 'Making it private… Friends can still see this snap.',
  friends: 'Sharing with friends…',
  edit: 'Sending your changes to friends…',
};
const QUEUED_TEXTS = {
  private: 'Friends can still see this snap until you reconnect.',
  friends: 'We’ll share this snap when you reconnect.',
  edit: 'Friends will see your changes when you reconnect.',
};

interface SharingStatusMessageProps {
  status: SharingStatus;
}

export const SharingStatusMessage: React.FC<SharingStatusMessageProps> = ({ status }) => {
  const { spacing } = useTheme();
  const { visibility, phase, isEdit, uploadProgress, errorMessage } = status;
  const changeKind = isEdit ? 'edit' : visibility;
  useAnnouncement(phase === 'sending' ? SENDING_TEXTS[changeKind] : undefined);

  if (errorMessage) {
    // After a refused edit the snap is still shared, with its previous day and caption.
    const title = visibility === 'friends' ? 'Your changes weren’t sent.' : 'Not shared.';
    return <InlineMessage title={title} message={errorMessage} />;
  }
  if (phase === 'offline' || phase === 'retrying') {
    return (
      <InlineMessage
        tone="warning"
        icon="cloud-offline"
        title={phase === 'offline' ? 'You’re offline.' : 'We can’t reach Pixdrobe.'}
        message={QUEUED_TEXTS[changeKind]}
      />
    );
  }

  const isUploading = phase === 'sending' && changeKind === 'friends';
  const text = phase === 'sending' ? SENDING_TEXTS[changeKind] : CONFIRMED_TEXTS[visibility];
  return (
    <View style={{ gap: spacing.sm }}>
      {isUploading && <ProgressBar label="Sharing with friends" progress={uploadProgress} />}
      <AppText variant="footnote" color="textSecondary">
        {text}
        {isUploading && ` ${Math.round(uploadProgress * 100)}%`}
      </AppText>
    </View>
  );
};
