import React, { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import type { Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InlineMessage } from './InlineMessage';
import { PressableScale } from './PressableScale';
import { useFieldRowStyles } from './useFieldRowStyles';

export interface InlineEditRowProps {
  label: string;
  value: string;
  /** Shown in place of `value` while the row is not being edited. */
  displayValue?: string;
  /** Receives the trimmed text, only when it is valid and differs from `value`. */
  onSave: (text: string) => void;
  /** Returns the message for invalid text, which stays in the input and is not saved. */
  getValidationError?: (text: string) => string | null | undefined;
  /** Called when the input starts or stops holding invalid text. */
  onInvalidChange?: (isInvalid: boolean) => void;
  /** The message of a failed save. */
  error?: string | null;
  placeholder?: string;
  maxLength?: number;
  inputMode?: TextInputProps['inputMode'];
  isMultiline?: boolean;
  /** Hides the label and shows the value as a headline. */
  isTitle?: boolean;
}

/** Edits `value` in its row. The text is saved on blur and on unmount. */
export const InlineEditRow: React.FC<InlineEditRowProps> = ({
  label,
  value,
  displayValue = value,
  onSave,
  getValidationError,
  onInvalidChange,
  error,
  placeholder,
  maxLength,
  inputMode,
  isMultiline = false,
  isTitle = false,
}) => {
  const styles = useThemedStyles(createStyles);
  const rowStyles = useFieldRowStyles();
  const [draft, setDraft] = useState<string | null>(null);
  const validationError = draft === null ? null : getValidationError?.(draft.trim());
  const errorMessage = validationError ?? error;
  const textVariant = isTitle ? 'headline' : 'body';

  const isInvalid = Boolean(validationError);
  useEffect(() => onInvalidChange?.(isInvalid), [onInvalidChange, isInvalid]);

  const saveDraft = (): void => {
    if (draft === null || validationError) {
      return;
    }
    setDraft(null);
    if (draft.trim() !== value) {
      onSave(draft.trim());
    }
  };
  const handleUnmount = useEffectEvent(saveDraft);
  useEffect(() => () => handleUnmount(), []);

  const labelText = !isTitle && (
    <AppText color="textSecondary" style={rowStyles.label}>
      {label}
    </AppText>
  );

  return (
    <View>
      {draft === null ? (
        <PressableScale
          aria-label={value ? `Edit ${label}: ${displayValue}` : `Edit ${label}`}
          onPress={() => setDraft(value)}
          style={rowStyles.row}
        >
          {labelText}
          <AppText
            variant={textVariant}
            color={value ? 'text' : 'textSecondary'}
            style={rowStyles.value}
          >
            {displayValue || placeholder}
          </AppText>
          <Icon name="create-outline" size={18} color="textSecondary" />
        </PressableScale>
      ) : (
        <View style={rowStyles.row}>
          {labelText}
          <AppTextInput
            autoFocus
            aria-label={label}
            value={draft}
            onChangeText={setDraft}
            onBlur={saveDraft}
            placeholder={placeholder}
            maxLength={maxLength}
            inputMode={inputMode}
            multiline={isMultiline}
            returnKeyType={isMultiline ? 'default' : 'done'}
            style={[
              styles.input,
              !isTitle && styles.bodyInput,
              isMultiline && styles.multilineInput,
            ]}
          />
          <IconButton
            icon="checkmark"
            label={`Save ${label}`}
            color="primaryText"
            onPress={saveDraft}
            style={styles.saveButton}
          />
        </View>
      )}
      {errorMessage ? <InlineMessage message={errorMessage} isPlain style={styles.error} /> : null}
    </View>
  );
};

const createStyles = ({ spacing, typography }: Theme) =>
  StyleSheet.create({
    input: { flex: 1, fontWeight: typography.headline.fontWeight },
    bodyInput: { fontSize: typography.body.fontSize, fontWeight: typography.body.fontWeight },
    multilineInput: { minHeight: 84, paddingVertical: spacing.md, textAlignVertical: 'top' },
    saveButton: { marginRight: -spacing.md },
    error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  });
