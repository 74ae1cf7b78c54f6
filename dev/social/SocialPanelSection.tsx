import React from 'react';
import { PanelButton } from '../panel/PanelButton';
import { PanelSection, type PanelSectionProps } from '../panel/PanelSection';
import { useSignedInUser } from '../panel/useSignedInUser';
import { DEMO_FRIENDS } from './demoFriends';

export const SocialPanelSection: React.FC<PanelSectionProps> = ({ environment }) => {
  const user = useSignedInUser(environment);
  return (
    <PanelSection
      title="Mia’s friends"
      hint="Sign in as one in a private window to see both sides at once."
    >
      {DEMO_FRIENDS.map((friend) => (
        <PanelButton
          key={friend.uid}
          label={friend.isAccepted ? friend.displayName : `${friend.displayName} (requested)`}
          isSelected={friend.uid === user?.uid}
          onPress={() => environment.signIn(friend)}
        />
      ))}
    </PanelSection>
  );
};
