import React from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { TokenAmount } from '../../../components/TokenAmount';
import { useAccount } from '../../../hooks/useAccount';
import { formatTokenCount } from '../../../utils/format';

export const BalanceSummary: React.FC = () => {
  const { planTokens, permanentTokens } = useAccount().balance;
  return (
    <Card color="warningTint" padding={12} style={styles.card}>
      <TokenAmount variant="footnoteStrong">Your tokens</TokenAmount>
      {/* No-break spaces keep each count with its kind. */}
      <AppText variant="footnote" color="warning">
        {`${formatTokenCount(planTokens)}\u00A0plan · ${formatTokenCount(permanentTokens)}\u00A0permanent`}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
