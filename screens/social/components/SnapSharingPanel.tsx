import React, { useState } from 'react';
import { View } from 'react-native';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { SegmentedControl, type SegmentOption } from '../../../components/SegmentedControl';
import { useSharingStatus } from '../../../hooks/social/useSharingStatus';
import { useSnapSharing } from '../../../hooks/social/useSnapSharing';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Snap, Visibility } from '../../../types/records';
import { formatCount } from '../../../utils/format';
import { useTheme } from '../../../utils/theme';
import { LikesRow } from './LikesRow';
import { SharingStatusMessage } from './SharingStatusMessage';

export const VISIBILITY_OPTIONS: SegmentOption<Visibility>[] = [
  { value: 'private', label: 'Private', icon: 'lock-closed' },
  { value: 'friends', label: 'Friends', icon: 'people' },
];

interface SnapSharingPanelProps {
  snap: Snap;
  /** Shown between the likes and the visibility control. */
  children?: React.ReactNode;
}

export const SnapSharingPanel: React.FC<SnapSharingPanelProps> = ({ snap, children }) => {
  const { spacing } = useTheme();
  const status = useSharingStatus(snap);
  const { setVisibility } = useSnapSharing();
  const [isConfirming, setIsConfirming] = useState(false);
  const change = useAsyncAction((visibility: Visibility) => setVisibility(snap.id, visibility));
  const isShared = snap.remoteKey !== null;

  const handleChange = (visibility: Visibility): void => {
    if (visibility === status.visibility) return;
    if (visibility === 'private' && isShared) setIsConfirming(true);
    else change.runAction(visibility);
  };
  const handleConfirm = (): void => {
    setIsConfirming(false);
    change.runAction('private');
  };
  const likesText =
    snap.likeCount > 0 ? `, and its ${formatCount(snap.likeCount, 'like')} will be removed` : '';

  return (
    <View style={{ gap: spacing.md }}>
      {isShared && <LikesRow snapId={snap.id} likeCount={snap.likeCount} />}
      {children}
      <View style={{ gap: spacing.sm }}>
        <SegmentedControl
          label="Who can see this?"
          options={VISIBILITY_OPTIONS}
          value={status.visibility}
          onChange={handleChange}
        />
        <SharingStatusMessage status={status} />
      </View>
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Make this snap private?"
        message={`Friends won’t see it any more${likesText}. It stays on this phone.`}
        confirmLabel="Make private"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
};
