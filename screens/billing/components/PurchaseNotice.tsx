import React from 'react';
import { StyleSheet } from 'react-native';
import { InlineMessage } from '../../../components/InlineMessage';
import { OfflineBanner } from '../../../components/OfflineBanner';
import type { PurchaseControls } from '../../../hooks/billing/usePurchase';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** Shows one notice: an unverified purchase, no connection, a refusal or a pending payment. */
export const PurchaseNotice: React.FC<{ purchase: PurchaseControls }> = ({ purchase }) => {
  const isOnline = useIsOnline();
  const statuses = Object.values(purchase.openPurchases);
  if (statuses.includes('unverified')) {
    return (
      <InlineMessage
        tone="info"
        icon="time"
        title="Your purchase is safe."
        message="We’ll add it as soon as we can confirm it."
        style={styles.notice}
      />
    );
  }
  if (!isOnline) return <OfflineBanner message="Reconnect to get a plan or tokens." />;
  if (purchase.errorMessage) {
    return <InlineMessage message={purchase.errorMessage} style={styles.notice} />;
  }
  if (!statuses.includes('pending')) return null;
  return (
    <InlineMessage
      tone="info"
      icon="time"
      title="Payment pending."
      message="We’ll add your purchase once the store approves it."
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({ notice: { marginBottom: 8 } });
