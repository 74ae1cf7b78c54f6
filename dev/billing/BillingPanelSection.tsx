import React from 'react';
import { useStore } from 'zustand';
import { PanelButton } from '../panel/PanelButton';
import { PanelSection, type PanelSectionProps } from '../panel/PanelSection';
import { useSignedInUser } from '../panel/useSignedInUser';
import type { FakeBilling, FakeStorefrontMode } from './createDevBillingServices';
import type { StorefrontEvent } from './fakeStorefrontCallable';

const MODES: { mode: FakeStorefrontMode; label: string }[] = [
  { mode: 'succeed', label: 'Accept' },
  { mode: 'refuse', label: 'Refuse' },
  { mode: 'cancel', label: 'Close the sheet' },
  { mode: 'pending', label: 'Leave pending' },
  { mode: 'unavailable', label: 'No store' },
];

const EVENTS: { event: StorefrontEvent; label: string }[] = [
  { event: 'renew', label: 'Renew' },
  { event: 'cancel', label: 'Cancel' },
  { event: 'lapse', label: 'Lapse' },
  { event: 'refund', label: 'Refund last' },
  { event: 'approve', label: 'Approve pending' },
];

export const BillingPanelSection: React.FC<PanelSectionProps> = ({ environment }) => {
  const billing = environment.services.billing as FakeBilling;
  const { mode: selectedMode } = useStore(billing.state);
  const user = useSignedInUser(environment);
  return (
    <>
      <PanelSection title="Store payments" hint="Reopen the Plan screen after No store.">
        {MODES.map(({ mode, label }) => (
          <PanelButton
            key={mode}
            label={label}
            isSelected={mode === selectedMode}
            onPress={() => billing.state.setState({ mode })}
          />
        ))}
      </PanelSection>
      <PanelSection title="Store events" hint="Renew and Lapse end the current period now.">
        {EVENTS.map(({ event, label }) => (
          <PanelButton
            key={event}
            label={label}
            isDisabled={!user || selectedMode === 'unavailable'}
            onPress={() => billing.simulateEvent(event)}
          />
        ))}
      </PanelSection>
    </>
  );
};
