import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<AppTextInputProps, 'style'> {
  /** The accessible name and the default placeholder. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export const SearchField: React.FC<SearchFieldProps> = ({ label, style, ...inputProps }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: 14,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceMuted,
    },
    input: { flex: 1 },
  });
