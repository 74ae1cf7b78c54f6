import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET, TONE_COLORS, type Theme } from '../constants/theme';
import { useTheme, useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';
import { useIsTextLarge } from './useIsTextLarge';

export const MESSAGE_TONES = {
  error: { icon: 'alert-circle', ...TONE_COLORS.error },
  success: { icon: 'checkmark-circle', ...TONE_COLORS.success },
  warning: { icon: 'warning', ...TONE_COLORS.warning },
  info: { icon: 'information-circle', ...TONE_COLORS.primary },
} as const;

export type MessageTone = keyof typeof MESSAGE_TONES;

interface InlineMessageProps {
  message: string;
  /** Bold text before `message`, on the same line. */
  title?: string;
  tone?: MessageTone;
  icon?: IconName;
  /** Omits the tinted box, as under a field. */
  isPlain?: boolean;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** Announced when it appears or changes. An error has the role `alert`, the others `status`. */
export const InlineMessage: React.FC<InlineMessageProps> = ({
  message,
  title,
  tone = 'error',
  icon,
  isPlain = false,
  action,
  style,
}) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { icon: toneIcon, foreground, background } = MESSAGE_TONES[tone];
  const canActionWrap = useIsTextLarge() && action !== undefined;
  useAnnouncement(title ? `${title} ${message}` : message);

  return (
    <FadeInView
      style={[
        styles.row,
        canActionWrap && styles.wrappingRow,
        !isPlain && [styles.box, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      <Icon name={icon ?? toneIcon} size={isPlain ? 16 : 20} color={foreground} />
      <AppText
        role={tone === 'error' ? 'alert' : 'status'}
        variant="footnote"
        color={foreground}
        style={[styles.text, !isPlain && styles.boxText, canActionWrap && styles.wideText]}
      >
        {title ? (
          <>
            <AppText variant="footnoteStrong" color={foreground}>
              {title}
            </AppText>{' '}
          </>
        ) : null}
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          {...action}
          style={canActionWrap ? styles.wrappingAction : styles.action}
        />
      )}
    </FadeInView>
  );
};

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    box: {
      minHeight: MIN_TOUCH_TARGET,
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.tile,
    },
    wrappingRow: { flexWrap: 'wrap', rowGap: 0 },
    text: { flex: 1, minWidth: 0 },
    boxText: { paddingVertical: spacing.sm },
    wideText: { minWidth: '60%' },
    action: { maxWidth: '45%' },
    wrappingAction: { maxWidth: '100%', marginLeft: 'auto' },
  });
