import React from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { PurchaseControls } from '../../../hooks/billing/usePurchase';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { StorefrontProduct } from '../../../types/billing';
import { PlanChooser } from './PlanChooser';
import { StorefrontSkeleton } from './StorefrontSkeleton';
import { TokenPacks } from './TokenPacks';

interface StorefrontSectionProps {
  /** Null while loading; empty when the storefront is unavailable. */
  products: StorefrontProduct[] | null;
  purchase: PurchaseControls;
  isTrialOffered: boolean;
}

export const StorefrontSection: React.FC<StorefrontSectionProps> = ({
  products,
  purchase,
  isTrialOffered,
}) => {
  const isOnline = useIsOnline();
  if (!products) return <StorefrontSkeleton />;
  if (products.length === 0) {
    return (
      <ListGroup>
        <ListRow
          icon="storefront-outline"
          iconColor="textSecondary"
          title="The store isn’t available"
          isTitleStrong
          subtitle="You can’t buy plans or packs right now. Invite a friend to earn tokens."
        />
      </ListGroup>
    );
  }
  const sharedProps = { products, purchase, isDisabled: !isOnline };
  return (
    <>
      <PlanChooser {...sharedProps} isMainAction={!isTrialOffered} />
      <TokenPacks {...sharedProps} />
    </>
  );
};
