import React from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
} from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import { useLike } from '../../../hooks/social/useLike';
import { formatCount } from '../../../utils/format';
import { useThemedStyles } from '../../../utils/theme';

const PEAK_SCALE = 1.25;
/** Reanimated skips a spring under Reduce Motion. */
const SPRING = { duration: 120, dampingRatio: 0.7 };

interface LikeButtonProps {
  ownerId: string;
  snapId: string;
  storedLikeCount: number;
}

export const LikeButton: React.FC<LikeButtonProps> = ({ ownerId, snapId, storedLikeCount }) => {
  const styles = useThemedStyles(createStyles);
  const { isLiked, likeCount, toggleLike } = useLike(ownerId, snapId, storedLikeCount);
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const handlePress = (): void => {
    if (!isLiked) scale.set(withSequence(withSpring(PEAK_SCALE, SPRING), withSpring(1, SPRING)));
    toggleLike();
  };

  return (
    <PressableScale
      aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      onPress={handlePress}
      style={styles.button}
    >
      <Animated.View style={heartStyle}>
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          size={24}
          color={isLiked ? 'like' : 'textSecondary'}
        />
      </Animated.View>
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {likeCount}
      </AppText>
    </PressableScale>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    button: {
      minWidth: MIN_TOUCH_TARGET,
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
    },
  });
