import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

interface SnapHeadingTextProps {
  title: string;
  detail: string;
  caption: string | undefined;
  isNew?: boolean;
}

/** With large text it takes most of the heading's row, which wraps the controls onto the next. */
export const SnapHeadingText: React.FC<SnapHeadingTextProps> = ({
  title,
  detail,
  caption,
  isNew,
}) => {
  const styles = useThemedStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.texts, isTextLarge && styles.wideTexts]}>
      <View style={styles.titleRow}>
        <AppText variant="label" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">{`· ${detail}`}</AppText>
        {isNew && <Badge tone="primary" label="New" />}
      </View>
      {caption ? <AppText variant="footnote">{caption}</AppText> : null}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    texts: { flex: 1, gap: 2 },
    wideTexts: { minWidth: '70%' },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.xs,
    },
    title: { maxWidth: '100%' },
  });
