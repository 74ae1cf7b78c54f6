import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  PACK_TOKEN_COUNTS,
  packProductIdSchema,
  type PackProductId,
} from '../../../common/products';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { SectionHeader } from '../../../components/SectionHeader';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import type { IllustrationName } from '../../../constants/illustrations';
import type { Theme } from '../../../constants/theme';
import type { PurchaseControls } from '../../../hooks/billing/usePurchase';
import type { StorefrontProduct } from '../../../types/billing';
import { formatTokenCount } from '../../../utils/format';
import { useTheme, useThemedStyles } from '../../../utils/theme';

const PACK_ILLUSTRATIONS: Record<PackProductId, IllustrationName> = {
  tokens_100: 'token-pack-small',
  tokens_300: 'token-pack-medium',
  tokens_1200: 'token-pack-large',
};

interface TokenPacksProps {
  products: StorefrontProduct[];
  purchase: PurchaseControls;
  isDisabled: boolean;
}

export const TokenPacks: React.FC<TokenPacksProps> = ({ products, purchase, isDisabled }) => {
  const { colors, spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isStacked = useIsTextLarge();

  const renderPack = (id: PackProductId): React.ReactNode => {
    const product = products.find((candidate) => candidate.id === id);
    if (!product) return null;
    const tokenCount = formatTokenCount(PACK_TOKEN_COUNTS[id]);
    const isOpen = purchase.openPurchases[id] !== undefined;
    const isAvailable = !isDisabled && !isOpen;
    return (
      <Card
        key={id}
        label={`Buy ${tokenCount} tokens for ${product.price}`}
        padding={spacing.sm}
        isDisabled={!isAvailable || purchase.busyProductId !== null}
        onPress={() => purchase.buyProduct(product)}
        style={[styles.pack, !isStacked && styles.column]}
      >
        <Illustration name={PACK_ILLUSTRATIONS[id]} scale={2} />
        <AppText variant="headline">{tokenCount}</AppText>
        <View style={[styles.price, !isAvailable && styles.unavailablePrice]}>
          {purchase.busyProductId === id ? (
            <ActivityIndicator aria-hidden color={colors.primaryText} />
          ) : (
            <AppText
              variant="label"
              color={isAvailable ? 'primaryText' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {isOpen ? 'Waiting' : product.price}
            </AppText>
          )}
        </View>
      </Card>
    );
  };

  return (
    <>
      <SectionHeader title="Token packs" detail="These never expire" />
      <View style={[styles.packs, !isStacked && styles.row]}>
        {packProductIdSchema.options.map(renderPack)}
      </View>
    </>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    packs: { gap: spacing.sm },
    row: { flexDirection: 'row' },
    pack: { alignItems: 'center', gap: spacing.xs },
    column: { flex: 1 },
    price: {
      minHeight: 32,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.primaryTint,
    },
    unavailablePrice: { backgroundColor: colors.surfaceMuted },
  });
