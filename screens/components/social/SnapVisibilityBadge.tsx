import React from 'react';
import { Badge } from '../../../components/Badge';
import { useSharingStatus } from '../../../hooks/social/useSharingStatus';
import type { Snap } from '../../../types/records';

interface SnapVisibilityBadgeProps {
  snap: Pick<Snap, 'id' | 'visibility'>;
}

export const SnapVisibilityBadge: React.FC<SnapVisibilityBadgeProps> = ({ snap }) => {
  const { visibility, phase } = useSharingStatus(snap);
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
