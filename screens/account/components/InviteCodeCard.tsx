import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Illustration } from '../../../components/Illustration';
import type { Theme } from '../../../constants/theme';
import { useInviteCodeActions } from '../../../hooks/billing/useInviteCodeActions';
import { useThemedStyles } from '../../../utils/theme';

/** Below this window width, divided by the font scale, the code needs the illustration's room. */
const MIN_ILLUSTRATED_WIDTH = 385;

export const InviteCodeCard: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const { inviteCode, rewardText, copyCode, shareCode } = useInviteCodeActions();
  return (
    <Card color="warningTint" padding={12} style={styles.card}>
      {width / fontScale >= MIN_ILLUSTRATED_WIDTH && (
        <Illustration name="token-pack-medium" scale={2} />
      )}
      <View style={styles.texts}>
        <AppText variant="caption" color="warning">
          Your invite code
        </AppText>
        <AppText selectable variant="title" style={styles.code}>
          {inviteCode}
        </AppText>
        <AppText variant="caption" color="warning">
          {rewardText}
        </AppText>
      </View>
      <View style={styles.actions}>
        <IconButton
          variant="surface"
          icon="copy-outline"
          label="Copy invite code"
          onPress={copyCode}
        />
        <IconButton
          variant="surface"
          icon="share-outline"
          label="Share invite code"
          onPress={shareCode}
        />
      </View>
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    texts: { flexGrow: 1, paddingLeft: spacing.xs },
    code: { letterSpacing: 2 },
    actions: { flexDirection: 'row', gap: spacing.sm },
  });
