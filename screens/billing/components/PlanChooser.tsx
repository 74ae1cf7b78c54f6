import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PaidTier } from '../../../common/products';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { SectionHeader } from '../../../components/SectionHeader';
import { usePlanOffers } from '../../../hooks/billing/usePlanOffers';
import type { PurchaseControls } from '../../../hooks/billing/usePurchase';
import type { StorefrontProduct } from '../../../types/billing';
import { PlanOption } from './PlanOption';

interface PlanChooserProps {
  products: StorefrontProduct[];
  purchase: PurchaseControls;
  /** False while the free week's button is the screen's main action. */
  isMainAction: boolean;
  isDisabled: boolean;
}

export const PlanChooser: React.FC<PlanChooserProps> = ({
  products,
  purchase,
  isMainAction,
  isDisabled,
}) => {
  const { offers, subscribedTier } = usePlanOffers(products);
  const [chosenTier, setChosenTier] = useState<PaidTier | null>(null);
  const selectedOffer =
    offers.find(({ tier }) => tier === (chosenTier ?? subscribedTier)) ?? offers.at(0);
  if (!selectedOffer) return null;

  const { product, actionLabel, terms, warning } = selectedOffer;
  return (
    <>
      <SectionHeader title="Monthly plans" />
      <View role="radiogroup" aria-label="Monthly plans" style={styles.options}>
        {offers.map((offer) => (
          <PlanOption
            key={offer.tier}
            tier={offer.tier}
            price={offer.product.price}
            isSelected={offer === selectedOffer}
            isSubscribed={offer.tier === subscribedTier}
            onSelect={() => setChosenTier(offer.tier)}
          />
        ))}
      </View>
      {warning && <InlineMessage tone="warning" message={warning} />}
      {actionLabel && (
        <Button
          label={actionLabel}
          variant={isMainAction ? 'primary' : 'secondary'}
          isBusy={purchase.busyProductId === product.id}
          isDisabled={isDisabled || purchase.openPurchases[product.id] !== undefined}
          onPress={() => purchase.buyProduct(product)}
        />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {terms}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({ options: { gap: 8 } });
