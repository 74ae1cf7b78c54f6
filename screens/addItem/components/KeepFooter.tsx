import React from 'react';
import { StyleSheet, View } from 'react-native';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../constants/theme';
import { describeRefund } from '../../../utils/addItem/describeRefund';
import { formatCount } from '../../../utils/format';

interface KeepFooterProps {
  keptCount: number;
  heldTokens: number;
  /** The photos of the batch that wait for tokens. */
  queuedCount?: number;
  /** By default "Keep 3 items". */
  keepLabel?: string;
  isBusy: boolean;
  isDisabled?: boolean;
  onKeep: () => void;
  onKeepNone: () => void;
}

function describeHold(tokenCost: number, heldTokens: number, queuedCount: number): string {
  return tokenCost >= heldTokens
    ? `Includes the ${heldTokens} on hold`
    : describeRefund(heldTokens - tokenCost, queuedCount);
}

/** The running total and the button that pays it. */
export const KeepFooter: React.FC<KeepFooterProps> = ({
  keptCount,
  heldTokens,
  queuedCount = 0,
  keepLabel,
  onKeep,
  onKeepNone,
  ...buttonProps
}) => {
  const tokenCost = keptCount * TOKENS_PER_IMAGE;
  const itemCount = formatCount(keptCount, 'item');
  return (
    <>
      <View aria-live="polite" style={styles.total}>
        <AppText variant="footnoteStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {keptCount > 0
            ? `${itemCount} × ${TOKENS_PER_IMAGE} = ${formatCount(tokenCost, 'token')}`
            : 'Keeping none is free'}
        </AppText>
        <AppText
          variant="footnote"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {describeHold(tokenCost, heldTokens, queuedCount)}
        </AppText>
      </View>
      {keptCount > 0 ? (
        <Button
          {...buttonProps}
          variant="ai"
          label={keepLabel ?? `Keep ${itemCount}`}
          tokenCost={tokenCost}
          onPress={onKeep}
        />
      ) : (
        <Button {...buttonProps} variant="secondary" label="Keep none" onPress={onKeepNone} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    marginBottom: 6,
  },
});
