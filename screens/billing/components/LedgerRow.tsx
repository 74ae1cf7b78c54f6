import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { LedgerEntry } from '../../../common/account';
import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import type { Theme } from '../../../constants/theme';
import { formatTokenDelta, LEDGER_REASON_TEXTS } from '../../../utils/billing/purchaseTexts';
import { formatRegionalDate, formatRegionalTime } from '../../../utils/regionalFormats';
import { useThemedStyles } from '../../../utils/theme';

const REASON_ICONS: Record<LedgerEntry['reason'], IconName> = {
  planGrant: 'calendar-outline',
  trialGrant: 'star-outline',
  pack: 'bag-handle-outline',
  invite: 'gift-outline',
  aiSpend: 'sparkles-outline',
  refund: 'arrow-undo-outline',
  planExpire: 'hourglass-outline',
  purchaseRevoked: 'card-outline',
};

export const LedgerRow: React.FC<{ entry: LedgerEntry }> = ({ entry }) => {
  const styles = useThemedStyles(createStyles);
  const { reason, kind, delta, createdAt } = entry;
  const isGain = delta > 0;
  return (
    <View accessible style={styles.row}>
      <IconCircle icon={REASON_ICONS[reason]} tone={isGain ? 'success' : 'neutral'} size={40} />
      <View style={styles.texts}>
        <AppText variant="label">{LEDGER_REASON_TEXTS[reason]}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {`${formatRegionalDate(createdAt, 'D MMM YYYY')}, ${formatRegionalTime(createdAt)}`}
        </AppText>
      </View>
      <View style={styles.amount}>
        <AppText variant="headline" color={isGain ? 'success' : 'text'}>
          {formatTokenDelta(delta)}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {kind}
        </AppText>
      </View>
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    texts: { flex: 1, gap: 2 },
    amount: { alignItems: 'flex-end' },
  });
