import React from 'react';
import { useStore } from 'zustand';
import { PanelButton } from '../panel/PanelButton';
import { PanelSection, type PanelSectionProps } from '../panel/PanelSection';
import type { FakeDeviceSignIn, SignInOutcome } from './fakeDeviceSignIn';

const OUTCOMES: { outcome: SignInOutcome; label: string }[] = [
  { outcome: 'succeed', label: 'Signs in' },
  { outcome: 'cancel', label: 'Is cancelled' },
  { outcome: 'refuse', label: 'Is refused' },
];

export const DeviceSignInPanelSection: React.FC<PanelSectionProps> = ({ environment }) => {
  const { outcomeStore } = environment.services.deviceSignIn as FakeDeviceSignIn;
  const selectedOutcome = useStore(outcomeStore, (state) => state.outcome);
  return (
    <PanelSection title="Continue with Apple or Google">
      {OUTCOMES.map(({ outcome, label }) => (
        <PanelButton
          key={outcome}
          label={label}
          isSelected={outcome === selectedOutcome}
          onPress={() => outcomeStore.setState({ outcome })}
        />
      ))}
    </PanelSection>
  );
};
