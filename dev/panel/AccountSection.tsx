import React from 'react';
import { DEMO_ACCOUNTS } from '../demo/demoAccounts';
import { PanelButton } from './PanelButton';
import { PanelSection, type PanelSectionProps } from './PanelSection';
import { useSignedInUser } from './useSignedInUser';

export const AccountSection: React.FC<PanelSectionProps> = ({ environment }) => {
  const user = useSignedInUser(environment);
  return (
    <PanelSection title="Account" hint={user ? `Signed in as ${user.email}` : 'Signed out'}>
      {DEMO_ACCOUNTS.map((account) => (
        <PanelButton
          key={account.uid}
          label={account.label}
          isSelected={account.uid === user?.uid}
          onPress={() => environment.signIn(account)}
        />
      ))}
      <PanelButton
        label="Sign out"
        isDisabled={!user}
        onPress={() => environment.services.auth.signOut()}
      />
    </PanelSection>
  );
};
