import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Illustration } from '../../../components/Illustration';
import { TokenAmount } from '../../../components/TokenAmount';
import type { Theme } from '../../../constants/theme';
import { useIsStorefrontOpen } from '../../../hooks/billing/useIsStorefrontOpen';
import { useAccount } from '../../../hooks/useAccount';
import { formatCount } from '../../../utils/format';
import { useThemedStyles } from '../../../utils/theme';

interface InsufficientTokensSheetProps {
  isVisible: boolean;
  tokenCost: number;
  heldTokens: number;
  onSeePlans: () => void;
  onClose: () => void;
}

function getMessage(isStorefrontOpen: boolean): string {
  return isStorefrontOpen
    ? 'Top up, and we’ll keep everything right here.'
    : 'The store isn’t available, but inviting a friend earns tokens. We’ll keep everything right here.';
}

export const InsufficientTokensSheet: React.FC<InsufficientTokensSheetProps> = ({
  isVisible,
  tokenCost,
  heldTokens,
  onSeePlans,
  onClose,
}) => {
  const styles = useThemedStyles(createStyles);
  const { totalTokens } = useAccount();
  const availableTokens = totalTokens + heldTokens;
  const missingTokens = Math.max(0, tokenCost - availableTokens);
  const isStorefrontOpen = useIsStorefrontOpen();

  const renderAmount = (label: string, tokenCount: number): React.ReactNode => (
    <View style={styles.amount}>
      <AppText color="textSecondary">{label}</AppText>
      <TokenAmount variant="headline">{tokenCount}</TokenAmount>
    </View>
  );

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      artwork={<Illustration name="state-insufficient-tokens" scale={2} />}
      title={`You need ${formatCount(missingTokens, 'more token')}`}
      message={getMessage(isStorefrontOpen)}
      confirmLabel={isStorefrontOpen ? 'See plans and packs' : 'Get free tokens'}
      cancelLabel="Not now"
      onConfirm={onSeePlans}
      onCancel={onClose}
    >
      <View style={styles.amounts}>
        {renderAmount('This costs', tokenCost)}
        <View style={styles.divider} />
        {renderAmount(heldTokens > 0 ? 'You have, with the hold' : 'You have', availableTokens)}
      </View>
    </ConfirmationSheet>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    amounts: {
      flexDirection: 'row',
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.background,
    },
    amount: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
    divider: { width: 1, backgroundColor: colors.border },
  });
