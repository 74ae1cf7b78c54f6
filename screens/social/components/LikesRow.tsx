import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import type { Theme } from '../../../constants/theme';
import { useLikers } from '../../../hooks/social/useLikers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatCount } from '../../../utils/format';
import { formatNames } from '../../../utils/social/socialTexts';
import { useThemedStyles } from '../../../utils/theme';
import { Portrait } from './Portrait';

const MAX_PORTRAIT_COUNT = 3;

interface LikesRowProps {
  snapId: string;
  likeCount: number;
}

export const LikesRow: React.FC<LikesRowProps> = ({ snapId, likeCount }) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const { people } = useLikers(snapId);

  if (likeCount === 0) {
    return (
      <View style={styles.row}>
        <Icon name="heart-outline" size={26} color="textSecondary" />
        <AppText variant="label" color="textSecondary">
          No likes yet
        </AppText>
      </View>
    );
  }
  return (
    <PressableScale
      accessibilityHint="Shows who liked this snap"
      onPress={() => navigation.navigate('SnapLikers', { snapId })}
      style={styles.row}
    >
      <Icon name="heart" size={26} color="like" />
      <View style={styles.texts}>
        <AppText variant="label">{formatCount(likeCount, 'like')}</AppText>
        {people.length > 0 && (
          <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
            {formatNames(people.map(({ displayName }) => displayName))}
          </AppText>
        )}
      </View>
      <View style={styles.portraits}>
        {people.slice(0, MAX_PORTRAIT_COUNT).map((person) => (
          <Portrait key={person.uid} person={person} style={styles.portrait} />
        ))}
      </View>
    </PressableScale>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    texts: { flex: 1 },
    portraits: { flexDirection: 'row', paddingLeft: spacing.sm },
    portrait: { marginLeft: -spacing.sm, boxShadow: `0 0 0 2px ${colors.background}` },
  });
