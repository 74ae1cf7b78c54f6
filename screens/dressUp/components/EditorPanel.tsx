import React, { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

interface EditorPanelProps {
  title: string;
  note?: string;
  children: React.ReactNode;
}

/** A card of free options that scrolls under a fixed preview. */
export const EditorPanel: React.FC<EditorPanelProps> = ({ title, note, children }) => {
  const styles = useThemedStyles(createStyles);
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <Card padding={0} style={styles.card}>
      <ScrollView
        ref={scrollViewRef}
        persistentScrollbar
        onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="headline" style={styles.title}>
              {title}
            </AppText>
            <Badge tone="success" label="Free" />
          </View>
          {note ? (
            <AppText variant="footnote" color="textSecondary">
              {note}
            </AppText>
          ) : null}
        </View>
        {children}
      </ScrollView>
    </Card>
  );
};

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
    scrollView: { borderRadius: radii.card },
    content: { paddingVertical: spacing.md, gap: spacing.xs },
    heading: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs, gap: 2 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
  });
