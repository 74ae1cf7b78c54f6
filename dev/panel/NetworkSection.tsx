import React from 'react';
import { useStore } from 'zustand';
import { PanelButton } from './PanelButton';
import { PanelSection, type PanelSectionProps } from './PanelSection';

export const NetworkSection: React.FC<PanelSectionProps> = ({ environment: { settings } }) => {
  const isOffline = useStore(settings, (state) => state.isOffline);
  return (
    <PanelSection title="Network">
      <PanelButton
        label="Online"
        isSelected={!isOffline}
        onPress={() => settings.setState({ isOffline: false })}
      />
      <PanelButton
        label="Offline"
        isSelected={isOffline}
        onPress={() => settings.setState({ isOffline: true })}
      />
    </PanelSection>
  );
};
