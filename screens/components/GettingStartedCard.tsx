import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Illustration } from '../../components/Illustration';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import type { IllustrationName } from '../../constants/illustrations';
import type { Theme, TileColor } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGettingStarted, type GettingStartedStep } from '../../hooks/useGettingStarted';
import { useTheme, useThemedStyles } from '../../utils/theme';

interface StepTile {
  step: GettingStartedStep;
  label: string;
  illustration: IllustrationName;
  scale: number;
  color: TileColor;
}

const STEP_TILES: StepTile[] = [
  {
    step: 'trial',
    label: 'Free week',
    illustration: 'token-pack-small',
    scale: 1,
    color: 'tileYellow',
  },
  {
    step: 'avatar',
    label: 'Your avatar',
    illustration: 'mascot-wave',
    scale: 1,
    color: 'tileLilac',
  },
  {
    step: 'items',
    label: 'Three items',
    illustration: 'category-top',
    scale: 2,
    color: 'tileBlue',
  },
  {
    step: 'outfit',
    label: 'First outfit',
    illustration: 'category-dress',
    scale: 2,
    color: 'tilePink',
  },
];

interface GettingStartedCardProps {
  style?: StyleProp<ViewStyle>;
}

/** The first four steps, each a shortcut. The next one is outlined. */
export const GettingStartedCard: React.FC<GettingStartedCardProps> = ({ style }) => {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const navigation = useAppNavigation();
  const gettingStarted = useGettingStarted();
  if (!gettingStarted) return null;

  const { doneByStep, dismissCard } = gettingStarted;
  const remainingTiles = STEP_TILES.filter(({ step }) => !doneByStep[step]);
  const openByStep: Record<GettingStartedStep, () => void> = {
    trial: () => navigation.navigate('Plan'),
    avatar: () => navigation.navigate('AvatarBuilder'),
    items: () => navigation.navigate('AddItem'),
    outfit: () => navigation.navigate('Tabs', { screen: 'DressUp' }),
  };

  const renderTile = ({ step, label, illustration, scale, color }: StepTile): React.ReactNode => {
    const isNext = step === remainingTiles[0].step;
    return (
      <PressableScale
        key={step}
        aria-label={doneByStep[step] ? `${label}, done` : label}
        onPress={openByStep[step]}
        style={[styles.step, isTextLarge && styles.wideStep]}
      >
        <View
          style={[
            styles.tile,
            { backgroundColor: colors[color] },
            step === 'avatar' && styles.portrait,
            isNext && styles.nextTile,
          ]}
        >
          <Illustration name={illustration} scale={scale} />
        </View>
        {doneByStep[step] && (
          <View style={styles.check}>
            <Icon name="checkmark-circle" size={20} color="success" />
          </View>
        )}
        <AppText variant="caption" align="center" color={isNext ? 'primaryText' : 'text'}>
          {label}
        </AppText>
      </PressableScale>
    );
  };

  return (
    <Card padding={12} style={[styles.card, style]}>
      <View style={styles.heading}>
        <AppText role="heading" variant="label" style={styles.title}>
          Getting started
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {`${STEP_TILES.length - remainingTiles.length} of ${STEP_TILES.length}`}
        </AppText>
        <IconButton
          icon="close"
          label="Hide Getting started"
          color="textSecondary"
          onPress={dismissCard}
        />
      </View>
      <View style={styles.steps}>{STEP_TILES.map(renderTile)}</View>
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { paddingTop: 0 },
    heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
    title: { flex: 1 },
    steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    step: { flex: 1, gap: spacing.xs },
    wideStep: { flexBasis: '40%' },
    tile: {
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.tile,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    portrait: { justifyContent: 'flex-start' },
    nextTile: { borderColor: colors.primary },
    check: {
      position: 'absolute',
      top: 2,
      right: 2,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
  });
