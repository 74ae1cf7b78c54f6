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
  const status = useSharingStatus({ id: snapId, visibility: 'friends' });
  if (status.visibility === 'private') return <SnapVisibilityBadge status={status} />;
  return <Button size="small" variant="secondary" label="Stop sharing" onPress={onPress} />;
};
