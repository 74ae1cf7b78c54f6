import React from 'react';
import type { Control, Path } from 'react-hook-form';
import { TokenAmount } from '../../../components/TokenAmount';
import { INVITE_HINT } from '../../../utils/billing/purchaseTexts';
import { FormTextField } from '../../components/FormTextField';

interface InviteCodeFieldProps<Values extends Record<string, string>> {
  control: Control<Values, unknown, Values>;
  name: Path<Values>;
  isOptional?: boolean;
  error?: string | null;
  onSubmitEditing: () => void;
}

export function InviteCodeField<Values extends Record<string, string>>(
  props: InviteCodeFieldProps<Values>,
): React.ReactElement {
  return (
    <FormTextField
      {...props}
      label="Invite code"
      icon="gift-outline"
      placeholder="A friend’s code"
      hint={
        <TokenAmount variant="footnote" color="textSecondary">
          {INVITE_HINT}
        </TokenAmount>
      }
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
