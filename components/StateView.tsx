import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IllustrationName } from '../constants/illustrations';
import type { Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Illustration } from './Illustration';
import { useAnnouncement } from './useAnnouncement';
import { useIsWindowShort } from './useIsWindowShort';

interface StateViewProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** `screen` fills and centres in its parent; `section` takes only its own height. */
  size?: 'screen' | 'section';
  /** Announces the title and message, for the outcome of an action. */
  isAlert?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Actions, in a centred column. */
  children?: React.ReactNode;
}

/** An empty, failed, offline or permission state. Its parent scrolls, to allow for large text. */
export const StateView: React.FC<StateViewProps> = ({
  illustration,
  title,
  message,
  size = 'screen',
  isAlert = false,
  style,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const isShortWindow = useIsWindowShort();
  const scale = (size === 'screen' ? 3 : 2) - (isShortWindow ? 1 : 0);
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View style={[styles.container, size === 'screen' && styles.fullScreen, style]}>
      <Illustration name={illustration} scale={scale} />
      <View role={isAlert ? 'alert' : undefined} style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    fullScreen: { flexGrow: 1, gap: spacing.lg },
    texts: { width: '100%', maxWidth: 320, gap: spacing.sm },
    actions: { minWidth: 240, maxWidth: '100%', gap: spacing.xs, marginTop: spacing.xs },
  });
