import React from 'react';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import type { DraftTarget } from '../../../hooks/dressUp/useOutfitDraft';

const TEXTS_BY_ACTION = {
  save: {
    advice: 'Keep it by saving a new outfit, or replace it with a sketch.',
    keepLabel: 'Save as a new outfit',
    replaceLabel: 'Replace with a sketch',
  },
  generate: {
    advice: `Keep it by making a new outfit, or replace it. Either costs ${TOKENS_PER_IMAGE} tokens.`,
    keepLabel: 'Generate a new outfit',
    replaceLabel: 'Replace the picture',
  },
};

export type ReplacingAction = keyof typeof TEXTS_BY_ACTION;

interface ReplacePictureSheetProps {
  action: ReplacingAction;
  outfitName: string;
  onSelect: (target: DraftTarget) => void;
  onCancel: () => void;
}

/** Asks before an edit deletes a paid picture. Visible while mounted. */
export const ReplacePictureSheet: React.FC<ReplacePictureSheetProps> = ({
  action,
  outfitName,
  onSelect,
  onCancel,
}) => {
  const { advice, keepLabel, replaceLabel } = TEXTS_BY_ACTION[action];
  return (
    <ConfirmationSheet
      isVisible
      title="Keep the old picture?"
      message={`The picture of ${outfitName} shows the old look. ${advice}`}
      confirmLabel={keepLabel}
      onConfirm={() => onSelect('new')}
      onCancel={onCancel}
    >
      <Button variant="textDestructive" label={replaceLabel} onPress={() => onSelect('edited')} />
    </ConfirmationSheet>
  );
};
