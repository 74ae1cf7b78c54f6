import React, { useState } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { Person } from '../../../utils/social/groupFriendships';
import { ReportSheet } from './ReportSheet';

interface SnapMenuProps {
  owner: Person;
  snapId: string;
  onOpenFriend?: (friendId: string) => void;
  onClose: () => void;
}

export const SnapMenu: React.FC<SnapMenuProps> = ({ owner, snapId, onOpenFriend, onClose }) => {
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <Sheet hasTitleBar isVisible={!isReporting} label={owner.displayName} onClose={onClose}>
        <ListGroup color="background">
          {onOpenFriend && (
            <ListRow
              icon="images-outline"
              title="See all their snaps"
              onPress={() => {
                onClose();
                onOpenFriend(owner.uid);
              }}
            />
          )}
          <ListRow
            isDestructive
            icon="flag-outline"
            title="Report this snap"
            onPress={() => setIsReporting(true)}
          />
        </ListGroup>
      </Sheet>
      <ReportSheet person={owner} snapId={snapId} isVisible={isReporting} onClose={onClose} />
    </>
  );
};
