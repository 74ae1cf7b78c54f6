import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET, type Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { MESSAGE_TONES, type MessageTone } from './InlineMessage';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  message: string;
  tone?: MessageTone;
  action?: { label: string; onPress: () => void };
  /** The owner positions the toast and removes it. */
  style?: StyleProp<ViewStyle>;
}

/** Only the action receives touches: the rest lets them through. */
export const Toast: React.FC<ToastProps> = ({ message, tone = 'success', action, style }) => {
  const styles = useThemedStyles(createStyles);
  const { icon, foreground } = MESSAGE_TONES[tone];
  useAnnouncement(message);
  return (
    <FadeInView style={[styles.toast, style]}>
      <View style={styles.content}>
        <Icon name={icon} size={22} color={foreground} />
        <AppText
          role={tone === 'error' ? 'alert' : 'status'}
          variant="label"
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </FadeInView>
  );
};

const createStyles = ({ colors, floatingShadow, radii, spacing }: Theme) =>
  StyleSheet.create({
    toast: {
      pointerEvents: 'box-none',
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      ...floatingShadow,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      pointerEvents: 'none',
    },
    message: { flex: 1, paddingVertical: spacing.xs },
    action: { maxWidth: '45%', marginRight: -spacing.sm },
  });
