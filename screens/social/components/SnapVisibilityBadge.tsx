import React from 'react';
import { Badge } from '../../../components/Badge';
import type { SharingStatus } from '../../../hooks/social/useSharingStatus';

interface SnapVisibilityBadgeProps {
  status: SharingStatus;
}

export const SnapVisibilityBadge: React.FC<SnapVisibilityBadgeProps> = ({ status }) => {
  const { visibility, phase } = status;
  if (visibility === 'private') {
    return phase === 'confirmed' ? (
      <Badge icon="lock-closed" label="Private" />
    ) : (
      <Badge tone="warning" icon="eye" label="Still visible" />
    );
  }
  if (phase === 'confirmed') return <Badge tone="primary" icon="people" label="Friends" />;
  if (phase === 'sending') return <Badge tone="primary" icon="cloud-upload" label="Sharing…" />;
  return <Badge tone="warning" icon="time" label="Waiting" />;
};
