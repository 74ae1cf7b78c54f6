import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CountBadge } from '../../../components/CountBadge';
import { Icon, type IconName } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../../../constants/theme';
import { useCalendarMonth } from '../../../hooks/diary/useCalendarMonth';
import { useFriendRequestCount } from '../../../hooks/social/useFriendRequestCount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTodayDate } from '../../../hooks/useTodayDate';
import { useThemedStyles } from '../../../utils/theme';

interface ProfileLink {
  label: string;
  /** By default `label`. */
  accessibleName?: string;
  icon: IconName;
  badgeCount?: number;
  onPress: () => void;
}

export const ProfileLinks: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const friendRequestCount = useFriendRequestCount();
  const [month] = useCalendarMonth(useTodayDate());
  const links: ProfileLink[] = [
    {
      label: 'Friends',
      icon: 'people-outline',
      badgeCount: friendRequestCount,
      onPress: () => navigation.navigate('Friends'),
    },
    { label: 'Trips', icon: 'airplane-outline', onPress: () => navigation.navigate('Trips') },
    {
      label: 'Stats',
      icon: 'stats-chart-outline',
      onPress: () => navigation.navigate('Statistics'),
    },
    {
      label: 'My week',
      icon: 'sparkles-outline',
      onPress: () => navigation.navigate('WeekPoster'),
    },
    {
      label: 'Poster',
      accessibleName: 'Make a poster',
      icon: 'image-outline',
      onPress: () => navigation.navigate('MonthlyPoster', { month }),
    },
  ];

  return (
    <View style={styles.row}>
      {links.map(({ label, accessibleName = label, icon, badgeCount = 0, onPress }) => (
        <PressableScale
          key={label}
          aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : accessibleName}
          onPress={onPress}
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
      ))}
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
    link: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
    badge: { position: 'absolute', top: -4, left: 18 },
  });
