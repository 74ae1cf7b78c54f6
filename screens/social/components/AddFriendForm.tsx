import React from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { sendFriendRequestCallable } from '../../../common/callables/friends';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { TextField } from '../../../components/TextField';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import type { Theme } from '../../../constants/theme';
import { useFriendActions } from '../../../hooks/social/useFriendActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServerForm } from '../../../hooks/useServerForm';
import { useThemedStyles } from '../../../utils/theme';

/** The Scan button becomes Add while the field has text. */
export const AddFriendForm: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  const isStacked = useIsTextLarge();
  const navigation = useAppNavigation();
  const { sendRequest } = useFriendActions();
  const { form, submitForm, isSubmitting, formError } = useServerForm({
    schema: sendFriendRequestCallable.requestSchema,
    defaultValues: { handle: '' },
    sendValues: async ({ handle }): Promise<void> => {
      await sendRequest(handle);
      form.reset();
    },
    fieldsByErrorCode: {
      unknownHandle: 'handle',
      ownHandle: 'handle',
      duplicateFriendRequest: 'handle',
      alreadyFriends: 'handle',
      userBlocked: 'handle',
    },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'handle' });
  const hasText = value.trim() !== '';
  const errorMessage = hasText ? (fieldState.error?.message ?? formError) : null;

  return (
    <View style={styles.form}>
      <View style={isStacked ? styles.form : styles.row}>
        <TextField
          isPill
          isLabelHidden
          icon="at"
          label="Add by ID"
          placeholder="Add by ID"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="send"
          value={value}
          onChangeText={onChange}
          onSubmitEditing={submitForm}
          style={!isStacked && styles.field}
        />
        {hasText ? (
          <Button icon="person-add" label="Add" isBusy={isSubmitting} onPress={submitForm} />
        ) : (
          <Button icon="scan" label="Scan" onPress={() => navigation.navigate('FriendScanner')} />
        )}
      </View>
      {errorMessage && <InlineMessage isPlain message={errorMessage} />}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    form: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    field: { flex: 1 },
  });
