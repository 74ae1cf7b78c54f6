import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportReasonSchema, type ReportReason } from '../../../common/social';
import { AppText } from '../../../components/AppText';
import { CheckIndicator } from '../../../components/CheckIndicator';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { PressableScale } from '../../../components/PressableScale';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import { useFriendActions } from '../../../hooks/social/useFriendActions';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useToast } from '../../../hooks/useToast';
import type { Person } from '../../../utils/social/groupFriendships';
import { useThemedStyles } from '../../../utils/theme';

const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or a fake account',
  harassment: 'Bullying or hate',
  sexual: 'Nudity or sexual content',
  violence: 'Violence or self-harm',
  other: 'Something else',
};

interface ReportSheetProps {
  person: Person;
  /** Null reports the person rather than one snap. */
  snapId: string | null;
  isVisible: boolean;
  onClose: () => void;
}

export const ReportSheet: React.FC<ReportSheetProps> = ({ person, snapId, isVisible, onClose }) => {
  const styles = useThemedStyles(createStyles);
  const { reportUser } = useFriendActions();
  const showToast = useToast();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);

  const closeSheet = (): void => {
    setSelectedReason(null);
    onClose();
  };
  const report = useAsyncAction(async () => {
    if (!selectedReason) return;
    await reportUser(person.uid, snapId, selectedReason);
    closeSheet();
    const outcome = snapId ? 'You won’t see that snap again.' : 'Thanks for telling us.';
    showToast({ tone: 'success', message: `Report sent. ${outcome}` });
  }, 'inline');

  return (
    <ConfirmationSheet
      isDestructive
      isVisible={isVisible}
      title={snapId ? 'Report this snap' : `Report ${person.displayName}`}
      message="What’s wrong? They won’t know who reported it."
      confirmLabel="Send report"
      isConfirmDisabled={selectedReason === null}
      isBusy={report.isRunning}
      error={report.errorMessage}
      onConfirm={() => report.runAction()}
      onCancel={() => {
        report.clearError();
        closeSheet();
      }}
    >
      <View role="radiogroup" aria-label="Reason">
        {reportReasonSchema.options.map((reason) => (
          <PressableScale
            key={reason}
            role="radio"
            aria-checked={reason === selectedReason}
            haptic="selection"
            onPress={() => setSelectedReason(reason)}
            style={styles.option}
          >
            <CheckIndicator isChecked={reason === selectedReason} />
            <AppText style={styles.label}>{REASON_LABELS[reason]}</AppText>
          </PressableScale>
        ))}
      </View>
    </ConfirmationSheet>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    option: {
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xs,
    },
    label: { flex: 1 },
  });
