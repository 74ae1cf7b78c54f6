import React from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceSignInPanelSection } from '../account/DeviceSignInPanelSection';
import { BillingPanelSection } from '../billing/BillingPanelSection';
import { SocialPanelSection } from '../social/SocialPanelSection';
import { AccountSection } from './AccountSection';
import { AiSection } from './AiSection';
import { NetworkSection } from './NetworkSection';
import type { PanelSectionProps } from './PanelSection';
import { PermissionsSection } from './PermissionsSection';

const SECTIONS: React.FC<PanelSectionProps>[] = [
  AccountSection,
  AiSection,
  NetworkSection,
  PermissionsSection,
  BillingPanelSection,
  SocialPanelSection,
  DeviceSignInPanelSection,
];

export const DevPanel: React.FC<PanelSectionProps> = ({ environment }) => (
  <View style={styles.container}>
    {SECTIONS.map((Section, index) => (
      <Section key={index} environment={environment} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  container: { gap: 16, padding: 16 },
});
