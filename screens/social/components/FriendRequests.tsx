import React, { useState } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFriendActions } from '../../../hooks/social/useFriendActions';
import type { Person } from '../../../utils/social/groupFriendships';
import { PersonActionRow } from './PersonActionRow';
import { PersonMenu } from './PersonMenu';
import { ReceivedRequestRow } from './ReceivedRequestRow';

interface FriendRequestsProps {
  requesters: Person[];
  addressees: Person[];
}

/** The sections of received and sent requests. An empty one is omitted. */
export const FriendRequests: React.FC<FriendRequestsProps> = ({ requesters, addressees }) => {
  const { removeFriend } = useFriendActions();
  const [menu, setMenu] = useState<{ person: Person; isOpen: boolean } | null>(null);
  return (
    <>
      {requesters.length > 0 && (
        <>
          <SectionHeader title="Requests" detail={`${requesters.length} waiting`} />
          <ListGroup>
            {requesters.map((person) => (
              <ReceivedRequestRow
                key={person.uid}
                requester={person}
                onOpenMenu={() => setMenu({ person, isOpen: true })}
              />
            ))}
          </ListGroup>
        </>
      )}
      {addressees.length > 0 && (
        <>
          <SectionHeader title="Sent requests" />
          <ListGroup>
            {addressees.map((person) => (
              <PersonActionRow
                key={person.uid}
                person={person}
                subtitle="Waiting for a reply"
                actionLabel="Cancel"
                accessibilityLabel={`Cancel request to ${person.handle}`}
                onAction={() => removeFriend(person.uid)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {menu && (
        <PersonMenu
          person={menu.person}
          isFriend={false}
          isVisible={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
};
