import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { DevEnvironment } from '../DevEnvironment';
import { PANEL_COLORS } from './panelColors';

/** The props of each entry of the panel's section list. */
export interface PanelSectionProps {
  environment: DevEnvironment;
}

interface PanelSectionLayoutProps {
  title: string;
  hint?: string;
  children: React.ReactNode;
}

export const PanelSection: React.FC<PanelSectionLayoutProps> = ({ title, hint, children }) => (
  <View role="group" aria-label={title} style={styles.container}>
    <Text style={styles.title}>{title}</Text>
    <View style={styles.controls}>{children}</View>
    {hint && <Text style={styles.hint}>{hint}</Text>}
  </View>
);

const styles = StyleSheet.create({
  container: { gap: 6 },
  title: { color: PANEL_COLORS.text, fontSize: 14, fontWeight: '600' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  hint: { color: PANEL_COLORS.textSecondary, fontSize: 12 },
});
