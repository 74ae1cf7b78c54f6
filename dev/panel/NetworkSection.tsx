import React from 'react';
import { useStore } from 'zustand';
import type { NetworkMode } from '../settings/devSettings';
import { PanelButton } from './PanelButton';
import { PanelSection, type PanelSectionProps } from './PanelSection';

const MODES: { mode: NetworkMode; label: string }[] = [
  { mode: 'online', label: 'Online' },
  { mode: 'slow', label: 'Slow' },
  { mode: 'stalled', label: 'Stalled' },
  { mode: 'offline', label: 'Offline' },
];

export const NetworkSection: React.FC<PanelSectionProps> = ({ environment: { settings } }) => {
  const networkMode = useStore(settings, (state) => state.networkMode);
  return (
    <PanelSection title="Network">
      {MODES.map(({ mode, label }) => (
        <PanelButton
          key={mode}
          label={label}
          isSelected={networkMode === mode}
          onPress={() => settings.setState({ networkMode: mode })}
        />
      ))}
    </PanelSection>
  );
};
