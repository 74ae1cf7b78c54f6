import React from 'react';
import { Button } from '../../../components/Button';
import { useSharingStatus } from '../../../hooks/social/useSharingStatus';
import { SnapVisibilityBadge } from './SnapVisibilityBadge';

interface WithdrawButtonProps {
  snapId: string;
  onPress: () => void;
}

/** Becomes a badge while the withdrawal of the shared snap `snapId` is queued. */
export const WithdrawButton: React.FC<WithdrawButtonProps> = ({ snapId, onPress }) => {
  const snap = { id: snapId, visibility: 'friends' } as const;
  const { visibility } = useSharingStatus(snap);
  if (visibility === 'private') return <SnapVisibilityBadge snap={snap} />;
  return <Button size="small" variant="secondary" label="Stop sharing" onPress={onPress} />;
};
