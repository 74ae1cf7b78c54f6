import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CountBadge } from '../../../components/CountBadge';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../../../constants/theme';
import { useFriendRequestCount } from '../../../hooks/social/useFriendRequestCount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useThemedStyles } from '../../../utils/theme';

const LINKS = [
  { label: 'Plan', icon: 'diamond-outline', routeName: 'Plan' },
  { label: 'Friends', icon: 'people-outline', routeName: 'Friends' },
  { label: 'Stats', icon: 'stats-chart-outline', routeName: 'Statistics' },
  { label: 'Settings', icon: 'settings-outline', routeName: 'Settings' },
] as const;

export const ProfileLinks: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const friendRequestCount = useFriendRequestCount();

  return (
    <View style={styles.row}>
      {LINKS.map(({ label, icon, routeName }) => {
        const badgeCount = routeName === 'Friends' ? friendRequestCount : 0;
        return (
          <PressableScale
            key={label}
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
            onPress={() => navigation.navigate(routeName)}
            style={styles.link}
          >
            <View>
              <Icon name={icon} size={22} color="primaryText" />
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
    link: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
    badge: { position: 'absolute', top: -4, left: 18 },
  });
