import React, { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { DevPanel } from './DevPanel';
import { PANEL_COLORS } from './panelColors';
import type { PanelSectionProps } from './PanelSection';

/** A bar below the app that expands into the panel. It takes its own space and covers nothing. */
export const DevPanelBar: React.FC<PanelSectionProps> = ({ environment }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text style={styles.label}>{isExpanded ? 'Close dev panel' : 'Dev panel'}</Text>
      </Pressable>
      {isExpanded && (
        <ScrollView>
          <DevPanel environment={environment} />
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    maxHeight: '45%',
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: PANEL_COLORS.background,
  },
  toggle: { height: 32, alignItems: 'center', justifyContent: 'center' },
  label: { color: PANEL_COLORS.textSecondary, fontSize: 13, fontWeight: '600' },
});
