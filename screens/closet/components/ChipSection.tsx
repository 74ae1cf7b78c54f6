import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader';

interface ChipSectionProps {
  title: string;
  detail?: string;
  role?: 'group' | 'radiogroup';
  children: React.ReactNode;
}

/** A titled group of chips that wrap onto further lines. */
export const ChipSection: React.FC<ChipSectionProps> = ({
  title,
  detail,
  role = 'group',
  children,
}) => (
  <View style={styles.section}>
    <SectionHeader title={title} detail={detail} variant="label" />
    <View role={role} aria-label={title} style={styles.chips}>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
