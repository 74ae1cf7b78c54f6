import React from 'react';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { formatCount } from '../../../utils/format';

interface LeavePhotosSheetProps {
  isVisible: boolean;
  photoCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before chosen photos are dropped: those from the camera exist nowhere else. */
export const LeavePhotosSheet: React.FC<LeavePhotosSheetProps> = ({
  photoCount,
  ...sheetProps
}) => (
  <ConfirmationSheet
    {...sheetProps}
    title="Leave without adding?"
    message={`${formatCount(photoCount, 'photo')} won’t be added to your closet.`}
    isDestructive
    confirmLabel="Leave"
    cancelLabel="Keep going"
  />
);
