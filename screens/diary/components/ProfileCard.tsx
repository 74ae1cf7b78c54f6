import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Illustration } from '../../../components/Illustration';
import { PressableScale } from '../../../components/PressableScale';
import { SpriteView } from '../../../components/SpriteView';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import { useStreak } from '../../../hooks/diary/useStreak';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentAvatar } from '../../../hooks/useCurrentAvatar';
import { useSnaps } from '../../../hooks/useRecords';
import { useTodayDate } from '../../../hooks/useTodayDate';
import { getLookName, type DayLook } from '../../../utils/diary/dayLooks';
import { formatCount, formatTokenCount } from '../../../utils/format';
import { DEFAULT_POSTURE } from '../../../utils/outfitKinds';
import { useThemedStyles } from '../../../utils/theme';
import { LookSprite } from './LookSprite';
import { ProfileLinks } from './ProfileLinks';
import { StreakLabel } from './StreakLabel';

/** A longer name is set smaller, so that it fits beside the portrait at a window width of 320. */
const MAX_TITLE_NAME_LENGTH = 12;
const TEXT_PROPS = { maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

const StrongText: React.FC<{ children: string }> = ({ children }) => (
  <AppText variant="footnoteStrong" {...TEXT_PROPS}>
    {children}
  </AppText>
);

function describeToday(look: DayLook | undefined, hasSnap: boolean, hasStreak: boolean): string {
  if (look) return `${look.status === 'worn' ? 'Wearing' : 'Planned:'} ${getLookName(look)}`;
  if (hasSnap) return 'Snapped today';
  return hasStreak ? 'No outfit yet today' : 'Log a day to start a streak';
}

/** `look` is today's. */
export const ProfileCard: React.FC<{ look: DayLook | undefined }> = ({ look }) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const { profile, balance } = useAccount();
  const { avatarTraits, bodyShape, isLoading } = useCurrentAvatar();
  const streakDayCount = useStreak();
  const todayDate = useTodayDate();
  const hasSnapToday = useSnaps().records.some(({ date }) => date === todayDate);
  const planTokens = formatTokenCount(balance.planTokens);
  const permanentTokens = formatTokenCount(balance.permanentTokens);
  const baseConfig = { avatarTraits, bodyShape, ...DEFAULT_POSTURE, garments: [] };

  return (
    <Card padding={0}>
      <View style={styles.summary}>
        <PressableScale
          aria-label="Edit your avatar"
          onPress={() => navigation.navigate('Avatar')}
          style={styles.portrait}
        >
          {!isLoading &&
            (look ? (
              <LookSprite look={look} scale={1} />
            ) : (
              <SpriteView config={baseConfig} scale={1} />
            ))}
          <View style={styles.brush}>
            <Icon name="brush" size={13} color="primaryText" />
          </View>
        </PressableScale>
        <View style={styles.details}>
          <View style={styles.names}>
            <AppText
              variant={profile.displayName.length > MAX_TITLE_NAME_LENGTH ? 'headline' : 'title'}
              numberOfLines={2}
              style={styles.shrinking}
              {...TEXT_PROPS}
            >
              {profile.displayName}
            </AppText>
            <AppText
              variant="footnote"
              color="textSecondary"
              numberOfLines={1}
              style={styles.shrinking}
              {...TEXT_PROPS}
            >
              {`@${profile.handle}`}
            </AppText>
          </View>
          <StreakLabel variant="footnote" color="textSecondary">
            {streakDayCount > 0 && (
              <StrongText>{`${formatCount(streakDayCount, 'day')} · `}</StrongText>
            )}
            {describeToday(look, hasSnapToday, streakDayCount > 0)}
          </StreakLabel>
          <PressableScale
            aria-label={`Plan and Tokens: ${planTokens} plan, ${permanentTokens} permanent`}
            onPress={() => navigation.navigate('Plan')}
            style={styles.tokens}
          >
            <Illustration name="token" />
            <AppText variant="footnote" color="textSecondary" style={styles.fill} {...TEXT_PROPS}>
              <StrongText>{planTokens}</StrongText>
              {' plan · '}
              <StrongText>{permanentTokens}</StrongText>
              {'\u00A0permanent'}
            </AppText>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </PressableScale>
        </View>
      </View>
      <ProfileLinks />
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      gap: spacing.md,
      padding: spacing.xs,
      paddingRight: spacing.md,
    },
    portrait: {
      width: 88,
      minHeight: 108,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.tile,
      backgroundColor: colors.tilePink,
    },
    brush: {
      position: 'absolute',
      right: spacing.xs,
      bottom: spacing.xs,
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    details: { flex: 1, justifyContent: 'flex-end', paddingTop: spacing.sm },
    names: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
      marginBottom: spacing.xs,
    },
    shrinking: { flexShrink: 1 },
    fill: { flex: 1 },
    tokens: {
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingLeft: 2,
    },
  });
