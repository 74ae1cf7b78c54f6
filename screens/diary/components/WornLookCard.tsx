import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { Stage } from '../../../components/Stage';
import type { Theme } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getLookName, type DayLook } from '../../../utils/diary/dayLooks';
import { useThemedStyles } from '../../../utils/theme';
import { ItemThumbnails } from './ItemThumbnails';
import { LookSprite } from './LookSprite';
import { StreakLabel } from './StreakLabel';

const SPRITE_SCALE = 2;
const STAGE_HEIGHT = 212;
const MIN_STAGE_WIDTH = 100;
/** The part of the window's width that the margins and the texts take. */
const RESERVED_WIDTH = 246;

interface WornLookCardProps {
  look: DayLook;
  streakDayCount: number;
  onChange: () => void;
}

export const WornLookCard: React.FC<WornLookCardProps> = ({ look, streakDayCount, onChange }) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const stageWidth = Math.max(MIN_STAGE_WIDTH, useWindowDimensions().width - RESERVED_WIDTH);

  return (
    <Card padding={4} style={[styles.card, !isTextLarge && styles.rowCard]}>
      <Stage
        variant="pink"
        scale={SPRITE_SCALE}
        sprite={<LookSprite look={look} scale={SPRITE_SCALE} label="Your avatar in today’s look" />}
        style={[styles.stage, !isTextLarge && { width: stageWidth, height: 'auto' }]}
      />
      <View style={[styles.details, !isTextLarge && styles.fill]}>
        <View>
          <View style={styles.topRow}>
            <AppText variant="footnote" color="textSecondary" style={styles.fill}>
              Wearing today
            </AppText>
            <Button variant="text" label="Change" onPress={onChange} />
          </View>
          <AppText role="heading" variant="headline" numberOfLines={3} style={styles.name}>
            {getLookName(look)}
          </AppText>
        </View>
        <StreakLabel color="warning">
          {streakDayCount > 1 ? `${streakDayCount} days in a row` : 'Day one of your streak'}
        </StreakLabel>
        <ItemThumbnails items={look.items} size={34} />
        <Button
          size="small"
          variant={look.hasSnap ? 'secondary' : 'primary'}
          icon="camera"
          label={look.hasSnap ? 'Add a snap' : 'Snap this look'}
          onPress={() => navigation.navigate('SnapCamera')}
          style={styles.snapButton}
        />
      </View>
    </Card>
  );
};

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { marginHorizontal: spacing.lg },
    rowCard: { flexDirection: 'row' },
    stage: { minHeight: STAGE_HEIGHT, borderRadius: radii.tile },
    fill: { flex: 1 },
    details: { gap: spacing.sm, padding: spacing.sm, paddingTop: 0 },
    topRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
    name: { marginTop: -spacing.sm },
    snapButton: { marginTop: 'auto' },
  });
