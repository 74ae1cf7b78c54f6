import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import type { Theme } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { useSession } from '../../../hooks/useSession';
import { PLAN_NAMES } from '../../../utils/account/planNames';
import { useThemedStyles } from '../../../utils/theme';
import { OwnPortrait } from './OwnPortrait';

interface ProfileCardProps {
  onPress: () => void;
}

export const ProfileCard: React.FC<ProfileCardProps> = ({ onPress }) => {
  const styles = useThemedStyles(createStyles);
  const { email } = useSession().user;
  const { account, profile, isPlanActive } = useAccount();
  return (
    <Card
      label={`Profile: ${profile.displayName}`}
      padding={12}
      onPress={onPress}
      style={styles.row}
    >
      <OwnPortrait />
      <View style={styles.texts}>
        <AppText variant="headline" numberOfLines={2}>
          {profile.displayName}
        </AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
          {email ?? `@${profile.handle}`}
        </AppText>
        {isPlanActive && (
          <Badge
            tone="ai"
            icon="diamond"
            label={PLAN_NAMES[account.planTier]}
            style={styles.badge}
          />
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.lg },
    texts: { flex: 1, gap: 2, marginLeft: spacing.xs },
    badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
  });
